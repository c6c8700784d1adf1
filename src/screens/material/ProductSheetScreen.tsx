import type { ReactElement } from 'react';
import { PdfViewer } from '../../components/media/PdfViewer';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../routes';

export function ProductSheetScreen({
  route,
}: StackScreenProps<'ProductSheet'>): ReactElement {
  const { title, mediaKey } = route.params;
  return (
    <Screen title={title} scrollable={false} padded={false}>
      <PdfViewer mediaKey={mediaKey} />
    </Screen>
  );
}

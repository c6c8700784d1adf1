import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { PdfViewer } from '../../components/media/PdfViewer';
import { Screen } from '../../components/Screen';
import { usePublishedDocuments } from '../../hooks/usePublishedDocuments';
import { useRefresh } from '../../hooks/useRefresh';
import { useRunAction } from '../../hooks/useRunAction';
import { markDocumentRead } from '../../redux/documents/document-thunks';
import type { StackScreenProps } from '../routes';
import { BriefingFooter } from './BriefingFooter';

export function DocumentScreen({
  navigation,
  route,
}: StackScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { onRefresh } = useRefresh();
  const { items, status } = usePublishedDocuments();
  const [isShown, setIsShown] = useState(false);
  const item = items.find(
    ({ document }) => document.id === route.params.documentId,
  );

  if (!item) {
    return (
      <Screen title={t('me.documents')}>
        <LoadState status={status} onRetry={onRefresh}>
          <EmptyState
            illustration="documents"
            title={t('documents.withdrawn')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        </LoadState>
      </Screen>
    );
  }

  const { document } = item;
  const isBriefing = document.category === 'briefing';

  function handleLoad(): void {
    setIsShown(true);
    if (!isBriefing) {
      void runAction(markDocumentRead(document));
    }
  }

  return (
    <Screen
      title={document.title}
      scrollable={false}
      padded={false}
      footer={isBriefing && <BriefingFooter {...item} isShown={isShown} />}
    >
      <PdfViewer mediaKey={document.path} onLoad={handleLoad} />
    </Screen>
  );
}

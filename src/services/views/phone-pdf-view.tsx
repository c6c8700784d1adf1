import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from './native-views';

const FIT_WIDTH = 0;

export function PhonePdfView({
  uri,
  onLoad,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={onError}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMediaFile } from '../../hooks/useMediaFile';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../themes/tokens';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Illustration } from '../illustrations/Illustration';
import { LoadState } from '../LoadState';
import { ProgressBar } from '../ProgressBar';

interface PdfViewerProps {
  mediaKey: string;
  /** Called once the pages are shown. */
  onLoad?(): void;
}

/** Fills its parent with the PDF, or with the state of its download. */
export function PdfViewer({ mediaKey, onLoad }: PdfViewerProps): ReactElement {
  const { t } = useTranslation();
  const { status, uri, progress, retry, reportRenderError } =
    useMediaFile(mediaKey);

  if (uri !== null) {
    return (
      <PdfPages
        key={uri}
        uri={uri}
        onLoad={onLoad}
        onError={reportRenderError}
      />
    );
  }
  if (status === 'loading') {
    return (
      <View style={styles.download}>
        <Illustration name="documents" size={112} />
        <Card style={styles.progress}>
          <AppText weight="medium" align="center">
            {t('documents.viewer.progress', {
              percent: Math.round(progress * 100),
            })}
          </AppText>

          <ProgressBar
            value={progress}
            maximum={1}
            label={t('common.loading')}
          />
        </Card>
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {status === 'offline' ? (
        <LoadState status="offline" onRetry={retry} />
      ) : (
        <EmptyState
          illustration="error"
          title={t('documents.viewer.failed')}
          message={t('common.error.message')}
          action={{ label: t('common.retry'), icon: RotateCw, onPress: retry }}
        />
      )}
    </ScrollView>
  );
}

interface PdfPagesProps {
  uri: string;
  onLoad?(): void;
  onError(): void;
}

function PdfPages({ uri, onLoad, onError }: PdfPagesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = useServices().views;
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);

  function handleLoad(loadedPageCount: number): void {
    setPageCount(loadedPageCount);
    onLoad?.();
  }

  return (
    <View style={[styles.pages, { backgroundColor: colors.surfaceMuted }]}>
      <PdfView
        uri={uri}
        onLoad={handleLoad}
        onPageChange={setPageNumber}
        onError={() => onError()}
      />
      {pageCount > 1 && (
        <Badge
          tone="inverse"
          label={t('documents.viewer.page', {
            number: pageNumber,
            total: pageCount,
          })}
          style={styles.pageNumber}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  download: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  progress: { width: '80%' },
  message: { flexGrow: 1, paddingHorizontal: spacing.lg },
  pages: { flex: 1 },
  pageNumber: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});

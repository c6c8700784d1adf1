import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Screen } from '../../components/Screen';
import type { DocumentCategory } from '../../domain/schemas/published-document';
import { usePublishedDocuments } from '../../hooks/usePublishedDocuments';
import { useRefresh } from '../../hooks/useRefresh';
import { DocumentRow } from './DocumentRow';
import { GroupedList } from './GroupedList';

/** Payslips come last, because years of them would push the other categories out of view. */
const CATEGORY_ORDER: readonly DocumentCategory[] = [
  'briefing',
  'contract',
  'payslip',
];

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const { items, status } = usePublishedDocuments();

  if (items.length === 0) {
    return (
      <Screen title={t('me.documents')} {...refresh}>
        <LoadState status={status} onRetry={refresh.onRefresh}>
          <EmptyState
            illustration="documents"
            title={t('documents.empty.title')}
            message={t('documents.empty.message')}
          />
        </LoadState>
      </Screen>
    );
  }
  return (
    <Screen title={t('me.documents')} scrollable={false} padded={false}>
      <GroupedList
        sections={CATEGORY_ORDER.map(category => ({
          title: t(`documents.categories.${category}`),
          items: items.filter(({ document }) => document.category === category),
        }))}
        getKey={({ document }) => document.id}
        renderRow={item => <DocumentRow {...item} />}
      />
    </Screen>
  );
}

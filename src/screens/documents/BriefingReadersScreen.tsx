import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LoadState } from '../../components/LoadState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import type { User } from '../../domain/schemas/user';
import { sortByText } from '../../domain/sort-by-text';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { useAccount } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { useDocument, useQuery } from '../../hooks/useQuery';
import { useRefresh } from '../../hooks/useRefresh';
import { combineStatuses } from '../../redux/cache/cache-selectors';
import { getBriefingReceiptsQuery } from '../../redux/documents/document-queries';
import { getActiveUsersQuery } from '../../redux/office/office-queries';
import type { StackScreenProps } from '../routes';
import { GroupedList } from './GroupedList';

export function BriefingReadersScreen({
  route,
}: StackScreenProps<'BriefingReaders'>): ReactElement {
  const { t } = useTranslation();
  const { onRefresh } = useRefresh();
  const { companyId } = useAccount();
  const { documentId } = route.params;
  const { document: briefing } = useDocument('documents', documentId);
  const users = useQuery(getActiveUsersQuery(companyId));
  const receipts = useQuery(getBriefingReceiptsQuery(companyId, documentId));
  const status = combineStatuses([users.status, receipts.status]);
  const headerProps = {
    title: t('documents.readers.title'),
    subtitle: briefing?.title,
  };

  if (status !== 'loaded') {
    return (
      <Screen {...headerProps}>
        <LoadState status={status} onRetry={onRefresh} />
      </Screen>
    );
  }

  const readAtByUserId = new Map(
    receipts.documents.map(({ userId, readAt }) => [userId, readAt]),
  );
  const sortedUsers = sortByText(users.documents, user => user.displayName);
  const confirmedUsers = sortedUsers.filter(user =>
    readAtByUserId.has(user.id),
  );
  const pendingUsers = sortedUsers.filter(user => !readAtByUserId.has(user.id));
  const summary = t('documents.readers.summary', {
    confirmed: confirmedUsers.length,
    total: sortedUsers.length,
  });
  return (
    <Screen {...headerProps} scrollable={false} padded={false}>
      <GroupedList
        header={
          <Card>
            <AppText variant="heading">{summary}</AppText>
            <ProgressBar
              value={confirmedUsers.length}
              maximum={sortedUsers.length}
              label={summary}
            />
          </Card>
        }
        sections={[
          { title: t('documents.readers.pending'), items: pendingUsers },
          { title: t('documents.readers.confirmed'), items: confirmedUsers },
        ]}
        getKey={user => user.id}
        renderRow={user => (
          <ReaderRow user={user} readAt={readAtByUserId.get(user.id)} />
        )}
      />
    </Screen>
  );
}

function ReaderRow({
  user,
  readAt,
}: {
  user: User;
  readAt: number | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormats();
  if (readAt === undefined) {
    return (
      <ListRow
        title={user.displayName}
        leading={<Avatar name={user.displayName} tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={user.displayName}
      subtitle={t('documents.confirmedOn', {
        date: formatDateWithYear(getBerlinDate(readAt)),
      })}
      leading={<Avatar name={user.displayName} />}
      trailing={<Icon icon={Check} color="primary" strokeWidth={3} />}
    />
  );
}

import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useQuery } from '../../hooks/useQuery';
import { getOfficeUsersQuery } from '../../redux/office/office-queries';

/** Replaces the actions on the user's own record with a notice while another office user is active. */
export function OwnRecordGuard({
  ownerId,
  children,
}: {
  ownerId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { companyId, userId } = useAccount();
  const { documents: officeUsers } = useQuery(
    ownerId === userId ? getOfficeUsersQuery(companyId) : null,
  );
  return officeUsers.some(({ id }) => id !== userId) ? (
    <Notice
      tone="neutral"
      icon={Info}
      message={t('common.errors.own_record')}
    />
  ) : (
    children
  );
}

import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SyncBadge } from '../../components/work/SyncBadge';
import { getReadReceiptId } from '../../domain/schemas/read-receipt';
import { getBerlinDate } from '../../domain/time/berlin-time';
import { useAccount } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import type { DocumentItem } from '../../hooks/usePublishedDocuments';
import { useRunAction } from '../../hooks/useRunAction';
import { markDocumentRead } from '../../redux/documents/document-thunks';

interface BriefingFooterProps extends DocumentItem {
  /** A briefing whose pages were never shown cannot be confirmed. */
  isShown: boolean;
}

export function BriefingFooter({
  document,
  readAt,
  isShown,
}: BriefingFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { formatDateWithYear } = useFormats();
  const { userId, role } = useAccount();

  return (
    <>
      {readAt === null ? (
        <Button
          icon={Check}
          label={t('documents.confirm')}
          disabled={!isShown}
          onPress={() => runAction(markDocumentRead(document))}
        />
      ) : (
        <Notice
          tone="primary"
          icon={ShieldCheck}
          message={t('documents.confirmedOn', {
            date: formatDateWithYear(getBerlinDate(readAt)),
          })}
        />
      )}
      <SyncBadge
        collection="readReceipts"
        id={getReadReceiptId(userId, document.id)}
      />
      {role === 'office' && document.userId === null && (
        <Button
          variant="text"
          icon={Users}
          label={t('documents.readers.title')}
          onPress={() =>
            navigation.navigate('BriefingReaders', { documentId: document.id })
          }
        />
      )}
    </>
  );
}

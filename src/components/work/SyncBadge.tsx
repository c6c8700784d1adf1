import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordCollectionName } from '../../domain/collections';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSyncState } from '../../redux/queue/queue-selectors';
import { Badge } from '../Badge';

export const SYNC_APPEARANCES = {
  local: { tone: 'info', icon: CloudOff },
  uploading: { tone: 'info', icon: CloudUpload },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

/** Shows nothing once the record and its photos are on the server. */
export function SyncBadge({
  collection,
  id,
}: {
  collection: RecordCollectionName;
  id: string;
}): ReactNode {
  const { t } = useTranslation();
  const syncState = useAppSelector(state =>
    selectSyncState(state, collection, id),
  );
  return (
    syncState !== 'synced' && (
      <Badge
        {...SYNC_APPEARANCES[syncState]}
        label={t(`sync.states.${syncState}`)}
      />
    )
  );
}

import type { ReactElement } from 'react';
import { SyncBadge } from '../../components/work/SyncBadge';
import type { EntryState } from '../../domain/working-time/entry-state';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectSyncState } from '../../redux/queue/queue-selectors';
import { TimeStateBadge } from './TimeStateBadge';

interface EntryBadgesProps {
  entryId: string;
  entryState: EntryState;
  /** A list omits the badge of the usual state. */
  hasDoneBadge?: boolean;
}

export function EntryBadges({
  entryId,
  entryState,
  hasDoneBadge = false,
}: EntryBadgesProps): ReactElement {
  const isSynced = useAppSelector(
    state => selectSyncState(state, 'timeEntries', entryId) === 'synced',
  );
  // An entry waits for the office only once the office has it.
  const isStateHidden =
    (entryState === 'pending_approval' && !isSynced) ||
    (entryState === 'done' && !hasDoneBadge);
  return (
    <>
      {!isStateHidden && <TimeStateBadge state={entryState} />}
      <SyncBadge collection="timeEntries" id={entryId} />
    </>
  );
}

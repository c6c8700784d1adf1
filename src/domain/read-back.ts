import isEqual from 'fast-deep-equal';
import {
  type RecordDocument,
  type RecordWrite,
  recordWriteSchema,
} from './collections';
import type { Break, TimeEntryRecord } from './schemas/time-entry';
import { closeBreaks } from './working-time/clock-events';

/** What follows from the stored document after the server has refused a write. */
export type ReadBackOutcome =
  /** The stored document stands, and the write leaves the queue. */
  | { action: 'adopt' }
  | { action: 'resend'; write: RecordWrite }
  | { action: 'fail'; cause: 'conflict' | 'invalid' };

const SERVER_STATUSES: readonly string[] = [
  'approved',
  'rejected',
  'replaced',
  'seen',
  'resolved',
  'delivered',
];

type OwnerRecord = RecordWrite['record'];

function hasSameContent(
  left: OwnerRecord,
  right: OwnerRecord,
  ignoredFields: object = {},
): boolean {
  const ignored = { revision: null, recordedAt: null, ...ignoredFields };
  return isEqual({ ...left, ...ignored }, { ...right, ...ignored });
}

/** A status that the server set on an older revision is compared, so that a late withdrawal fails. */
function isAlreadyStored(sent: OwnerRecord, stored: OwnerRecord): boolean {
  const isDecidedSince =
    'status' in stored &&
    SERVER_STATUSES.includes(stored.status) &&
    stored.revision >= sent.revision;
  return hasSameContent(sent, stored, isDecidedSince ? { status: null } : {});
}

/** Keeps every break of both phones. Only the last one can stay open. */
function mergeBreaks(
  stored: readonly Break[],
  sent: readonly Break[],
): Break[] {
  const endsByStart = new Map<number, number | null>();
  for (const { start, end } of [...stored, ...sent]) {
    endsByStart.set(start, endsByStart.get(start) ?? end);
  }
  const starts = [...endsByStart.keys()].sort((left, right) => left - right);
  return starts.map((start, index) => ({
    start,
    end: endsByStart.get(start) ?? starts[index + 1] ?? null,
  }));
}

function applyToRunningEntry(
  sent: TimeEntryRecord,
  stored: TimeEntryRecord,
): TimeEntryRecord {
  const breaks = mergeBreaks(stored.breaks, sent.breaks);
  const { inLat, inLng, inAccuracyMeters } =
    stored.inLat === null ? sent : stored;
  return {
    ...sent,
    inLat,
    inLng,
    inAccuracyMeters,
    breaks:
      sent.clockOut === null ? breaks : closeBreaks(breaks, sent.clockOut),
  };
}

/** Fails if the resend would repeat the refused write, which the server would refuse for ever. */
function resendOnTopOf(
  write: RecordWrite,
  record: OwnerRecord,
  stored: OwnerRecord,
): ReadBackOutcome {
  if (hasSameContent(record, stored)) {
    return { action: 'adopt' };
  }
  if (
    stored.revision < write.record.revision &&
    hasSameContent(record, write.record)
  ) {
    return { action: 'fail', cause: 'invalid' };
  }
  const revision = Math.max(stored.revision, write.record.revision) + 1;
  return {
    action: 'resend',
    write: recordWriteSchema.parse({
      collection: write.collection,
      record: { ...record, revision, recordedAt: stored.recordedAt },
    }),
  };
}

export function resolveReadBack(
  write: RecordWrite,
  storedDocument: RecordDocument | null,
): ReadBackOutcome {
  if (!storedDocument) {
    return { action: 'fail', cause: 'invalid' };
  }
  // Parsing as a record drops the server's fields.
  const stored = recordWriteSchema.parse({
    collection: write.collection,
    record: storedDocument,
  });
  if (isAlreadyStored(write.record, stored.record)) {
    return { action: 'adopt' };
  }
  if (
    write.collection === 'taskChecks' ||
    write.collection === 'readReceipts'
  ) {
    return resendOnTopOf(write, write.record, stored.record);
  }
  if (
    write.collection === 'timeEntries' &&
    stored.collection === 'timeEntries'
  ) {
    if (stored.record.status === 'running') {
      return resendOnTopOf(
        write,
        applyToRunningEntry(write.record, stored.record),
        stored.record,
      );
    }
    if (write.record.status === 'running') {
      return { action: 'adopt' };
    }
  }
  return { action: 'fail', cause: 'conflict' };
}

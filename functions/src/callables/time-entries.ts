import { isDeepStrictEqual } from 'node:util';
import {
  type AmendedTimes,
  type TimeEntry,
  timeEntrySchema,
} from '../../../src/domain/schemas/time-entry';
import { getBerlinDate } from '../../../src/domain/time/berlin-time';
import { isCounted } from '../../../src/domain/working-time/counted-time';
import {
  findManualTimesError,
  findOverlappingEntry,
  isCountedOrPending,
} from '../../../src/domain/working-time/manual-entry';
import { calculateWorkingTime } from '../../../src/domain/working-time/net-time';
import { buildNearbyEntriesQuery } from '../firestore/server-queries';
import { Refusal } from '../refusal';
import type { CallContext } from './call-context';
import {
  assertCanDecide,
  assertNotOwnRecord,
  getDecisionFields,
  isRepeatedDecision,
} from './decisions';
import type { ParsedInput } from './parsed-input';

type EntryIdentity = Pick<
  TimeEntry,
  'id' | 'companyId' | 'userId' | 'replacesEntryId'
>;

function getRecordedTimes(entry: TimeEntry): AmendedTimes {
  return {
    clockIn: entry.clockIn,
    clockOut: entry.clockOut ?? entry.clockIn,
    breakMinutes: entry.breakMinutes ?? 0,
  };
}

function getMinuteFields(
  times: AmendedTimes,
): Pick<TimeEntry, 'netMinutes' | 'autoBreakMinutes'> {
  const { netMinutes, autoBreakMinutes } = calculateWorkingTime({
    ...times,
    breaks: [],
  });
  return { netMinutes, autoBreakMinutes };
}

function assertValidTimes(times: AmendedTimes, now: number): void {
  const error = findManualTimesError(times, now);
  if (error) {
    throw new Refusal(
      'invalid_input',
      `clockIn, clockOut and breakMinutes are invalid: ${error}.`,
    );
  }
}

async function assertNoOverlap(
  { reader }: CallContext,
  entry: EntryIdentity,
  times: AmendedTimes,
  isBlocking: (other: TimeEntry) => boolean,
): Promise<void> {
  const nearbyEntries = await reader.listDocuments(
    buildNearbyEntriesQuery(entry, getBerlinDate(times.clockIn), 1),
  );
  const overlappingEntry = findOverlappingEntry(
    times,
    nearbyEntries.filter(
      other => other.id !== entry.replacesEntryId && isBlocking(other),
    ),
  );
  if (overlappingEntry) {
    throw new Refusal(
      'time_overlap',
      `The times overlap timeEntries/${overlappingEntry.id}.`,
    );
  }
}

async function getReplacedEntry(
  { reader }: CallContext,
  { id, userId, replacesEntryId }: EntryIdentity,
): Promise<TimeEntry | null> {
  if (replacesEntryId === null) {
    return null;
  }
  const entry = await reader.getDocument('timeEntries', replacesEntryId);
  if (entry?.userId !== userId || entry.id === id) {
    throw new Refusal(
      'invalid_input',
      'replacesEntryId must name another entry of the same user.',
    );
  }
  return entry;
}

function markReplaced(context: CallContext, entry: TimeEntry | null): void {
  if (entry && entry.status !== 'replaced') {
    context.update('timeEntries', entry, {
      status: 'replaced',
      hasOpenFlags: false,
    });
  }
}

async function approveEntry(
  context: CallContext,
  entry: TimeEntry,
  { comment, amendedTimes }: ParsedInput<'decideTimeEntry'>,
): Promise<void> {
  const times = amendedTimes ?? getRecordedTimes(entry);
  assertValidTimes(times, context.now);
  if (getBerlinDate(times.clockIn) !== entry.date) {
    throw new Refusal(
      'invalid_input',
      `clockIn must lie on the entry's date, ${entry.date}.`,
    );
  }
  const replacedEntry = await getReplacedEntry(context, entry);
  // Of two pending entries that overlap, the office can approve either one.
  await assertNoOverlap(context, entry, times, isCounted);

  context.update('timeEntries', entry, {
    status: 'approved',
    amendedTimes,
    ...getMinuteFields(times),
    ...getDecisionFields(context, comment),
  });
  markReplaced(context, replacedEntry);
}

export async function decideTimeEntry(
  context: CallContext,
  input: ParsedInput<'decideTimeEntry'>,
): Promise<void> {
  const { entryId, decision, comment, amendedTimes } = input;
  const isRejection = decision === 'rejected';
  if (isRejection && amendedTimes) {
    throw new Refusal('invalid_input', 'A rejection takes no amendedTimes.');
  }
  const entry = await context.requireDocument('timeEntries', entryId);
  if (entry.source !== 'manual') {
    throw new Refusal('invalid_input', 'entryId must name a manual entry.');
  }
  if (
    isRepeatedDecision(context, entry, { status: decision, comment }) &&
    isDeepStrictEqual(amendedTimes, entry.amendedTimes)
  ) {
    return;
  }
  const isOpen = entry.status === 'pending_approval';
  await assertCanDecide(context, entry, { isOpen, isRejection, comment });

  if (isRejection) {
    context.update('timeEntries', entry, {
      status: 'rejected',
      ...getDecisionFields(context, comment),
    });
  } else {
    await approveEntry(context, entry, input);
  }
  context.notify({
    type: 'time_entry_decision',
    targetId: entry.id,
    recipientId: entry.userId,
  });
}

export async function acknowledgeTimeEntryFlags(
  context: CallContext,
  { entryId }: ParsedInput<'acknowledgeTimeEntryFlags'>,
): Promise<void> {
  const entry = await context.requireDocument('timeEntries', entryId);
  if (!entry.hasOpenFlags) {
    return;
  }
  await assertNotOwnRecord(context, entry.userId);
  context.update('timeEntries', entry, {
    hasOpenFlags: false,
    flagsAcknowledgedAt: context.now,
    acknowledgedFlags: entry.reviewFlags,
  });
}

/** Also accepts a deactivated user, who hands unsent times to the office. */
export async function recordTimeEntry(
  context: CallContext,
  { entryId, ...fields }: ParsedInput<'recordTimeEntry'>,
): Promise<void> {
  const { caller, now } = context;
  const user = await context.requireDocument('users', fields.userId);
  if (await context.isAlreadyCreated('timeEntries', entryId, fields)) {
    return;
  }
  await assertNotOwnRecord(context, user.id);
  assertValidTimes(fields, now);
  const identity = { ...fields, id: entryId, companyId: caller.companyId };
  const shift =
    fields.shiftId === null
      ? null
      : await context.requireDocument('shifts', fields.shiftId);
  const replacedEntry = await getReplacedEntry(context, identity);
  await assertNoOverlap(context, identity, fields, isCountedOrPending);

  context.create(
    'timeEntries',
    timeEntrySchema.parse({
      ...identity,
      siteId: shift?.siteId ?? replacedEntry?.siteId,
      date: getBerlinDate(fields.clockIn),
      source: 'manual',
      status: 'approved',
      revision: 1,
      recordedAt: now,
      ...getMinuteFields(fields),
      ...getDecisionFields(context, null),
    }),
  );
  markReplaced(context, replacedEntry);
  context.notify({
    type: 'time_entry_decision',
    targetId: entryId,
    recipientId: user.id,
  });
}

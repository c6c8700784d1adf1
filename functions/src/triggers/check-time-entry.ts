import { isDeepStrictEqual } from 'node:util';
import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseStoredDocument } from '../../../src/domain/collections';
import {
  type ReviewFlag,
  reviewFlagSchema,
  type TimeEntry,
  timeEntryRecordSchema,
} from '../../../src/domain/schemas/time-entry';
import { countDaysBetween } from '../../../src/domain/time/calendar-date';
import { calculateWorkingTime } from '../../../src/domain/working-time/net-time';
import {
  hasOpenFlags,
  listDeliveryFlags,
  listReviewFlags,
  refreshOverlapFlag,
  type ReviewContext,
} from '../../../src/domain/working-time/review-flags';
import { toAdminQuery } from '../firestore/admin-query';
import { createReader, type Reader } from '../firestore/reader';
import { runTransaction } from '../firestore/run-transaction';
import { buildNearbyEntriesQuery } from '../firestore/server-queries';

/** An entry can overlap those of the adjacent days, whose own flag depends on one more day. */
const NEARBY_DAY_COUNT = 2;

const acknowledgedFlagsSchema = z.array(reviewFlagSchema).catch([]);

interface StoredEntry extends TimeEntry {
  acknowledgedFlags: ReviewFlag[];
}

function parseEntry(snapshot: DocumentSnapshot): StoredEntry | null {
  const data = snapshot.data();
  if (!data) {
    return null;
  }
  const result = parseStoredDocument('timeEntries', snapshot.id, data);
  if (!result.success) {
    console.error(`Cannot check ${snapshot.ref.path}.`, result.error.message);
    return null;
  }
  return {
    ...result.data,
    acknowledgedFlags: acknowledgedFlagsSchema.parse(data.acknowledgedFlags),
  };
}

/** The check writes none of these fields, so it recognises its own writes without a read. */
function getCheckInput(entry: TimeEntry): unknown {
  return [timeEntryRecordSchema.parse(entry), entry.amendedTimes];
}

async function getShiftAndSite(
  reader: Reader,
  { companyId, shiftId, siteId }: TimeEntry,
): Promise<Pick<ReviewContext, 'shift' | 'site'>> {
  const [shift, site] = await Promise.all([
    shiftId === null ? null : reader.getDocument('shifts', shiftId),
    siteId === null ? null : reader.getDocument('sites', siteId),
  ]);
  return {
    shift: shift?.companyId === companyId ? shift : null,
    site: site?.companyId === companyId ? site : null,
  };
}

function getFlagFields(
  entry: StoredEntry,
  reviewFlags: ReviewFlag[],
): Partial<TimeEntry> {
  return {
    reviewFlags,
    hasOpenFlags: hasOpenFlags(entry, reviewFlags, entry.acknowledgedFlags),
  };
}

function getCheckResult(
  entry: StoredEntry,
  context: ReviewContext,
): Partial<TimeEntry> {
  const workingTime =
    entry.clockOut === null ? null : calculateWorkingTime(entry);
  return {
    ...getFlagFields(entry, listReviewFlags(entry, context)),
    netMinutes: workingTime?.netMinutes ?? null,
    autoBreakMinutes: workingTime?.autoBreakMinutes ?? null,
    checkedRevision: entry.revision,
  };
}

function getOverlapChanges(
  entry: StoredEntry,
  nearbyEntries: readonly TimeEntry[],
): Partial<TimeEntry> {
  const flags = refreshOverlapFlag(entry, nearbyEntries);
  return isDeepStrictEqual(flags, entry.reviewFlags)
    ? {}
    : getFlagFields(entry, flags);
}

/**
 * Checks the stored entry, not the event's, because events can arrive twice and out of order. The event
 * contributes only the flags that describe its own delivery.
 */
export async function checkTimeEntry(
  before: DocumentSnapshot,
  after: DocumentSnapshot,
): Promise<void> {
  const previous = parseEntry(before);
  const written = parseEntry(after);
  if (
    !written ||
    (previous &&
      isDeepStrictEqual(getCheckInput(previous), getCheckInput(written)))
  ) {
    return;
  }
  const firestore = getFirestore();
  const deliveryFlags = listDeliveryFlags(written, !before.exists);
  const shiftAndSite = await getShiftAndSite(createReader(firestore), written);
  const query = toAdminQuery(
    firestore,
    buildNearbyEntriesQuery(written, written.date, NEARBY_DAY_COUNT),
  );

  await runTransaction(firestore, async transaction => {
    const { docs } = await transaction.get(query);
    const nearbyEntries = docs.map(parseEntry).filter(entry => entry !== null);
    const context = {
      ...shiftAndSite,
      nearbyEntries,
      deliveryFlags,
      now: Date.now(),
    };
    const affectedEntries = nearbyEntries.filter(
      ({ date }) => Math.abs(countDaysBetween(date, written.date)) <= 1,
    );
    for (const entry of affectedEntries) {
      const changes =
        entry.id === written.id
          ? getCheckResult(entry, context)
          : getOverlapChanges(entry, nearbyEntries);
      if (!isDeepStrictEqual(entry, { ...entry, ...changes })) {
        transaction.update(firestore.doc(`timeEntries/${entry.id}`), changes);
      }
    }
  });
}

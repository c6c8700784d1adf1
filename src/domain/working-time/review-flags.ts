import type { Shift } from '../schemas/shift';
import type { Site } from '../schemas/site';
import {
  type ReviewFlag,
  reviewFlagSchema,
  type TimeEntry,
} from '../schemas/time-entry';
import type { Interval } from '../time/berlin-time';
import { doIntervalsOverlap } from '../time/intervals';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { lacksLocation } from './clock-events';
import { isCountedOrPending } from './manual-entry';
import {
  getMinuteSpan,
  hasInvalidTimes,
  isOverMaxDuration,
  MAX_ENTRY_MINUTES,
} from './net-time';
import { GEOFENCE_RADIUS_METERS, getDistanceMeters } from './position';

export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
export const MAX_SYNC_DELAY_MS = DAY_MS;

export interface ReviewContext {
  /** `null` if the entry names none, or one that its company does not have. */
  shift: Pick<Shift, 'userId' | 'status'> | null;
  site: Pick<Site, 'lat' | 'lng'> | null;
  /** The user's entries from the day before to the day after. May include the entry itself. */
  nearbyEntries: readonly TimeEntry[];
  /** The result of `listDeliveryFlags` for the write that is being checked. */
  deliveryFlags: readonly ReviewFlag[];
  now: number;
}

function listRaisedFlags(
  conditions: Partial<Record<ReviewFlag, boolean>>,
): ReviewFlag[] {
  return reviewFlagSchema.options.filter(flag => conditions[flag]);
}

/** Returns the flags that only one write shows, because the next overwrites `attemptedAt` and `receivedAt`. */
export function listDeliveryFlags(
  { source, clockIn, attemptedAt, receivedAt }: TimeEntry,
  isFirstWrite: boolean,
): ReviewFlag[] {
  if (receivedAt === null) {
    return [];
  }
  return listRaisedFlags({
    clock_skew:
      attemptedAt !== null &&
      Math.abs(receivedAt - attemptedAt) > MAX_CLOCK_SKEW_MS,
    late_sync:
      isFirstWrite &&
      source === 'live' &&
      receivedAt - clockIn > MAX_SYNC_DELAY_MS,
  });
}

function isOutsideGeofence(
  lat: number | null,
  lng: number | null,
  site: ReviewContext['site'],
): boolean {
  if (lat === null || lng === null || !site) {
    return false;
  }
  return (
    site.lat !== null &&
    site.lng !== null &&
    getDistanceMeters({ lat, lng }, { lat: site.lat, lng: site.lng }) >
      GEOFENCE_RADIUS_METERS
  );
}

/** A running entry occupies its maximum duration. An entry that cannot count occupies nothing. */
function getOccupiedSpan(entry: TimeEntry): Interval {
  const { start, end } = getMinuteSpan(entry);
  if (entry.status === 'running') {
    return { start, end: start + MAX_ENTRY_MINUTES };
  }
  return { start, end: isCountedOrPending(entry) ? end : start };
}

/** A correction does not overlap the entry that it replaces. */
export function hasOverlap(
  entry: TimeEntry,
  nearbyEntries: readonly TimeEntry[],
): boolean {
  return nearbyEntries.some(
    other =>
      other.id !== entry.id &&
      other.id !== entry.replacesEntryId &&
      other.replacesEntryId !== entry.id &&
      doIntervalsOverlap(getOccupiedSpan(entry), getOccupiedSpan(other)),
  );
}

export function listReviewFlags(
  entry: TimeEntry,
  { shift, site, nearbyEntries, deliveryFlags, now }: ReviewContext,
): ReviewFlag[] {
  const stickyFlags = [...entry.reviewFlags, ...deliveryFlags];
  return listRaisedFlags({
    no_location: lacksLocation(entry),
    outside_geofence:
      isOutsideGeofence(entry.inLat, entry.inLng, site) ||
      isOutsideGeofence(entry.outLat, entry.outLng, site),
    over_max_duration: isOverMaxDuration(
      entry,
      entry.status === 'running' ? now : entry.clockIn,
    ),
    clock_skew: stickyFlags.includes('clock_skew'),
    late_sync: stickyFlags.includes('late_sync'),
    invalid_times: hasInvalidTimes(entry),
    overlap: hasOverlap(entry, nearbyEntries),
    shift_changed:
      entry.shiftId !== null &&
      (shift?.userId !== entry.userId || shift.status === 'cancelled'),
  });
}

/** Returns the entry's stored flags, with only `overlap` evaluated again. */
export function refreshOverlapFlag(
  entry: TimeEntry,
  nearbyEntries: readonly TimeEntry[],
): ReviewFlag[] {
  return reviewFlagSchema.options.filter(flag =>
    flag === 'overlap'
      ? hasOverlap(entry, nearbyEntries)
      : entry.reviewFlags.includes(flag),
  );
}

/** The office sees a manual entry when it decides it, and a replaced entry through its correction. */
export function hasOpenFlags(
  { source, status }: TimeEntry,
  flags: readonly ReviewFlag[],
  acknowledgedFlags: readonly ReviewFlag[],
): boolean {
  return (
    source === 'live' &&
    status !== 'replaced' &&
    flags.some(flag => !acknowledgedFlags.includes(flag))
  );
}

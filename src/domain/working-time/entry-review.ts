import type { Site } from '../schemas/site';
import {
  type ReviewFlag,
  reviewFlagSchema,
  type TimeEntry,
} from '../schemas/time-entry';
import { MINUTE_MS } from '../time/units';
import type { ClockEventKind } from './clock-events';
import { isOverMaxDuration } from './net-time';
import { getDistanceMeters } from './position';

/** Covers the permission prompt, the position timeout and the second write. */
const POSITION_GRACE_PERIOD_MS = MINUTE_MS;

function isPositionExpected(entry: TimeEntry, now: number): boolean {
  const eventAt = entry.inLat === null ? entry.clockIn : entry.clockOut;
  // `receivedAt` bounds the period if the employee's device time is ahead.
  const periodStart = Math.min(eventAt ?? 0, entry.receivedAt ?? Infinity);
  return now - periodStart < POSITION_GRACE_PERIOD_MS;
}

/** A forgotten End causes no write, so the server does not flag it. */
export function isRunningTooLong(entry: TimeEntry, now: number): boolean {
  return entry.status === 'running' && isOverMaxDuration(entry, now);
}

/** Lists the flags that the office sees at `now`. */
export function listVisibleFlags(entry: TimeEntry, now: number): ReviewFlag[] {
  return reviewFlagSchema.options.filter(flag => {
    const isStored = entry.reviewFlags.includes(flag);
    switch (flag) {
      case 'no_location':
        return isStored && !isPositionExpected(entry, now);
      case 'over_max_duration':
        return isStored || isRunningTooLong(entry, now);
      default:
        return isStored;
    }
  });
}

export interface ClockDistance {
  kind: ClockEventKind;
  distanceMeters: number;
  accuracyMeters: number | null;
}

/** Lists the distance from `site` of each clock event that has coordinates. */
export function listClockDistances(
  entry: TimeEntry,
  site: Pick<Site, 'lat' | 'lng'>,
): ClockDistance[] {
  const { lat: siteLat, lng: siteLng } = site;
  if (siteLat === null || siteLng === null) {
    return [];
  }
  return (['in', 'out'] as const).flatMap(kind => {
    const lat = entry[`${kind}Lat`];
    const lng = entry[`${kind}Lng`];
    if (lat === null || lng === null) {
      return [];
    }
    return {
      kind,
      distanceMeters: getDistanceMeters(
        { lat, lng },
        { lat: siteLat, lng: siteLng },
      ),
      accuracyMeters: entry[`${kind}AccuracyMeters`],
    };
  });
}

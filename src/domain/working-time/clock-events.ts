import type { Shift } from '../schemas/shift';
import type { Break, TimeEntryRecord } from '../schemas/time-entry';
import { getBerlinDate } from '../time/berlin-time';
import type { Position } from './position';

export type ClockEventKind = 'in' | 'out';
type EntryChange = Partial<TimeEntryRecord>;

export function createClockIn(
  shift: Pick<Shift, 'id' | 'siteId'>,
  now: number,
): Pick<
  TimeEntryRecord,
  'shiftId' | 'siteId' | 'date' | 'clockIn' | 'source' | 'status'
> {
  return {
    shiftId: shift.id,
    siteId: shift.siteId,
    date: getBerlinDate(now),
    clockIn: now,
    source: 'live',
    status: 'running',
  };
}

export function findOpenBreak({
  breaks,
}: Pick<TimeEntryRecord, 'breaks'>): Break | undefined {
  return breaks.find(({ end }) => end === null);
}

export function closeBreaks(breaks: readonly Break[], now: number): Break[] {
  return breaks.map(({ start, end }) => ({ start, end: end ?? now }));
}

export function createBreakStart(
  entry: TimeEntryRecord,
  now: number,
): EntryChange {
  return { breaks: [...entry.breaks, { start: now, end: null }] };
}

export function createBreakEnd(
  entry: TimeEntryRecord,
  now: number,
): EntryChange {
  return { breaks: closeBreaks(entry.breaks, now) };
}

export function createClockOut(
  entry: TimeEntryRecord,
  now: number,
): EntryChange {
  return {
    breaks: closeBreaks(entry.breaks, now),
    clockOut: now,
    status: 'done',
  };
}

export function createPositionChange(
  kind: ClockEventKind,
  { lat, lng, accuracyMeters }: Position,
): EntryChange {
  return kind === 'in'
    ? { inLat: lat, inLng: lng, inAccuracyMeters: accuracyMeters }
    : { outLat: lat, outLng: lng, outAccuracyMeters: accuracyMeters };
}

/** Start or End of a live entry has no coordinates. */
export function lacksLocation(entry: TimeEntryRecord): boolean {
  return (
    entry.source === 'live' &&
    (entry.inLat === null || (entry.clockOut !== null && entry.outLat === null))
  );
}

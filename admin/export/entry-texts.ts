import type {
  ReviewFlag,
  TimeEntry,
} from '../../src/domain/schemas/time-entry';
import {
  getBerlinDate,
  getBerlinTimeOfDay,
} from '../../src/domain/time/berlin-time';
import { getEffectiveTimes } from '../../src/domain/working-time/net-time';
import { formatDate } from '../german-format';

const FLAG_TEXTS: Record<ReviewFlag, string> = {
  no_location: 'ohne Standort',
  outside_geofence: 'nicht am Objekt',
  over_max_duration: 'über 14 Stunden',
  clock_skew: 'abweichende Uhrzeit',
  late_sync: 'spät übertragen',
  invalid_times: 'ungültige Zeiten',
  overlap: 'Überschneidung',
  shift_changed: 'Schicht geändert',
};

/** The German wording of an entry, shared by the tables and the working-time record. */
export interface EntryTexts {
  start: string;
  end: string | null;
  endsOnLaterDay: boolean;
  recordedDate: string;
  source: string;
}

function describeSource({ amendedTimes, source }: TimeEntry): string {
  if (amendedTimes) {
    return 'vom Büro geändert';
  }
  return source === 'manual' ? 'nachgetragen' : 'gestempelt';
}

export function describeEntry(entry: TimeEntry): EntryTexts {
  const { clockIn, clockOut } = getEffectiveTimes(entry);
  return {
    start: getBerlinTimeOfDay(clockIn),
    end: clockOut === null ? null : getBerlinTimeOfDay(clockOut),
    endsOnLaterDay: clockOut !== null && getBerlinDate(clockOut) > entry.date,
    recordedDate: formatDate(getBerlinDate(entry.recordedAt)),
    source: describeSource(entry),
  };
}

export function describeFlags({ reviewFlags }: TimeEntry): string {
  return reviewFlags.map(flag => FLAG_TEXTS[flag]).join(', ');
}

export function describeOpenStatus({ status }: TimeEntry): string {
  if (status === 'running') {
    return 'läuft noch';
  }
  return status === 'pending_approval'
    ? 'wartet auf Freigabe'
    : 'Korrektur nötig';
}

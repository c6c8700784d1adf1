import {
  type Absence,
  absenceSchema,
} from '../../../src/domain/schemas/absence';
import {
  getBerlinDate,
  getBerlinInstant,
} from '../../../src/domain/time/berlin-time';
import {
  addDays,
  type DateRange,
  getWeekRange,
} from '../../../src/domain/time/calendar-date';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { PersonKey } from '../content/people';
import type { MasterData } from '../master-data';
import {
  createDecisionFields,
  createRecordFields,
  getPastInstant,
} from './record-fields';

function createAbsence(
  data: MasterData,
  personKey: PersonKey,
  recordedAt: number,
  fields: Partial<Absence>,
): Absence {
  return absenceSchema.parse({
    ...createRecordFields(data, recordedAt),
    userId: data.users[personKey].userId,
    type: 'vacation',
    status: 'requested',
    ...fields,
  });
}

/** Returns `dayCount` days from the Monday that lies `weekCount` weeks after the current one. */
function getFutureRange(
  today: string,
  weekCount: number,
  dayCount: number,
): DateRange {
  const from = addDays(getWeekRange(today).from, weekCount * 7);
  return { from, to: addDays(from, dayCount - 1) };
}

export function createAbsences(data: MasterData): Absence[] {
  const { now, elifSickRange, elifVacationRange } = data;
  const today = getBerlinDate(now);
  const sickReportedAt = getBerlinInstant(elifSickRange.from, '05:10');
  const vacationRequestedAt =
    getBerlinInstant(elifVacationRange.from, '12:20') - 20 * DAY_MS;
  return [
    createAbsence(data, 'elif', vacationRequestedAt, {
      ...elifVacationRange,
      ...createDecisionFields(data, vacationRequestedAt + DAY_MS),
      status: 'approved',
    }),
    createAbsence(data, 'elif', sickReportedAt, {
      ...elifSickRange,
      ...createDecisionFields(
        data,
        sickReportedAt + 2 * HOUR_MS,
        'Gute Besserung!',
      ),
      type: 'sick',
      status: 'approved',
    }),
    createAbsence(data, 'elif', getPastInstant(now, 6, '16:05'), {
      ...getFutureRange(today, 2, 3),
      ...createDecisionFields(
        data,
        getPastInstant(now, 5, '09:30'),
        'In der Woche brauchen wir alle. Geht es auch später?',
      ),
      status: 'rejected',
    }),
    createAbsence(data, 'elif', getPastInstant(now, 2, '15:40'), {
      ...getFutureRange(today, 5, 5),
      note: 'Meine Schwester heiratet.',
    }),
    createAbsence(
      data,
      'marek',
      getPastInstant(now, 1, '20:15'),
      getFutureRange(today, 5, 3),
    ),
    createAbsence(data, 'olena', getPastInstant(now, 12, '17:25'), {
      ...getFutureRange(today, 5, 12),
      ...createDecisionFields(data, getPastInstant(now, 11, '08:45')),
      status: 'approved',
    }),
    createAbsence(data, 'eleni', now - 25 * MINUTE_MS, {
      type: 'sick',
      from: today,
      to: addDays(today, 2),
    }),
  ];
}

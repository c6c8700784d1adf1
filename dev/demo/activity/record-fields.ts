import { randomUUID } from 'node:crypto';
import type { Absence } from '../../../src/domain/schemas/absence';
import {
  getBerlinDate,
  getBerlinInstant,
} from '../../../src/domain/time/berlin-time';
import { addDays } from '../../../src/domain/time/calendar-date';
import { PEOPLE } from '../content/people';
import type { MasterData } from '../master-data';

export interface RecordFields {
  id: string;
  companyId: string;
  revision: number;
  recordedAt: number;
  attemptedAt: number;
  receivedAt: number;
}

export type DecisionFields = Pick<
  Absence,
  'officeComment' | 'decidedBy' | 'decidedByName' | 'decidedAt'
>;

/** A photo that a record refers to by `key`. */
export interface Photo {
  key: string;
  imageName: string;
  takenAt: number;
}

/** Returns the fields of a record that an online phone first saved at `recordedAt` and last changed at `changedAt`. */
export function createRecordFields(
  { companyId }: MasterData,
  recordedAt: number,
  changedAt = recordedAt,
): RecordFields {
  return {
    id: randomUUID(),
    companyId,
    revision: changedAt,
    recordedAt,
    attemptedAt: changedAt,
    receivedAt: changedAt,
  };
}

export function createDecisionFields(
  { users }: MasterData,
  decidedAt: number,
  officeComment: string | null = null,
): DecisionFields {
  return {
    officeComment,
    decidedBy: users.sabine.userId,
    decidedByName: PEOPLE.sabine.displayName,
    decidedAt,
  };
}

export function getPastInstant(
  now: number,
  dayCount: number,
  timeOfDay: string,
): number {
  return getBerlinInstant(addDays(getBerlinDate(now), -dayCount), timeOfDay);
}

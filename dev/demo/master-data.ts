import type { Product } from '../../src/domain/schemas/product';
import type { PublishedDocument } from '../../src/domain/schemas/published-document';
import type { Shift } from '../../src/domain/schemas/shift';
import type { Site } from '../../src/domain/schemas/site';
import type { DateRange } from '../../src/domain/time/calendar-date';
import type { PersonKey } from './content/people';
import type { PlannedShift } from './schedule/planned-shift';

export type DemoShift = Shift &
  Pick<PlannedShift, 'personKey' | 'siteKey' | 'entryScenario'>;

/** The stored master data that the activity refers to. */
export interface MasterData {
  companyId: string;
  now: number;
  users: Record<PersonKey, { userId: string }>;
  sites: Site[];
  products: Product[];
  shifts: DemoShift[];
  documents: PublishedDocument[];
  teamThreadId: string;
  elifVacationRange: DateRange;
  elifSickRange: DateRange;
}

export function findByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item {
  const item = items.find(candidate => candidate.name === name);
  if (!item) {
    throw new Error(`No item has the name "${name}".`);
  }
  return item;
}

export function findShift(
  { shifts }: MasterData,
  predicate: (shift: DemoShift) => boolean,
): DemoShift {
  const shift = shifts.find(predicate);
  if (!shift) {
    throw new Error(`No demo shift satisfies the predicate ${predicate}.`);
  }
  return shift;
}

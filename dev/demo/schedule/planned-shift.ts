import type { Shift } from '../../../src/domain/schemas/shift';
import type { DayTimes } from '../../../src/domain/time/berlin-time';
import type { PersonKey } from '../content/people';
import type { SiteKey } from '../content/sites';

/** Selects the time entries that are seeded for a shift. */
export type EntryScenario =
  | 'finished'
  | 'running'
  | 'on_break'
  | 'no_location'
  | 'outside_geofence'
  | 'pending_manual'
  | 'approved_correction';

export interface PlannedShift
  extends
    DayTimes,
    Partial<Pick<Shift, 'isSpecialCleaning' | 'importantNote' | 'status'>> {
  personKey: PersonKey | null;
  siteKey: SiteKey;
  /** Omitted for a shift without an entry. */
  entryScenario?: EntryScenario;
}

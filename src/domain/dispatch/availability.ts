import { isAbsentOn } from '../calendar/absence-days';
import { isCancelled } from '../calendar/shift-plan';
import type { Absence } from '../schemas/absence';
import { MAX_COVER_RECIPIENT_COUNT } from '../schemas/cover-request';
import type { Shift } from '../schemas/shift';
import type { User } from '../schemas/user';
import { sortByText } from '../sort-by-text';
import { type DayTimes, isOvernight } from '../time/berlin-time';
import { addDays, type DateRange } from '../time/calendar-date';
import { groupItems } from './group-items';

export type Availability =
  | { kind: 'free' }
  | { kind: 'busy'; overlappingShift: Shift }
  | { kind: 'absent' };

export interface Candidate {
  user: User;
  availability: Availability;
  /** The user has another shift at the same site, on or next to that date. */
  worksAtSite: boolean;
}

const AVAILABILITY_RANKS = { free: 0, busy: 1, absent: 2 } as const;

function getEndDate(times: DayTimes): string {
  return isOvernight(times) ? addDays(times.date, 1) : times.date;
}

/** Compares Berlin dates and times as text: a time zone conversion for each of 3,000 shifts is too slow. */
function doShiftsOverlap(left: DayTimes, right: DayTimes): boolean {
  return (
    left.date + left.start < getEndDate(right) + right.end &&
    right.date + right.start < getEndDate(left) + left.end
  );
}

/** The start dates of the shifts that can overlap `times`. */
export function getOverlapRange(times: DayTimes): DateRange {
  return {
    from: addDays(times.date, -1),
    to: getEndDate(times),
  };
}

/** Whether a user with `shifts` and `absences` can take over `target`. The server refuses anything but `free`. */
export function getAvailability(
  target: DayTimes & Pick<Shift, 'id'>,
  shifts: readonly Shift[],
  absences: readonly Absence[],
): Availability {
  if (isAbsentOn(absences, target.date)) {
    return { kind: 'absent' };
  }
  const overlappingShift = shifts.find(
    shift =>
      shift.id !== target.id &&
      !isCancelled(shift) &&
      doShiftsOverlap(shift, target),
  );
  return overlappingShift
    ? { kind: 'busy', overlappingShift }
    : { kind: 'free' };
}

/** Lists everybody but the assignee: free users first, then those who work at the site, then by name. */
export function listCandidates(
  target: Shift,
  company: {
    users: readonly User[];
    shifts: readonly Shift[];
    absences: readonly Absence[];
  },
): Candidate[] {
  const shiftsByUser = groupItems(company.shifts, ({ userId }) => userId);
  const absencesByUser = groupItems(company.absences, ({ userId }) => userId);
  return sortByText(company.users, user => user.displayName)
    .filter(user => user.id !== target.userId)
    .map(user => {
      const shifts = shiftsByUser.get(user.id) ?? [];
      return {
        user,
        availability: getAvailability(
          target,
          shifts,
          absencesByUser.get(user.id) ?? [],
        ),
        worksAtSite: shifts.some(
          shift => shift.siteId === target.siteId && !isCancelled(shift),
        ),
      };
    })
    .sort(
      (left, right) =>
        AVAILABILITY_RANKS[left.availability.kind] -
          AVAILABILITY_RANKS[right.availability.kind] ||
        Number(right.worksAtSite) - Number(left.worksAtSite),
    );
}

/** Free employees, up to the limit of one request. Office staff can be added by hand. */
export function listPreselectedUserIds(
  candidates: readonly Candidate[],
): string[] {
  return candidates
    .filter(
      ({ user, availability }) =>
        availability.kind === 'free' && user.role === 'employee',
    )
    .slice(0, MAX_COVER_RECIPIENT_COUNT)
    .map(({ user }) => user.id);
}

import { isCancelled } from '../../src/domain/calendar/shift-plan';
import { groupItems } from '../../src/domain/dispatch/group-items';
import type { Shift } from '../../src/domain/schemas/shift';
import type { User } from '../../src/domain/schemas/user';
import { getBerlinInterval } from '../../src/domain/time/berlin-time';
import { listPlannedDocuments } from './changes';
import type { InputIssue } from './errors';
import { indexById } from './keys';
import type { ShiftPlan } from './shifts';

/** Returns the input index of each shift that the plan creates, restores or gives another end. */
function indexRescheduledShifts({ changes }: ShiftPlan): Map<string, number> {
  return new Map(
    changes.flatMap(({ document, changedFields }, inputIndex) =>
      'status' in changedFields || 'end' in changedFields
        ? [[document.id, inputIndex]]
        : [],
    ),
  );
}

/** Pairs each shift with an earlier-starting one that it overlaps. Every overlapping shift is in some pair. */
function listOverlappingPairs(userShifts: readonly Shift[]): [Shift, Shift][] {
  const sortedShifts = userShifts
    .map(shift => ({ shift, ...getBerlinInterval(shift) }))
    .sort((left, right) => left.start - right.start);
  const pairs: [Shift, Shift][] = [];
  let lastEnding: (typeof sortedShifts)[number] | undefined;
  for (const current of sortedShifts) {
    if (lastEnding && current.start < lastEnding.end) {
      pairs.push([current.shift, lastEnding.shift]);
    }
    if (!lastEnding || current.end > lastEnding.end) {
      lastEnding = current;
    }
  }
  return pairs;
}

/** The start is part of a shift's key, so a corrected start would otherwise leave the user with both shifts. */
export function findShiftOverlaps(plan: ShiftPlan): InputIssue[] {
  const inputIndexesById = indexRescheduledShifts(plan);
  const shiftsById = new Map([
    ...plan.storedShifts,
    ...indexById(listPlannedDocuments(plan.changes)),
  ]);
  const shiftsByUserId = groupItems(
    [...shiftsById.values()].filter(
      shift => shift.userId !== null && !isCancelled(shift),
    ),
    shift => shift.userId,
  );
  return [...shiftsByUserId.values()]
    .flatMap(listOverlappingPairs)
    .flatMap(([later, earlier]) => {
      const [shift, other] = inputIndexesById.has(later.id)
        ? [later, earlier]
        : [earlier, later];
      const inputIndex = inputIndexesById.get(shift.id);
      const suggestion = plan.storedShifts.has(other.id)
        ? 'Cancel that stored shift with cancel-shifts'
        : 'Correct one of the two rows';
      const message = `The shift overlaps the user's shift on ${other.date} from ${other.start} to ${other.end}. ${suggestion}, or pass --allow-overlaps.`;
      return inputIndex === undefined
        ? []
        : [{ inputIndex, field: 'start', message }];
    });
}

/** Stored shifts are exempt, so that an old file can still be imported again. */
export function findDeactivatedAssignees(
  { changes }: ShiftPlan,
  usersById: Map<string, User>,
): InputIssue[] {
  return changes.flatMap(({ kind, document }, inputIndex) =>
    kind === 'created' &&
    usersById.get(document.userId ?? '')?.isActive === false
      ? [{ inputIndex, field: 'userId', message: 'The user is deactivated.' }]
      : [],
  );
}

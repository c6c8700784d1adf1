import type { Company } from '../../src/domain/schemas/company';
import type { Shift } from '../../src/domain/schemas/shift';
import { addDays } from '../../src/domain/time/calendar-date';
import { buildOpenCoverRequestsQuery, buildShiftsQuery } from './admin-queries';
import {
  type Change,
  listPlannedDocuments,
  planChange,
  writeChanges,
} from './changes';
import type { AdminContext } from './context';
import { assertNoIssues } from './errors';
import { deriveId, findDuplicateKeys, indexById } from './keys';
import { readDocuments } from './read-documents';

/** The key is `siteId`, `userId`, `date` and `start`. */
export interface ShiftInput extends Pick<
  Shift,
  'siteId' | 'userId' | 'date' | 'start' | 'end'
> {
  isSpecialCleaning?: boolean;
  /** Applies to a new shift only; afterwards the office owns it. */
  importantNote?: string | null;
  /** Applies to a new shift only. Default: `planned`. */
  status?: Shift['status'];
}

export interface ShiftPlan {
  /** One per input, in the order of the inputs. */
  changes: Change<'shifts'>[];
  /** Open cover requests hold a copy of their shift's details. */
  coverRequestChanges: Change<'coverRequests'>[];
  /** The stored shifts from the day before the first input to the day after the last. */
  storedShifts: Map<string, Shift>;
}

/** Several unassigned shifts can be equal in every field, so their id includes a sequence number. */
function listShiftIds(inputs: readonly ShiftInput[]): string[] {
  const unassignedCounts = new Map<string, number>();
  return inputs.map(({ siteId, userId, date, start }) => {
    const id = deriveId(siteId, userId ?? '', date, start);
    if (userId !== null) {
      return id;
    }
    const sequenceNumber = (unassignedCounts.get(id) ?? 0) + 1;
    unassignedCounts.set(id, sequenceNumber);
    return `${id}-${sequenceNumber}`;
  });
}

async function readSurroundingShifts(
  context: AdminContext,
  company: Company,
  inputs: readonly ShiftInput[],
): Promise<Shift[]> {
  const dates = [...new Set(inputs.map(input => input.date))].sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  if (!firstDate || !lastDate) {
    return [];
  }
  const range = { from: addDays(firstDate, -1), to: addDays(lastDate, 1) };
  return readDocuments(context, buildShiftsQuery(company.id, range));
}

async function planCoverRequests(
  context: AdminContext,
  company: Company,
  changes: readonly Change<'shifts'>[],
): Promise<Change<'coverRequests'>[]> {
  const shiftsById = indexById(listPlannedDocuments(changes));
  const requests = await readDocuments(
    context,
    buildOpenCoverRequestsQuery(company.id),
  );
  return requests.map(request => {
    const shift = shiftsById.get(request.shiftId);
    return planChange('coverRequests', request, {
      end: shift?.end,
      isSpecialCleaning: shift?.isSpecialCleaning,
    });
  });
}

/** A stored shift keeps its assignee, note and status, except that `restoresCancelled` plans a cancelled one again. */
export async function planShifts(
  context: AdminContext,
  company: Company,
  inputs: readonly ShiftInput[],
  { restoresCancelled = false } = {},
): Promise<ShiftPlan> {
  const ids = listShiftIds(inputs);
  assertNoIssues(
    findDuplicateKeys(
      ids,
      'start',
      'An earlier row has the same site, user, date and start.',
    ),
  );
  const storedShifts = indexById(
    await readSurroundingShifts(context, company, inputs),
  );
  const changes = inputs.map((input, index) => {
    const id = ids[index] ?? '';
    const stored = storedShifts.get(id);
    if (!stored) {
      const status = input.status ?? 'planned';
      const fields = { ...input, id, companyId: company.id, status };
      return planChange('shifts', undefined, fields);
    }
    const isRestored = restoresCancelled && stored.status === 'cancelled';
    const restoredStatus =
      stored.userId === input.userId ? 'planned' : 'assigned';
    return planChange('shifts', stored, {
      end: input.end,
      isSpecialCleaning: input.isSpecialCleaning,
      status: isRestored ? restoredStatus : undefined,
    });
  });
  const coverRequestChanges = await planCoverRequests(
    context,
    company,
    changes,
  );
  return { changes, coverRequestChanges, storedShifts };
}

export function writeShifts(
  context: AdminContext,
  { changes, coverRequestChanges }: ShiftPlan,
): Promise<void> {
  return writeChanges(context, [...changes, ...coverRequestChanges]);
}

export async function upsertShifts(
  context: AdminContext,
  company: Company,
  inputs: readonly ShiftInput[],
): Promise<Shift[]> {
  const plan = await planShifts(context, company, inputs);
  await writeShifts(context, plan);
  return listPlannedDocuments(plan.changes);
}

import { isCancelled } from '../../src/domain/calendar/shift-plan';
import { createSiteIdCell, createUserIdCell } from '../formats/reference-cells';
import { createShiftRowSchema, expandShiftRows } from '../formats/shift-format';
import { readAccounts } from '../operations/accounts';
import { listPlannedDocuments } from '../operations/changes';
import { assertNoIssues } from '../operations/errors';
import { indexById } from '../operations/keys';
import {
  findDeactivatedAssignees,
  findShiftOverlaps,
} from '../operations/shift-conflicts';
import { planShifts, type ShiftPlan, writeShifts } from '../operations/shifts';
import { readSitesById } from '../operations/sites';
import { parseRows, planRows } from '../tables/rows';
import type { ImportRequest, PreparedImport } from './prepared-import';

export interface ShiftImportOptions {
  allowOverlaps?: boolean;
  restoreCancelled?: boolean;
}

/** Counts stored shifts at a site and date of the file that the file lacks: a row may have been edited or removed. */
function countUnlistedShifts({ changes, storedShifts }: ShiftPlan): number {
  const shifts = listPlannedDocuments(changes);
  const shiftsById = indexById(shifts);
  const siteDates = new Set(shifts.map(({ siteId, date }) => siteId + date));
  return [...storedShifts.values()].filter(
    shift =>
      !isCancelled(shift) &&
      !shiftsById.has(shift.id) &&
      siteDates.has(shift.siteId + shift.date),
  ).length;
}

export async function prepareShiftImport({
  context,
  company,
  table,
  options,
}: ImportRequest<ShiftImportOptions>): Promise<PreparedImport> {
  const accounts = await readAccounts(context, company);
  const usersById = indexById([...accounts.values()].map(({ user }) => user));
  const schema = createShiftRowSchema(
    createSiteIdCell(company, await readSitesById(context, company)),
    createUserIdCell(accounts),
  );
  const rows = expandShiftRows(parseRows(table, schema), company, usersById);
  const plan = await planRows(table, rows, async inputs => {
    const uncheckedPlan = await planShifts(context, company, inputs, {
      restoresCancelled: options.restoreCancelled,
    });
    assertNoIssues([
      ...findDeactivatedAssignees(uncheckedPlan, usersById),
      ...(options.allowOverlaps ? [] : findShiftOverlaps(uncheckedPlan)),
    ]);
    return uncheckedPlan;
  });
  const shifts = listPlannedDocuments(plan.changes);
  return {
    subject: 'Shifts',
    changes: plan.changes,
    summaryCounts: {
      'Shifts without a user': shifts.filter(({ userId }) => !userId).length,
      'Shifts that stay cancelled (see --restore-cancelled)':
        shifts.filter(isCancelled).length,
      'Other shifts that stay at the same sites and dates (see cancel-shifts)':
        countUnlistedShifts(plan),
    },
    write: () => writeShifts(context, plan),
  };
}

import type { Command } from 'commander';
import type { Company } from '../../src/domain/schemas/company';
import type { DateRange } from '../../src/domain/time/calendar-date';
import { readAccount } from '../operations/accounts';
import {
  cancelShifts,
  listCancellableShifts,
  type ShiftFilter,
} from '../operations/cancel-shifts';
import type { AdminContext } from '../operations/context';
import { AdminError } from '../operations/errors';
import { readDocument } from '../operations/read-documents';
import { getSiteId } from '../operations/sites';
import { dateCell } from '../tables/calendar-cells';
import { printDryRunNotice } from '../terminal';
import {
  addCompanyCommand,
  createDryRunOption,
  createOptionParser,
  type DryRunOptions,
  runForCompany,
} from './options';

interface CancelOptions extends DateRange, DryRunOptions {
  site?: string;
  username?: string;
}

async function resolveFilter(
  context: AdminContext,
  company: Company,
  { from, to, site, username }: CancelOptions,
): Promise<ShiftFilter> {
  if (to < from) {
    throw new AdminError(`--to ${to} is before --from ${from}.`);
  }
  const filter: ShiftFilter = { from, to };
  if (site !== undefined) {
    filter.siteId = getSiteId(company, site);
    if (!(await readDocument(context, 'sites', filter.siteId))) {
      throw new AdminError(
        `The company "${company.code}" has no site "${site}".`,
      );
    }
  }
  if (username !== undefined) {
    filter.userId = (await readAccount(context, company, username)).user.id;
  }
  return filter;
}

export function addCancelShiftsCommand(program: Command): void {
  const parseDate = createOptionParser(dateCell);
  addCompanyCommand(
    program,
    'cancel-shifts',
    'cancel the shifts of a date range, and withdraw their cover requests',
  )
    .requiredOption('--from <date>', 'first date', parseDate)
    .requiredOption('--to <date>', 'last date', parseDate)
    .option('--site <name>', 'only the shifts at this site')
    .option('--username <username>', 'only the shifts of this user')
    .addOption(createDryRunOption())
    .action((options: CancelOptions, command: Command) =>
      runForCompany(command, async (context, company) => {
        const filter = await resolveFilter(context, company, options);
        if (options.dryRun) {
          const shifts = await listCancellableShifts(context, company, filter);
          console.log(`Shifts to cancel: ${shifts.length}.`);
          printDryRunNotice();
          return;
        }
        const { shiftCount, coverRequestCount } = await cancelShifts(
          context,
          company,
          filter,
        );
        console.log(
          `Shifts cancelled: ${shiftCount}. Cover requests withdrawn: ${coverRequestCount}.`,
        );
      }),
    );
}

import type { AdminContext } from '../../admin/operations/context';
import {
  type DocumentInput,
  publishDocuments,
} from '../../admin/operations/documents';
import {
  type ProductInput,
  upsertProducts,
} from '../../admin/operations/products';
import { upsertShifts } from '../../admin/operations/shifts';
import { getSiteId, upsertSites } from '../../admin/operations/sites';
import { upsertTasks } from '../../admin/operations/tasks';
import { upsertTeams } from '../../admin/operations/teams';
import type { Company } from '../../src/domain/schemas/company';
import type {
  DocumentCategory,
  PublishedDocument,
} from '../../src/domain/schemas/published-document';
import type { Site } from '../../src/domain/schemas/site';
import {
  getBerlinDate,
  getBerlinInstant,
} from '../../src/domain/time/berlin-time';
import { addMonths, getMonth } from '../../src/domain/time/calendar-date';
import { DAY_MS } from '../../src/domain/time/units';
import { PEOPLE } from './content/people';
import { type DemoProduct, PRODUCTS } from './content/products';
import { SITES } from './content/sites';
import { readImage } from './images';
import type { DemoShift, MasterData } from './master-data';
import {
  CHEMICALS_BRIEFING,
  createContract,
  createPayslip,
  FALLS_BRIEFING,
  formatMonth,
} from './pdf/personnel-documents';
import {
  createOperatingInstruction,
  createProductSheet,
  createSafetySheet,
} from './pdf/product-sheets';
import { renderSamplePdf, type SampleDocument } from './pdf/render-sample-pdf';
import { listColleagueShifts } from './schedule/colleague-shifts';
import { buildElifSchedule } from './schedule/elif-schedule';
import type { PlannedShift } from './schedule/planned-shift';

type Users = MasterData['users'];

async function seedSites(
  context: AdminContext,
  company: Company,
): Promise<Site[]> {
  const sites = Object.values(SITES);
  await upsertSites(
    context,
    company,
    sites.map(({ name, address, lat, lng }) => ({ name, address, lat, lng })),
  );
  return upsertTasks(
    context,
    company,
    sites.flatMap(({ name, tasksByRoom }) =>
      Object.entries(tasksByRoom).flatMap(([roomName, tasks]) =>
        tasks.map(task => ({
          ...task,
          roomName,
          siteId: getSiteId(company, name),
        })),
      ),
    ),
  );
}

async function seedShifts(
  context: AdminContext,
  company: Company,
  users: Users,
  plannedShifts: readonly PlannedShift[],
): Promise<DemoShift[]> {
  const shifts = await upsertShifts(
    context,
    company,
    plannedShifts.map(shift => ({
      ...shift,
      siteId: getSiteId(company, SITES[shift.siteKey].name),
      userId: shift.personKey && users[shift.personKey].userId,
    })),
  );
  return plannedShifts.flatMap((plannedShift, index) => {
    const shift = shifts[index];
    return shift ? [{ ...plannedShift, ...shift }] : [];
  });
}

async function createProductInput(product: DemoProduct): Promise<ProductInput> {
  const { name, unit, imageName, chemical, lacksInstruction } = product;
  return {
    name,
    unit,
    image: await readImage(imageName),
    productSheet: await renderSamplePdf(createProductSheet(product)),
    safetySheet:
      chemical && (await renderSamplePdf(createSafetySheet(product, chemical))),
    instruction:
      chemical && !lacksInstruction
        ? await renderSamplePdf(createOperatingInstruction(product, chemical))
        : null,
  };
}

async function createDocumentInput(
  category: DocumentCategory,
  userId: string | null,
  title: string,
  sample: SampleDocument,
  publishedAt: number,
): Promise<DocumentInput> {
  return {
    category,
    userId,
    title,
    publishedAt,
    file: await renderSamplePdf(sample),
  };
}

async function seedDocuments(
  context: AdminContext,
  company: Company,
  users: Users,
  now: number,
): Promise<PublishedDocument[]> {
  const currentMonth = getMonth(getBerlinDate(now));
  const payslips = [1, 2, 3].map(ageMonths => {
    const month = addMonths(currentMonth, -ageMonths);
    const monthEnd = getBerlinInstant(`${addMonths(month, 1)}-01`, '00:00');
    const publishedAt =
      ageMonths === 1
        ? Math.max(monthEnd, now - 2 * DAY_MS)
        : monthEnd + 8 * DAY_MS;
    return createDocumentInput(
      'payslip',
      users.elif.userId,
      `Lohnabrechnung ${formatMonth(month)}`,
      createPayslip(PEOPLE.elif, month),
      publishedAt,
    );
  });
  const inputs = await Promise.all([
    ...payslips,
    createDocumentInput(
      'contract',
      users.elif.userId,
      'Arbeitsvertrag',
      createContract(PEOPLE.elif),
      now - 400 * DAY_MS,
    ),
    createDocumentInput(
      'briefing',
      null,
      CHEMICALS_BRIEFING.subtitle,
      CHEMICALS_BRIEFING,
      now - 45 * DAY_MS,
    ),
    createDocumentInput(
      'briefing',
      null,
      FALLS_BRIEFING.subtitle,
      FALLS_BRIEFING,
      now - 3 * DAY_MS,
    ),
  ]);
  return publishDocuments(context, company, inputs);
}

async function seedTeam(
  context: AdminContext,
  company: Company,
  users: Users,
): Promise<string> {
  const memberIds = Object.values(users).map(user => user.userId);
  const [thread] = await upsertTeams(context, company, [
    { name: 'Team Köln', memberIds },
  ]);
  if (!thread) {
    throw new Error('upsertTeams returned no thread.');
  }
  return thread.id;
}

/** Writes what the employer would have imported, through the operations of the employer's tool. */
export async function seedMasterData(
  context: AdminContext,
  company: Company,
  users: Users,
  now: number,
): Promise<MasterData> {
  const elifSchedule = buildElifSchedule(getBerlinDate(now));
  const productInputs = await Promise.all(
    Object.values(PRODUCTS).map(createProductInput),
  );
  const [sites, products, shifts, documents, teamThreadId] = await Promise.all([
    seedSites(context, company),
    upsertProducts(context, company, productInputs),
    seedShifts(context, company, users, [
      ...elifSchedule.shifts,
      ...listColleagueShifts(now),
    ]),
    seedDocuments(context, company, users, now),
    seedTeam(context, company, users),
  ]);
  return {
    companyId: company.id,
    now,
    users,
    sites,
    products,
    shifts,
    documents,
    teamThreadId,
    elifVacationRange: elifSchedule.vacationRange,
    elifSickRange: elifSchedule.sickRange,
  };
}

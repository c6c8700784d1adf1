import type { Company } from '../../src/domain/schemas/company';
import { type Change, planChange, writeChanges } from './changes';
import type { AdminContext } from './context';
import { AdminError } from './errors';
import { deriveId } from './keys';
import {
  getPublicFileKey,
  type MediaFile,
  uploadFiles,
  type Uploads,
} from './media';
import { readDocument } from './read-documents';

export interface MopStepInput {
  /** Text by language code; `de` is the fallback. */
  text: Record<string, string>;
  image?: MediaFile | null;
}

/** An omitted field keeps its stored value; a list replaces the stored list. */
export interface CompanySettings extends Partial<
  Omit<Company, 'id' | 'companyId' | 'code' | 'mopSteps'>
> {
  mopSteps?: MopStepInput[];
}

export type CompanyInput = CompanySettings &
  Pick<Company, 'code' | 'name' | 'federalState'>;

export interface CompanyPlan {
  change: Change<'companies'>;
  uploads: Uploads;
}

/** The id follows from the code, so Firestore itself refuses a second company with that code. */
function getCompanyId(code: string): string {
  return deriveId('company', code);
}

export function findCompany(
  context: AdminContext,
  code: string,
): Promise<Company | undefined> {
  return readDocument(context, 'companies', getCompanyId(code));
}

export async function readCompany(
  context: AdminContext,
  code: string,
): Promise<Company> {
  const company = await findCompany(context, code);
  if (!company) {
    throw new AdminError(
      `No company has the code "${code}". Check --company and --project, or run create-company.`,
    );
  }
  return company;
}

export function planCompany(
  code: string,
  stored: Company | undefined,
  settings: CompanySettings,
): CompanyPlan {
  const id = getCompanyId(code);
  const uploads: Uploads = new Map();
  const mopSteps = settings.mopSteps?.map(({ text, image }, index) => {
    const imagePath = image ? getPublicFileKey(id, image) : null;
    if (image && imagePath) {
      uploads.set(imagePath, image);
    }
    return { order: index + 1, text, imagePath };
  });
  const change = planChange('companies', stored, {
    ...settings,
    id,
    companyId: id,
    code,
    mopSteps,
  });
  return { change, uploads };
}

export async function writeCompany(
  context: AdminContext,
  { change, uploads }: CompanyPlan,
): Promise<Company> {
  await uploadFiles(context, uploads);
  await writeChanges(context, [change]);
  return change.document;
}

/** Repeating the same input succeeds; other content under a code that is in use is refused. */
export async function createCompany(
  context: AdminContext,
  { code, ...settings }: CompanyInput,
): Promise<Company> {
  const stored = await findCompany(context, code);
  const plan = planCompany(stored?.code ?? code.trim(), stored, settings);
  if (stored && plan.change.kind === 'updated') {
    throw new AdminError(
      `The code "${code}" belongs to the company "${stored.name}" (${stored.federalState}). Choose another code, or run update-company.`,
    );
  }
  return writeCompany(context, plan);
}

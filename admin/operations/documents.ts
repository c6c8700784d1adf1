import {
  getPublicMediaKey,
  getUserDocumentKey,
} from '../../src/domain/media-keys';
import type { Company } from '../../src/domain/schemas/company';
import type {
  DocumentCategory,
  PublishedDocument,
} from '../../src/domain/schemas/published-document';
import { buildDocumentsQuery } from './admin-queries';
import {
  type Change,
  isEffective,
  listPlannedDocuments,
  planChange,
  writeChanges,
} from './changes';
import type { AdminContext } from './context';
import { AdminError } from './errors';
import { deriveId } from './keys';
import {
  getStoredFileName,
  type MediaFile,
  uploadFiles,
  type Uploads,
} from './media';
import { readDocuments, readDocumentsByIds } from './read-documents';

/** The key is the category, the addressee and the content. Other content is a new, unread document. */
export interface DocumentInput {
  category: DocumentCategory;
  /** `null` addresses all members, which only a briefing may. */
  userId: string | null;
  title: string;
  /** A PDF. */
  file: MediaFile;
  /** Default: now. */
  publishedAt?: number;
}

export interface DocumentPlan {
  changes: Change<'documents'>[];
  uploads: Uploads;
}

export async function planDocuments(
  context: AdminContext,
  { id: companyId }: Company,
  inputs: readonly DocumentInput[],
): Promise<DocumentPlan> {
  const keyedInputs = inputs.map(input => {
    const { category, userId, title, file } = input;
    if (userId === null && category !== 'briefing') {
      throw new AdminError(`The ${category} "${title}" needs an addressee.`);
    }
    const fileName = getStoredFileName(file);
    const path =
      userId === null
        ? getPublicMediaKey(companyId, fileName)
        : getUserDocumentKey({ companyId, userId }, fileName);
    return { input, path, id: deriveId(category, path) };
  });
  const storedDocuments = await readDocumentsByIds(
    context,
    'documents',
    keyedInputs.map(({ id }) => id),
  );
  const now = Date.now();
  const uploads: Uploads = new Map();
  const changesById = new Map<string, Change<'documents'>>();
  for (const { input, path, id } of keyedInputs) {
    const stored = storedDocuments.get(id);
    const change = planChange('documents', stored, {
      id,
      companyId,
      category: input.category,
      userId: input.userId,
      title: input.title,
      path,
      publishedAt: stored?.publishedAt ?? input.publishedAt ?? now,
    });
    changesById.set(id, change);
    if (isEffective(change)) {
      uploads.set(path, input.file);
    }
  }
  return { changes: [...changesById.values()], uploads };
}

/** Uploads first, so that an interrupted run leaves no document that names a missing file. */
export async function writeDocuments(
  context: AdminContext,
  { changes, uploads }: DocumentPlan,
): Promise<void> {
  await uploadFiles(context, uploads);
  await writeChanges(context, changes);
}

export async function publishDocuments(
  context: AdminContext,
  company: Company,
  inputs: readonly DocumentInput[],
): Promise<PublishedDocument[]> {
  const plan = await planDocuments(context, company, inputs);
  await writeDocuments(context, plan);
  return listPlannedDocuments(plan.changes);
}

/** `userId` limits the result to the documents addressed to that user. */
export async function listPublishedDocuments(
  context: AdminContext,
  company: Company,
  {
    category,
    title,
    userId,
  }: Pick<DocumentInput, 'category' | 'title'> & { userId?: string },
): Promise<PublishedDocument[]> {
  const query = buildDocumentsQuery(company.id, category, title);
  const documents = await readDocuments(context, query);
  return documents.filter(
    document => userId === undefined || document.userId === userId,
  );
}

/** Takes documents out of the app, for example a payslip that went to the wrong person. */
export async function withdrawDocuments(
  context: AdminContext,
  documents: readonly PublishedDocument[],
): Promise<void> {
  for (const [index, document] of documents.entries()) {
    // The file goes first, so that a repeated run still finds the record. A public file stays: a product may share it.
    if (document.userId !== null) {
      await context.bucket.delete(document.path);
    }
    await context.firestore.collection('documents').doc(document.id).delete();
    context.onProgress?.(index + 1, documents.length);
  }
}

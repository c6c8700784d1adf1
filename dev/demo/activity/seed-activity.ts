import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import type { AdminContext } from '../../../admin/operations/context';
import { uploadFiles } from '../../../admin/operations/media';
import {
  type CollectionName,
  documentSchemas,
  type DocumentTypes,
  getCollectionPath,
} from '../../../src/domain/collections';
import { createStampedPhoto, readImage } from '../images';
import type { MasterData } from '../master-data';
import { createAbsences } from './absences';
import { createMessages } from './chat';
import { createCoverRequest } from './cover-request';
import { createOrders } from './orders';
import { createDocumentReceipts, createThreadReceipts } from './read-receipts';
import { createReports } from './reports';
import { createTaskChecks } from './task-checks';
import { createThreadSummaries } from './thread-summaries';
import { createTimeEntries } from './time-entries';

function addDocuments<Name extends CollectionName>(
  { firestore }: AdminContext,
  batch: WriteBatch,
  collection: Name,
  documents: readonly DocumentTypes[Name][],
): void {
  for (const document of documents) {
    const { id, ...fields }: DocumentTypes[CollectionName] =
      documentSchemas[collection].parse(document);
    const threadId = 'threadId' in fields ? fields.threadId : undefined;
    const receivedAt = 'receivedAt' in fields ? fields.receivedAt : null;
    batch.create(
      firestore.collection(getCollectionPath(collection, threadId)).doc(id),
      {
        ...fields,
        ...(receivedAt !== null && {
          receivedAt: Timestamp.fromMillis(receivedAt),
        }),
      },
    );
  }
}

/** Writes what employees and the office would have created in the app. */
export async function seedActivity(
  context: AdminContext,
  data: MasterData,
): Promise<void> {
  const entries = createTimeEntries(data);
  const liveEntries = entries.filter(entry => entry.source === 'live');
  const { reports, photos: reportPhotos } = createReports(data);
  const { messages, photos: chatPhotos } = createMessages(data);

  const uploads = new Map<string, Buffer>();
  for (const { key, imageName, takenAt } of reportPhotos) {
    uploads.set(key, await createStampedPhoto(imageName, takenAt));
  }
  for (const { key, imageName } of chatPhotos) {
    uploads.set(key, await readImage(imageName));
  }
  await uploadFiles(context, uploads);

  const batch = context.firestore.batch();
  addDocuments(context, batch, 'timeEntries', entries);
  addDocuments(
    context,
    batch,
    'taskChecks',
    liveEntries.flatMap(entry => createTaskChecks(data, entry)),
  );
  addDocuments(context, batch, 'absences', createAbsences(data));
  addDocuments(context, batch, 'orders', createOrders(data));
  addDocuments(context, batch, 'reports', reports);
  addDocuments(context, batch, 'messages', messages);
  addDocuments(context, batch, 'coverRequests', [createCoverRequest(data)]);
  addDocuments(context, batch, 'readReceipts', [
    ...createDocumentReceipts(data),
    ...createThreadReceipts(data, messages),
  ]);
  for (const [threadId, summary] of createThreadSummaries(messages)) {
    batch.update(
      context.firestore.collection('chatThreads').doc(threadId),
      summary,
    );
  }
  await batch.commit();
}

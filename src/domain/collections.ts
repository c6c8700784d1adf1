import { z } from 'zod';
import { absenceRecordSchema, absenceSchema } from './schemas/absence';
import { auditEventSchema } from './schemas/audit-event';
import {
  chatThreadSchema,
  messageRecordSchema,
  messageSchema,
} from './schemas/chat';
import { companySchema } from './schemas/company';
import { coverRequestSchema } from './schemas/cover-request';
import { orderRecordSchema, orderSchema } from './schemas/order';
import { productSchema } from './schemas/product';
import { publishedDocumentSchema } from './schemas/published-document';
import {
  readReceiptRecordSchema,
  readReceiptSchema,
} from './schemas/read-receipt';
import { reportRecordSchema, reportSchema } from './schemas/report';
import { shiftSchema } from './schemas/shift';
import { siteSchema } from './schemas/site';
import { taskCheckRecordSchema, taskCheckSchema } from './schemas/task-check';
import { timeEntryRecordSchema, timeEntrySchema } from './schemas/time-entry';
import { userSchema } from './schemas/user';

const documentSchemasByCollection = {
  absences: absenceSchema,
  auditEvents: auditEventSchema,
  chatThreads: chatThreadSchema,
  companies: companySchema,
  coverRequests: coverRequestSchema,
  documents: publishedDocumentSchema,
  messages: messageSchema,
  orders: orderSchema,
  products: productSchema,
  readReceipts: readReceiptSchema,
  reports: reportSchema,
  shifts: shiftSchema,
  sites: siteSchema,
  taskChecks: taskCheckSchema,
  timeEntries: timeEntrySchema,
  users: userSchema,
};

export const collectionNameSchema = z
  .object(documentSchemasByCollection)
  .keyof();
export type CollectionName = keyof typeof documentSchemasByCollection;
export type DocumentTypes = {
  [Name in CollectionName]: z.infer<(typeof documentSchemasByCollection)[Name]>;
};
export type AnyDocument = DocumentTypes[CollectionName];

export const documentSchemas: {
  [Name in CollectionName]: z.ZodType<DocumentTypes[Name]>;
} = documentSchemasByCollection;

/** A record is the part of a document that its owner writes, through the offline queue. */
export const recordWriteSchema = z.discriminatedUnion('collection', [
  z.object({ collection: z.literal('absences'), record: absenceRecordSchema }),
  z.object({ collection: z.literal('messages'), record: messageRecordSchema }),
  z.object({ collection: z.literal('orders'), record: orderRecordSchema }),
  z.object({
    collection: z.literal('readReceipts'),
    record: readReceiptRecordSchema,
  }),
  z.object({ collection: z.literal('reports'), record: reportRecordSchema }),
  z.object({
    collection: z.literal('taskChecks'),
    record: taskCheckRecordSchema,
  }),
  z.object({
    collection: z.literal('timeEntries'),
    record: timeEntryRecordSchema,
  }),
]);
export type RecordWrite = z.infer<typeof recordWriteSchema>;
export type RecordCollectionName = RecordWrite['collection'];
export type RecordDocument = DocumentTypes[RecordCollectionName];

export function isRecordDocument(
  document: AnyDocument,
): document is RecordDocument {
  return 'revision' in document;
}

export function getOwnerId(record: RecordWrite['record']): string {
  return 'senderId' in record ? record.senderId : record.userId;
}

/** Returns the Firestore path of a collection. Only `messages` is nested, below its thread. */
export function getCollectionPath(
  collection: CollectionName,
  threadId?: string,
): string {
  return threadId === undefined
    ? collection
    : `chatThreads/${threadId}/${collection}`;
}

export function getRecordPath({ collection, record }: RecordWrite): string {
  const threadId = 'threadId' in record ? record.threadId : undefined;
  return `${getCollectionPath(collection, threadId)}/${record.id}`;
}

const timestampSchema = z.custom<{ toMillis(): number }>(
  value => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Parses the data of a Firestore snapshot from any SDK, converting the `receivedAt` Timestamp. */
export function parseStoredDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
  data: Record<string, unknown>,
): z.ZodSafeParseResult<DocumentTypes[Name]> {
  const timestamp = timestampSchema
    .nullish()
    .catch(null)
    .parse(data.receivedAt);
  const receivedAt = timestamp ? Math.floor(timestamp.toMillis()) : null;
  return documentSchemas[collection].safeParse({ ...data, id, receivedAt });
}

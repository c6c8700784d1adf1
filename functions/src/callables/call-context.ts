import { isDeepStrictEqual } from 'node:util';
import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  type CollectionName,
  type DocumentTypes,
  isRecordDocument,
} from '../../../src/domain/collections';
import type { PushMessage } from '../../../src/domain/push-message';
import type { AuditEvent } from '../../../src/domain/schemas/audit-event';
import type { ReviewFlag } from '../../../src/domain/schemas/time-entry';
import type { User } from '../../../src/domain/schemas/user';
import { createReader, type Reader } from '../firestore/reader';
import { Refusal } from '../refusal';

/** Stored fields that only the functions read, so the domain's schemas omit them. */
interface InternalFields {
  acknowledgedFlags: ReviewFlag[];
  previousShiftStatus: DocumentTypes['shifts']['status'];
}

/**
 * One attempt of a callable's transaction. Every write adds its own audit event, and Firestore requires
 * all reads to precede the first write.
 */
export class CallContext {
  readonly now = Date.now();
  readonly reader: Reader;
  /** Sent after the transaction has committed. */
  readonly pushMessages: PushMessage[] = [];

  constructor(
    private readonly firestore: Firestore,
    private readonly transaction: Transaction,
    private readonly action: string,
    readonly caller: User,
  ) {
    this.reader = createReader(firestore, transaction);
  }

  /** Another company's document is refused like a missing one. */
  async requireDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<DocumentTypes[Name]> {
    const document = await this.reader.getDocument(collection, id);
    if (!document || document.companyId !== this.caller.companyId) {
      throw new Refusal('not_found', `${collection}/${id} does not exist.`);
    }
    return document;
  }

  async getInternalField(
    collection: CollectionName,
    id: string,
    field: keyof InternalFields,
  ): Promise<unknown> {
    const reference = this.firestore.collection(collection).doc(id);
    return (await this.transaction.get(reference)).get(field);
  }

  /** Returns `true` if an earlier call has created this document with `fields`. Refuses any other use of `id`. */
  async isAlreadyCreated<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<DocumentTypes[Name]>,
  ): Promise<boolean> {
    const stored = await this.reader.getDocument(collection, id);
    if (!stored) {
      return false;
    }
    const { companyId } = this.caller;
    if (!isDeepStrictEqual(stored, { ...stored, ...fields, companyId })) {
      throw new Refusal(
        'invalid_input',
        `The id of ${collection}/${id} is in use for other content.`,
      );
    }
    return true;
  }

  create<Name extends CollectionName>(
    collection: Name,
    document: DocumentTypes[Name] & Partial<InternalFields>,
  ): void {
    const { id, ...fields } = document;
    const delivery = isRecordDocument(document)
      ? { attemptedAt: this.now, receivedAt: FieldValue.serverTimestamp() }
      : {};
    this.transaction.create(this.firestore.collection(collection).doc(id), {
      ...fields,
      ...delivery,
    });
    this.writeAuditEvent({
      collection,
      recordId: id,
      before: null,
      after: fields,
    });
  }

  update<Name extends CollectionName>(
    collection: Name,
    document: DocumentTypes[Name],
    changes: Partial<DocumentTypes[Name]> & Partial<InternalFields>,
  ): void {
    const after = Object.fromEntries(Object.entries(changes));
    const before = Object.fromEntries(
      Object.keys(changes).map(field => [
        field,
        Reflect.get(document, field) ?? null,
      ]),
    );
    this.transaction.update(
      this.firestore.collection(collection).doc(document.id),
      after,
    );
    this.writeAuditEvent({ collection, recordId: document.id, before, after });
  }

  /** Callers get no push about their own action. */
  notify(message: PushMessage): void {
    if (message.recipientId !== this.caller.id) {
      this.pushMessages.push(message);
    }
  }

  private writeAuditEvent(
    change: Pick<AuditEvent, 'collection' | 'recordId' | 'before' | 'after'>,
  ): void {
    const event: Omit<AuditEvent, 'id'> = {
      companyId: this.caller.companyId,
      action: this.action,
      actorId: this.caller.id,
      occurredAt: this.now,
      ...change,
    };
    this.transaction.create(
      this.firestore.collection('auditEvents').doc(),
      event,
    );
  }
}

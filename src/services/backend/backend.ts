import type {
  CallableInput,
  CallableName,
  Credentials,
} from '../../domain/callables';
import type {
  CollectionName,
  DocumentTypes,
  RecordDocument,
  RecordWrite,
} from '../../domain/collections';
import type { ListQuery, Query } from '../../domain/query';
import type { Identity, UserPreferences } from '../../domain/schemas/user';
import type { Unsubscribe } from '../unsubscribe';
import type { BackendError } from './backend-error';

export interface QueryObserver<Name extends CollectionName> {
  /** Receives the whole result, and only results that the server has confirmed. */
  onDocuments(documents: DocumentTypes[Name][]): void;
  /** The subscription has ended. A lost connection is no error: the subscription resumes. */
  onError(error: BackendError): void;
}

/** Every request has a timeout and rejects with a `BackendError`. */
export interface Backend {
  signIn(credentials: Credentials): Promise<Identity>;
  /** Works offline. */
  signOut(): Promise<void>;
  /** Returns `null` if the stored sign-in is missing or was revoked. */
  getSignedInUserId(): Promise<string | null>;
  getIdToken(): Promise<string>;
  subscribe<Name extends CollectionName>(
    query: Query<Name>,
    observer: QueryObserver<Name>,
  ): Unsubscribe;
  /** Counts on the server without reading the documents. */
  countDocuments(query: ListQuery): Promise<number>;
  /** Stores all of `writes` or none. `attemptedAt` is the device time of this send. */
  writeRecords(
    writes: readonly RecordWrite[],
    attemptedAt: number,
  ): Promise<void>;
  /** Returns the stored document that `write` targets, or `null` if there is none. */
  readRecord(write: RecordWrite): Promise<RecordDocument | null>;
  /** Asks the server whether the rules still accept the sign-in of `userId`. */
  isSessionValid(userId: string): Promise<boolean>;
  updatePreferences(
    userId: string,
    preferences: Partial<UserPreferences>,
  ): Promise<void>;
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<void>;
  /** Reopens the subscriptions' connection at once, skipping the SDK's back-off. */
  reconnect(): Promise<void>;
}

import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import type { Bucket } from '../../functions/src/media/bucket';

export interface AdminContext {
  firestore: Firestore;
  auth: Auth;
  bucket: Bucket;
  /** Called after each step of a write that has many. */
  onProgress?: (completedCount: number, totalCount: number) => void;
}

export function createAdminContext(app: App, bucket: Bucket): AdminContext {
  return { firestore: getFirestore(app), auth: getAuth(app), bucket };
}

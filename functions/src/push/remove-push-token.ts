import type { Firestore } from 'firebase-admin/firestore';
import { runTransaction } from '../firestore/run-transaction';

/** Keeps a newer token that the user has registered in the meantime. */
export function removePushToken(
  firestore: Firestore,
  userId: string,
  token: string,
): Promise<void> {
  return runTransaction(firestore, async transaction => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    if (user.get('pushToken') === token) {
      transaction.update(user.ref, { pushToken: null });
    }
  });
}

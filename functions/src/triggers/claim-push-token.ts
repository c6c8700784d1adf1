import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';
import { toAdminQuery } from '../firestore/admin-query';
import { parseSnapshot } from '../firestore/reader';
import { runTransaction } from '../firestore/run-transaction';
import { buildPushTokenHoldersQuery } from '../firestore/server-queries';

/** Leaves a push token with the user who wrote last, whatever the order of the events. */
export async function claimPushToken(
  before: DocumentSnapshot,
  after: DocumentSnapshot,
): Promise<void> {
  const pushToken = parseSnapshot('users', after)?.pushToken;
  if (!pushToken || pushToken === before.get('pushToken')) {
    return;
  }
  const firestore = getFirestore();
  const query = toAdminQuery(firestore, buildPushTokenHoldersQuery(pushToken));
  await runTransaction(firestore, async transaction => {
    const { docs } = await transaction.get(query);
    const formerHolders = docs
      .toSorted(
        (left, right) =>
          left.updateTime.toMillis() - right.updateTime.toMillis(),
      )
      .slice(0, -1);
    for (const holder of formerHolders) {
      transaction.update(holder.ref, { pushToken: null });
    }
  });
}

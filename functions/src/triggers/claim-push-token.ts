import { type DocumentSnapshot, getFirestore } from 'firebase-admin/firestore';
import { toAdminQuery } from '../firestore/admin-query';
import { parseSnapshot } from '../firestore/reader';
import { buildPushTokenHoldersQuery } from '../firestore/server-queries';
import { removePushToken } from '../push/remove-push-token';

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
  // Outside a transaction, whose range lock would hold up the rules' reads of user documents.
  const { docs } = await query.get();
  const formerHolders = docs
    .toSorted(
      (left, right) => left.updateTime.toMillis() - right.updateTime.toMillis(),
    )
    .slice(0, -1);
  await Promise.all(
    formerHolders.map(({ id }) => removePushToken(firestore, id, pushToken)),
  );
}

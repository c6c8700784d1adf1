import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import type { PushSender } from '../../functions/src/push/push-sender';
import { FUNCTIONS_REGION } from '../../src/domain/callables';

const DEV_PUSHES_COLLECTION = 'devPushes';

/** Stores the push for `devPushFeed`, in place of FCM and APNs. */
export const sendDevPush: PushSender = async push => {
  await getFirestore().collection(DEV_PUSHES_COLLECTION).add(push);
  return 'sent';
};

/** `GET devPushFeed?token=<token>` returns and removes the token's pending pushes, oldest first. */
export const devPushFeed = onRequest(
  { region: FUNCTIONS_REGION, cors: true },
  async (request, response) => {
    const { token } = request.query;
    if (typeof token !== 'string') {
      response
        .status(400)
        .json({ message: 'The parameter `token` is missing.' });
      return;
    }
    const { docs } = await getFirestore()
      .collection(DEV_PUSHES_COLLECTION)
      .where('token', '==', token)
      .get();
    await Promise.all(docs.map(push => push.ref.delete()));
    const pushes = docs
      .toSorted(
        (left, right) =>
          left.createTime.toMillis() - right.createTime.toMillis(),
      )
      .map(push => ({ message: push.get('message'), body: push.get('body') }));
    response.set('Cache-Control', 'no-store').json(pushes);
  },
);

import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../functions/src/create-functions';
import { devPushFeed, sendDevPush } from './dev-push';
import { createLocalBucket } from './local-bucket';

initializeApp();

module.exports = {
  ...createFunctions({
    bucket: createLocalBucket(),
    sendPush: sendDevPush,
    pushSecrets: [],
    allowsMediaCors: true,
  }),
  devPushFeed,
};

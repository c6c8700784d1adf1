import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { getStorage } from 'firebase-admin/storage';
import { createFunctions } from './create-functions';
import { createCloudStorageBucket } from './media/cloud-storage-bucket';
import { apnsSigningKey, getApnsClient } from './push/apns-client';
import { createPlatformPushSender } from './push/platform-push-sender';

initializeApp();

module.exports = createFunctions({
  bucket: createCloudStorageBucket(getStorage()),
  sendPush: createPlatformPushSender({
    messaging: getMessaging(),
    getApnsClient,
  }),
  pushSecrets: [apnsSigningKey],
  allowsMediaCors: false,
});

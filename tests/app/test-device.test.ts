import { createSampleJpeg } from '../../dev/fakes/sample-photo';
import { getUserPhotoKey } from '../../src/domain/media-keys';
import { firestore } from '../support/database';
import { createEmployeeWithShift, createTimeEntry } from '../support/factories';
import { createTestDevice } from '../support/test-device';
import { waitUntil } from '../support/wait-until';

async function startSignedInProcess() {
  const { account, shift } = await createEmployeeWithShift();
  const device = await createTestDevice();
  const services = device.startProcess();
  const identity = await services.backend.signIn(account.credentials);
  return { device, services, identity, shift };
}

test('keeps the sign-in across an offline restart', async () => {
  const { device, identity } = await startSignedInProcess();
  device.goOffline();

  await device.killProcess();

  const { backend } = device.startProcess();
  expect(await backend.getSignedInUserId()).toBe(identity.userId);
});

test('discards what a killed process writes', async () => {
  const device = await createTestDevice();
  const { storage } = device.startProcess();

  await device.killProcess();
  storage.setItem('key', 'value');

  expect(device.storage.getItem('key')).toBeNull();
});

test('cuts the real connection when it goes offline', async () => {
  const { device, services, identity } = await startSignedInProcess();

  device.goOffline();

  await expect(
    services.backend.isSessionValid(identity.userId),
  ).rejects.toMatchObject({ reason: 'network' });
});

test('delivers to a listener what changed while it was offline', async () => {
  const { device, services, identity, shift } = await startSignedInProcess();
  const onDocuments = jest.fn();
  services.backend.subscribe(
    {
      collection: 'timeEntries',
      where: [
        ['companyId', '==', identity.companyId],
        ['userId', '==', identity.userId],
      ],
    },
    { onDocuments, onError: jest.fn() },
  );
  await waitUntil(() => expect(onDocuments).toHaveBeenLastCalledWith([]));
  device.goOffline();
  const { id } = await createTimeEntry(shift);

  device.goOnline();

  await waitUntil(() =>
    expect(onDocuments).toHaveBeenLastCalledWith([
      expect.objectContaining({ id }),
    ]),
  );
});

test('downloads the bytes that it uploaded', async () => {
  const { device, identity } = await startSignedInProcess();
  const key = getUserPhotoKey(identity, 'photo.jpg');
  await device.files.writeFile('photo.jpg', createSampleJpeg());

  await device.media.upload('photo.jpg', key);

  const path = await device.media.download(key);
  expect(await device.files.readFile(path)).toEqual(createSampleJpeg());
});

test('receives a push that the server sent to its token', async () => {
  const { push } = await createTestDevice();
  const onMessage = jest.fn();
  push.onMessage(onMessage);
  const message = { type: 'chat_message', targetId: 't', recipientId: 'r' };
  const token = await push.register();
  await firestore.collection('devPushes').add({ token, message, body: 'Hi' });

  await push.receivePending();

  expect(onMessage.mock.calls).toEqual([[message]]);
});

import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { createSampleJpeg } from '../../../dev/fakes/sample-photo';
import { QUEUE_FORMAT_VERSION } from '../queue/queue-format';
import { storeItems } from '../queue/queue-storage';
import {
  captureDraftPhoto,
  releaseDraftPhotos,
  removeOrphanedPhotos,
} from './draft-photos';
import { getUploadPath } from './media-paths';

function capturePhoto(device, key, isStamped = false) {
  return captureDraftPhoto(device, { source: 'camera', key, isStamped });
}

function queuePhoto(device, userId, mediaKey) {
  storeItems(device, userId, [
    {
      formatVersion: QUEUE_FORMAT_VERSION,
      type: 'photo',
      recordKey: 'reports/id',
      sequence: 1,
      mediaKey,
      failure: null,
    },
  ]);
}

test('the stamp shows the capture time in Berlin', async () => {
  const device = createFakeDevice();
  const takenAt = Date.UTC(2027, 6, 1, 22, 30);
  jest.spyOn(device.clock, 'getNow').mockReturnValue(takenAt);

  const result = await capturePhoto(device, 'stamped', true);

  expect(result).toEqual({
    status: 'captured',
    photo: { key: 'stamped', takenAt },
  });
  const content = await device.files.readFile(getUploadPath('stamped'));
  expect(Buffer.from(content).toString('latin1')).toContain('02.07.2027 00:30');
});

test('a file that is not an image is refused and removed', async () => {
  const device = createFakeDevice();
  await device.files.writeFile('picked', Buffer.from('plain text'));
  jest.spyOn(device.camera, 'pickPhoto').mockResolvedValue({
    status: 'picked',
    temporaryUri: device.files.getUri('picked'),
  });

  expect(await capturePhoto(device, 'text')).toEqual({
    status: 'not_an_image',
  });
  expect(device.files.getAllPaths()).toEqual([]);
});

test('releasing a draft removes only the photos that were not queued', async () => {
  const device = createFakeDevice();
  await capturePhoto(device, 'saved');
  await capturePhoto(device, 'unsaved');
  queuePhoto(device, 'user', 'saved');

  await releaseDraftPhotos(device, ['saved', 'unsaved']);

  expect(device.files.getAllPaths()).toEqual([getUploadPath('saved')]);
});

test("orphan removal spares open drafts and another user's queued photos", async () => {
  const device = createFakeDevice();
  await capturePhoto(device, 'open');
  await device.files.writeFile(getUploadPath('queued'), createSampleJpeg());
  await device.files.writeFile(getUploadPath('orphan'), createSampleJpeg());
  queuePhoto(device, 'signed-out-user', 'queued');

  await removeOrphanedPhotos(device);

  expect(device.files.getAllPaths()).toEqual(
    ['open', 'queued'].map(getUploadPath),
  );
});

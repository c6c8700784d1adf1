import { fireEvent } from '@testing-library/react-native';
import { UPLOAD_DIRECTORY } from '../../src/redux/media/media-paths';
import {
  startFirstShift,
  waitForEmptyQueue,
  waitForEntry,
} from '../support/clock-flows';
import { fillField, pressButton } from '../support/flows';
import {
  launchAtSiteDetail,
  readReports,
  recordDamage,
  sendReport,
  waitForPhotoCount,
  waitForReport,
} from '../support/site-flows';
import { waitUntil } from '../support/wait-until';

const STORAGE_FULL_MESSAGE = /^Not saved: the storage is full/;

describe('Report issue', () => {
  test('sends the kind and a description without a photo', async () => {
    const { app, account, site } = await launchAtSiteDetail();

    await pressButton(app, 'Report issue');
    fireEvent.press(
      await app.findByRole('radio', { name: 'Something is missing' }),
    );
    await fillField(app, 'Description', ' No soap left ');
    await sendReport(app);

    await waitForReport(account, {
      kind: 'missing',
      siteId: site.id,
      text: 'No soap left',
      photoPaths: [],
    });
  });

  test('asks for the kind and for a description or photo', async () => {
    const { app } = await launchAtSiteDetail();
    await pressButton(app, 'Report issue');

    await pressButton(app, 'Send to the office');

    expect(await app.findByText('Please choose one.')).toBeOnTheScreen();
    expect(
      app.getByText('Write briefly what is wrong, or take a photo.'),
    ).toBeOnTheScreen();
  });

  test('accepts a gallery photo, which gets no stamp', async () => {
    const { app, account } = await launchAtSiteDetail();
    await pressButton(app, 'Report issue');
    fireEvent.press(
      await app.findByRole('radio', { name: 'Something is broken' }),
    );

    await pressButton(app, 'Add photo');
    fireEvent.press(await app.findByText('Choose from gallery'));
    await waitForPhotoCount(app, 1);
    await sendReport(app);

    await waitForReport(account, {
      kind: 'defect',
      text: null,
      photoPaths: [expect.any(String)],
    });
    expect(app.device.camera.stampedTexts).toEqual([]);
  });

  test.each([
    ['too_large', 'The picture is too large. Use another one.'],
    ['not_an_image', 'This file is not a photo. Use another one.'],
    ['denied', 'No access to the gallery'],
  ])('explains the gallery status %s', async (status, expectedMessage) => {
    const { app } = await launchAtSiteDetail();
    app.device.camera.status = status;
    await pressButton(app, 'Report issue');

    await pressButton(app, 'Add photo');
    fireEvent.press(await app.findByText('Choose from gallery'));

    expect(await app.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Record damage', () => {
  test('is not sent without a photo', async () => {
    const { app } = await launchAtSiteDetail();
    app.device.camera.status = 'cancelled';
    await pressButton(app, 'Record damage');

    await pressButton(app, 'Send to the office');

    expect(
      await app.findByText('Please take at least one photo.'),
    ).toBeOnTheScreen();
  });

  test('takes several photos, all from the camera', async () => {
    const { app, account } = await launchAtSiteDetail();

    await recordDamage(app, 2);

    await waitForReport(account, {
      photoPaths: [expect.any(String), expect.any(String)],
    });
    expect(app.device.camera.requestedSources).toEqual(['camera', 'camera']);
  });

  test('does not send a removed photo', async () => {
    const { app, account } = await launchAtSiteDetail();
    await pressButton(app, 'Record damage');
    await waitForPhotoCount(app, 1);
    await pressButton(app, 'Take photo');
    await waitForPhotoCount(app, 2);

    await pressButton(app, 'Remove photo 1');
    await sendReport(app);

    await waitForEmptyQueue(app);
    expect(app.device.media.uploadedKeys).toHaveLength(1);
    await waitForReport(account, { photoPaths: app.device.media.uploadedKeys });
  });

  test('makes one report of three quick taps, and returns to Site detail', async () => {
    const { app, account } = await launchAtSiteDetail();
    await pressButton(app, 'Record damage');
    await waitForPhotoCount(app, 1);
    const sendButton = app.getByRole('button', { name: 'Send to the office' });

    [1, 2, 3].forEach(() => fireEvent.press(sendButton));

    await waitForReport(account, { kind: 'damage' });
    await waitForEmptyQueue(app);
    expect(await readReports(account)).toHaveLength(1);
    expect(app.getByRole('button', { name: 'Report issue' })).toBeOnTheScreen();
  });

  test('with a denied camera shows a hint that opens the system settings', async () => {
    const { app } = await launchAtSiteDetail();
    app.device.camera.status = 'denied';

    await pressButton(app, 'Record damage');
    await app.findByText('No access to the camera');
    await pressButton(app, 'Open settings');

    expect(app.device.system.settingsOpenCount).toBe(1);
  });

  test('asks before discarding a photo, then removes its file', async () => {
    const { app } = await launchAtSiteDetail();
    await pressButton(app, 'Record damage');
    await waitForPhotoCount(app, 1);

    await pressButton(app, 'Back');
    await pressButton(app, 'Discard');

    await waitUntil(async () =>
      expect(await app.device.files.listFiles(UPLOAD_DIRECTORY)).toEqual([]),
    );
  });

  test('reports a full disk when the photo cannot be stored', async () => {
    const { app } = await launchAtSiteDetail();
    app.device.files.isDiskFull = true;

    await pressButton(app, 'Record damage');

    expect(await app.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(
      app.queryAllByLabelText('Photo 1 of 1', { includeHiddenElements: true })
        .length,
    ).toBe(0);
  });

  test('reports a full disk when the report cannot be stored, and keeps the form for a second attempt', async () => {
    const { app, account } = await launchAtSiteDetail();
    await pressButton(app, 'Record damage');
    await waitForPhotoCount(app, 1);
    app.device.storage.isDiskFull = true;

    await pressButton(app, 'Send to the office');

    expect(await app.findByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(await readReports(account)).toEqual([]);

    app.device.storage.isDiskFull = false;
    await sendReport(app);

    await waitForReport(account, { photoPaths: [expect.any(String)] });
  });
});

describe('Before and after photos', () => {
  test('are not offered on a regular shift', async () => {
    const { app } = await launchAtSiteDetail();

    expect(app.queryAllByText(/^(Before|After) photos$/).length).toBe(0);
  });

  test('End warns without an after photo, but does not block', async () => {
    const { app, account } = await launchAtSiteDetail({
      isSpecialCleaning: true,
    });
    await pressButton(app, 'Before photos, No photo yet');
    await waitForPhotoCount(app, 1);
    await sendReport(app);
    await startFirstShift(app);

    await pressButton(app, 'End');
    await app.findByText('After photo missing');
    await pressButton(app, 'End anyway');

    await waitForEntry(account, { status: 'done' });
  });

  test('End does not warn once an after photo is saved, even without network', async () => {
    const { app } = await launchAtSiteDetail({ isSpecialCleaning: true });
    await startFirstShift(app);
    app.device.goOffline();
    await pressButton(app, 'After photos, No photo yet');
    await waitForPhotoCount(app, 1);
    await sendReport(app);
    await app.findByRole('button', { name: 'After photos, 1 photo' });

    await pressButton(app, 'End');

    expect(await app.findByText('Shift ended')).toBeOnTheScreen();
  });
});

import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { createSampleJpeg } from '../../../dev/fakes/sample-photo';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { ServicesContext } from '../../hooks/useServices';
import { getTranslator } from '../../i18n/translator';
import { cacheReset } from '../../redux/cache/cache-slice';
import { connectivityChanged } from '../../redux/device/device-slice';
import {
  getCachedMediaPath,
  getUploadPath,
  UPLOAD_DIRECTORY,
} from '../../redux/media/media-paths';
import { getAppStore } from '../../redux/store';
import { MediaError } from '../../services/media/media-store';
import { OverlayProvider } from '../overlay/OverlayProvider';
import { MediaImage } from './MediaImage';
import { PhotoField } from './PhotoField';
import { PhotoStrip } from './PhotoStrip';

const PHOTO_KEY = 'companies/company/users/user/photos/a.jpg';

async function setUpApp() {
  const device = createFakeDevice();
  const download = jest.fn(async key => {
    await device.files.writeFile(`downloads/${key}`, createSampleJpeg());
    return `downloads/${key}`;
  });
  const services = { ...device, media: { download } };
  const store = getAppStore(services);
  await store.ready;
  store.dispatch(cacheReset('user/employee'));
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={getTranslator('en')}>
          <OverlayProvider>{children}</OverlayProvider>
        </I18nextProvider>
      </Provider>
    </ServicesContext>
  );
  return {
    ...device,
    download,
    store,
    renderUi: ui => render(ui, { wrapper }),
  };
}

function PhotoForm(options) {
  const draft = usePhotoDraft({
    sources: ['camera'],
    maxCount: 2,
    isStamped: true,
    createKey: fileName => fileName,
    ...options,
  });
  return <PhotoField draft={draft} />;
}

const createImage = mediaKey => (
  <MediaImage mediaKey={mediaKey} label="Sink" placeholder="full" />
);
const findImage = () => screen.findByRole('img', { name: 'Sink' });
const findButton = name => screen.findByRole('button', { name });
const pressButton = async name => fireEvent.press(await findButton(name));

describe('MediaImage', () => {
  test('a photo that was still uploading appears without a tap', async () => {
    const { download, renderUi } = await setUpApp();
    download.mockRejectedValueOnce(new MediaError('not_found', 'test'));
    renderUi(createImage(PHOTO_KEY));

    await screen.findByText('Photo still uploading');

    expect(await findImage()).toBeOnTheScreen();
  });

  test('a failed picture loads again on reconnect', async () => {
    const { download, renderUi, store } = await setUpApp();
    download.mockRejectedValueOnce(new MediaError('session_expired', 'test'));
    store.dispatch(connectivityChanged(false));
    renderUi(createImage(PHOTO_KEY));
    await screen.findByText('Picture not loaded');

    store.dispatch(connectivityChanged(true));

    expect(await findImage()).toBeOnTheScreen();
  });

  test('a recycled row does not show the previous picture', async () => {
    const { download, renderUi } = await setUpApp();
    renderUi(createImage(PHOTO_KEY));
    await findImage();
    download.mockReturnValue(new Promise(() => {}));

    screen.rerender(createImage('other'));

    expect(screen.queryByRole('img', { name: 'Sink' })).toBeNull();
  });

  test('a picture that cannot be rendered is evicted', async () => {
    const { files, renderUi } = await setUpApp();
    renderUi(createImage(PHOTO_KEY));

    fireEvent(await findImage(), 'error');

    await screen.findByText('Picture not loaded');
    expect(files.getAllPaths()).toEqual([]);
  });

  test('a photo that was moved after its upload is shown from the cache', async () => {
    const { files, renderUi } = await setUpApp();
    const cachedPath = getCachedMediaPath(PHOTO_KEY);
    await files.writeFile(getUploadPath(PHOTO_KEY), createSampleJpeg());
    renderUi(createImage(PHOTO_KEY));
    const image = await findImage();
    await files.moveFile(getUploadPath(PHOTO_KEY), cachedPath);

    fireEvent(image, 'error');

    await waitFor(() =>
      expect(image).toHaveProp('source', { uri: files.getUri(cachedPath) }),
    );
  });
});

test('the viewer pages on from the tapped thumbnail', async () => {
  const { renderUi } = await setUpApp();
  renderUi(<PhotoStrip photoKeys={['a', 'b', 'c']} />);

  await pressButton('Photo 2 of 3');
  await pressButton('Next photo');

  expect(
    await screen.findByRole('img', { name: 'Photo 3 of 3' }),
  ).toBeOnTheScreen();
});

describe('PhotoField', () => {
  test('the chosen source is opened', async () => {
    const { camera, renderUi } = await setUpApp();
    renderUi(<PhotoForm sources={['camera', 'gallery']} />);

    await pressButton('Add photo');
    await pressButton('Choose from gallery');

    await findButton('Photo 1 of 1');
    expect(camera.requestedSources).toEqual(['gallery']);
  });

  test('no photo can be added beyond maxCount', async () => {
    const { renderUi } = await setUpApp();
    renderUi(<PhotoForm maxCount={1} opensCameraOnMount />);

    await findButton('Photo 1 of 1');

    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  test.each([
    ['removing a photo', () => pressButton('Remove photo 1')],
    ['leaving the form', () => screen.unmount()],
  ])('%s removes the file', async (_description, performAction) => {
    const { files, renderUi } = await setUpApp();
    renderUi(<PhotoForm opensCameraOnMount />);
    await findButton('Photo 1 of 1');
    expect(await files.listFiles(UPLOAD_DIRECTORY)).toHaveLength(1);

    await performAction();

    await waitFor(async () =>
      expect(await files.listFiles(UPLOAD_DIRECTORY)).toEqual([]),
    );
  });

  test('a denied camera leads to the system settings', async () => {
    const { camera, renderUi, system } = await setUpApp();
    camera.status = 'denied';
    renderUi(<PhotoForm opensCameraOnMount />);

    await pressButton('Open settings');

    expect(system.settingsOpenCount).toBe(1);
  });

  test('a full disk is reported and adds no photo', async () => {
    const { files, renderUi } = await setUpApp();
    files.isDiskFull = true;
    renderUi(<PhotoForm opensCameraOnMount />);

    await screen.findByText(/the storage is full/);

    expect(
      screen.queryByLabelText('Photo 1 of 1', { includeHiddenElements: true }),
    ).toBeNull();
  });
});

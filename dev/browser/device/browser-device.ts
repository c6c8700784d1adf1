import { del, entries, set } from 'idb-keyval';
import { browserLocalPersistence } from 'firebase/auth';
import { createFirebaseBackend } from '../../../src/services/backend/firebase-backend';
import type { Services } from '../../../src/services/services';
import {
  type EmulatorAddresses,
  FIREBASE_OPTIONS,
  getFunctionsUrl,
} from '../../emulators';
import { FakeMediaStore } from '../../FakeMediaStore';
import { FakePush } from '../../FakePush';
import { FakeCamera } from '../../fakes/fake-camera';
import { createFakeDevice, type FakeDevice } from '../../fakes/fake-device';
import { FakeFiles, type StoredFile } from '../../fakes/fake-files';
import { FakeSecureStorage, FakeStorage } from '../../fakes/fake-storage';
import type { PreviewSettings } from '../preview-settings';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserPdfView } from './BrowserPdfView';
import { canvasPhotoRenderer } from './canvas-photo-renderer';
import { createLocalStorageMap } from './local-storage-map';

export type BrowserDevice = Omit<FakeDevice, 'logger' | 'views'> &
  Pick<Services, 'backend' | 'logger' | 'views'> & {
    media: FakeMediaStore;
    push: FakePush;
  };

export async function createBrowserDevice(
  settings: PreviewSettings,
  emulators: EmulatorAddresses,
): Promise<BrowserDevice> {
  const fakes = createFakeDevice(
    navigator.languages.map(tag => new Intl.Locale(tag).language),
  );
  const files = new FakeFiles({
    getNow: () => fakes.clock.getNow(),
    initialFiles: await entries<string, StoredFile>(),
    createUri: (_path, content) => URL.createObjectURL(new Blob([content])),
    persistFile: (path, file) => (file ? set(path, file) : del(path)),
  });
  const logger = { logError: console.error };
  const backend = createFirebaseBackend({
    options: FIREBASE_OPTIONS,
    persistence: browserLocalPersistence,
    appName: 'preview',
    logger,
    emulators,
  });
  const functionsUrl = getFunctionsUrl(emulators);
  return {
    ...fakes,
    backend,
    files,
    logger,
    camera: new FakeCamera(files, canvasPhotoRenderer),
    storage: new FakeStorage(createLocalStorageMap('storage:')),
    secureStorage: new FakeSecureStorage(createLocalStorageMap('secure:')),
    media: new FakeMediaStore({
      functionsUrl,
      files,
      getIdToken: () => backend.getIdToken(),
    }),
    push: new FakePush({
      functionsUrl,
      deviceId: settings.deviceId,
      isForeground: () => fakes.lifecycle.isForeground(),
      ...(settings.isPushPolled ? {} : { pollIntervalMs: null }),
    }),
    views: {
      DateTimePicker: BrowserDateTimePicker,
      dateTimePickerPresentation: 'inline',
      PdfView: BrowserPdfView,
    },
  };
}

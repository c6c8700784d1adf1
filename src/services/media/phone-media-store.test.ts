import { BackendError } from '../backend/backend-error';
import {
  createPhoneMediaStore,
  IDLE_TIMEOUT_MS,
  UPLOAD_IDLE_TIMEOUT_MS,
} from './phone-media-store';

const mockFetch = jest.fn();
const mockFiles = { getFileInfo: jest.fn(), removePath: jest.fn() };

jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
  wrap: path => `wrapped:${path}`,
}));
jest.mock('uuid', () => ({ v4: () => 'id' }));
jest.mock('../files/phone-files', () => ({
  createPhoneFiles: () => mockFiles,
  createParentDirectory: async () => {},
  getAbsolutePath: path => `/files/${path}`,
}));

const getIdToken = jest.fn();
const store = createPhoneMediaStore({
  functionsUrl: 'https://functions.test',
  getIdToken,
});

/** Makes the next request pending. As in the library, `cancel` rejects it. */
function stubRequest() {
  const controls = {};
  const request = new Promise((resolve, reject) => {
    controls.respond = (status, headers = { 'content-length': '100' }) =>
      resolve({ info: () => ({ status, headers }) });
    controls.cancel = () => reject(new Error('canceled'));
  });
  mockFetch.mockReturnValue(
    Object.assign(request, {
      cancel: controls.cancel,
      progress: listener => (controls.emitProgress = listener),
      uploadProgress: listener => (controls.emitUploadProgress = listener),
    }),
  );
  return controls;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  getIdToken.mockResolvedValue('token');
  mockFiles.getFileInfo.mockResolvedValue({ sizeBytes: 100 });
  mockFiles.removePath.mockResolvedValue(undefined);
});

afterEach(() => jest.useRealTimers());

test('upload sends the file with the ID token to the encoded key', async () => {
  stubRequest().respond(204);

  expect(await store.upload('uploads/a', 'a/b&c.jpg')).toBe('a/b&c.jpg');
  expect(mockFetch).toHaveBeenCalledWith(
    'PUT',
    'https://functions.test/media?key=a%2Fb%26c.jpg',
    expect.objectContaining({ Authorization: 'Bearer token' }),
    'wrapped:/files/uploads/a',
  );
});

test.each([
  [400, 'forbidden'],
  [401, 'session_expired'],
  [403, 'forbidden'],
  [404, 'not_found'],
  [409, 'conflict'],
  [413, 'too_large'],
  [415, 'not_an_image'],
  [503, 'network'],
])('status %i rejects with reason %s', async (status, reason) => {
  stubRequest().respond(status);

  await expect(store.upload('uploads/a', 'key')).rejects.toMatchObject({
    reason,
  });
});

test.each([
  ['storage', null],
  ['too_large', { sizeBytes: 11_000_000 }],
])(
  'upload rejects with reason %s before any request for file %j',
  async (reason, file) => {
    mockFiles.getFileInfo.mockResolvedValue(file);

    await expect(store.upload('uploads/a', 'key')).rejects.toMatchObject({
      reason,
    });
    expect(mockFetch).not.toHaveBeenCalled();
  },
);

test.each([
  ['network', 'network'],
  ['session_expired', 'session_expired'],
])(
  'a token failure with reason %s rejects with reason %s',
  async (tokenReason, reason) => {
    getIdToken.mockRejectedValue(new BackendError(tokenReason, 'test'));

    await expect(store.download('key')).rejects.toMatchObject({ reason });
  },
);

test('an upload that keeps progressing outlasts the idle timeout', async () => {
  const request = stubRequest();
  const upload = store.upload('uploads/a', 'key');

  for (const sentBytes of [10, 20, 30]) {
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS - 1);
    request.emitUploadProgress(sentBytes, 100);
  }
  request.respond(204);

  expect(await upload).toBe('key');
});

test('a stalled download is cancelled', async () => {
  stubRequest();
  const outcome = store.download('key').catch(error => error);

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ reason: 'network' });
});

test('download reports progress as a fraction', async () => {
  const request = stubRequest();
  const onProgress = jest.fn();
  const download = store.download('key', onProgress);

  await jest.advanceTimersByTimeAsync(0);
  request.emitProgress(25, 100);
  request.respond(200, { 'Content-Length': '100' });

  expect(await download).toBe('media/downloads/id');
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('a download shorter than its Content-Length is rejected and removed', async () => {
  stubRequest().respond(200, { 'content-length': '200' });

  await expect(store.download('key')).rejects.toMatchObject({
    reason: 'network',
  });
  expect(mockFiles.removePath).toHaveBeenCalledWith('media/downloads/id');
});

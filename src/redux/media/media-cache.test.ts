import { createFakeDevice } from '../../../dev/fakes/fake-device';
import { Gate } from '../../../dev/fakes/gate';
import { waitFor } from '@testing-library/react-native';
import { DOWNLOAD_DIRECTORY } from '../../services/media/media-protocol';
import { MediaError } from '../../services/media/media-store';
import { MAX_CACHE_BYTES, savePinnedKeys, trimCache } from './cache-eviction';
import { MAX_CONCURRENT_DOWNLOADS, MediaCache } from './media-cache';
import {
  getCachedMediaPath,
  getUploadPath,
  MEDIA_CACHE_DIRECTORY,
} from './media-paths';
import { startPrefetch } from './media-prefetch';

const PDF = Buffer.from('%PDF-1.7 content %%EOF');

function setUpCache() {
  const device = createFakeDevice();
  const gate = new Gate();
  const server = { content: PDF, error: null, requestedKeys: [] };
  const session = { isActive: true };
  async function download(key, onProgress) {
    const path = `downloads/${server.requestedKeys.push(key)}`;
    await gate.waitUntilOpen();
    if (server.error) {
      throw server.error;
    }
    onProgress(0.5);
    await device.files.writeFile(path, server.content);
    return path;
  }
  const cache = new MediaCache({
    services: { ...device, media: { download } },
    isSessionActive: () => session.isActive,
  });
  const waitForRequests = count =>
    waitFor(() => expect(server.requestedKeys).toHaveLength(count));
  return {
    cache,
    device,
    files: device.files,
    gate,
    server,
    session,
    waitForRequests,
  };
}

/** Occupies every download slot until `gate` opens. */
async function saturateDownloads({ cache, gate, waitForRequests }) {
  gate.close();
  for (let index = 0; index < MAX_CONCURRENT_DOWNLOADS; index += 1) {
    void cache.loadFile(`running-${index}`, {});
  }
  await waitForRequests(MAX_CONCURRENT_DOWNLOADS);
}

const flushPromises = () => new Promise(setImmediate);

test('unfinished downloads are inside the directory that sign-out removes', () => {
  expect(DOWNLOAD_DIRECTORY.split('/')[0]).toBe(MEDIA_CACHE_DIRECTORY);
});

describe('loadFile', () => {
  test('a downloaded file opens offline', async () => {
    const { cache, files, server } = setUpCache();
    await cache.loadFile('sheet', {});
    server.error = new MediaError('network', 'test');

    expect(await cache.loadFile('sheet', {})).toEqual({
      status: 'ready',
      uri: files.getUri(getCachedMediaPath('sheet')),
    });
  });

  test('a photo that waits for upload is not downloaded', async () => {
    const { cache, files } = setUpCache();
    await files.writeFile(getUploadPath('photo'), PDF);

    expect(await cache.loadFile('photo', {})).toEqual({
      status: 'ready',
      uri: files.getUri(getUploadPath('photo')),
    });
  });

  test('concurrent requests share one download and its progress', async () => {
    const { cache, server } = setUpCache();
    const listeners = [jest.fn(), jest.fn()];

    await Promise.all(
      listeners.map(onProgress => cache.loadFile('sheet', { onProgress })),
    );

    expect(server.requestedKeys).toEqual(['sheet']);
    listeners.forEach(listener => expect(listener).toHaveBeenCalledWith(0.5));
  });

  test.each([
    ['truncated', '%PDF-1.7 cont'],
    ['HTML', '<html>Sign in to the Wi-Fi</html>'],
    ['empty', ''],
  ])('%s content fails and leaves no file', async (_description, content) => {
    const { cache, files, server } = setUpCache();
    server.content = Buffer.from(content);

    expect(await cache.loadFile('sheet', {})).toEqual({ status: 'failed' });
    expect(files.getAllPaths()).toEqual([]);
  });

  test.each([
    ['network', 'offline'],
    ['not_found', 'missing'],
    ['forbidden', 'failed'],
    ['storage', 'failed'],
  ])('reason %s gives status %s', async (reason, status) => {
    const { cache, server } = setUpCache();
    server.error = new MediaError(reason, 'test');

    expect(await cache.loadFile('sheet', {})).toEqual({ status });
  });

  test('a download that finishes after sign-out leaves no file', async () => {
    const { cache, files, gate, session, waitForRequests } = setUpCache();
    gate.close();
    const result = cache.loadFile('payslip', {});
    await waitForRequests(1);

    session.isActive = false;
    gate.open();

    expect(await result).toEqual({ status: 'cancelled' });
    expect(files.getAllPaths()).toEqual([]);
  });

  test('the newest waiting download starts first', async () => {
    const context = setUpCache();
    const { cache, gate, server } = context;
    await saturateDownloads(context);
    const results = ['older', 'newer'].map(key => cache.loadFile(key, {}));
    await flushPromises();

    gate.open();
    await Promise.all(results);

    expect(server.requestedKeys.slice(-2)).toEqual(['newer', 'older']);
  });

  test('a waiting download is dropped when its request is aborted', async () => {
    const context = setUpCache();
    const { cache, gate, server } = context;
    await saturateDownloads(context);
    const controller = new AbortController();
    const result = cache.loadFile('thumbnail', { signal: controller.signal });
    await flushPromises();

    controller.abort();
    gate.open();

    expect(await result).toEqual({ status: 'cancelled' });
    expect(server.requestedKeys).not.toContain('thumbnail');
  });
});

describe('startPrefetch', () => {
  test('an opened file does not wait for the prefetch', async () => {
    const { cache, device, gate, server, waitForRequests } = setUpCache();
    gate.close();
    startPrefetch(cache, device, ['a', 'b', 'c', 'd']);
    await waitForRequests(1);

    void cache.loadFile('opened', {});
    await waitForRequests(2);

    expect(server.requestedKeys).toEqual(['a', 'opened']);
  });

  test('a failed prefetch resumes on reconnect', async () => {
    const { cache, device, files, server, waitForRequests } = setUpCache();
    server.error = new MediaError('network', 'test');
    startPrefetch(cache, device, ['a', 'b']);
    await waitForRequests(2);

    server.error = null;
    device.connectivity.setOnline(false);
    device.connectivity.setOnline(true);

    await waitFor(() =>
      expect(files.getAllPaths()).toEqual(['a', 'b'].map(getCachedMediaPath)),
    );
  });
});

describe('trimCache', () => {
  /** Lists `keys`, oldest first, each at half of the limit. Returns the removed keys. */
  async function trimLargeFiles(
    keys,
    { pinnedKeys = [], usedAtByPath = new Map() } = {},
  ) {
    const { storage } = createFakeDevice();
    const removePath = jest.fn();
    const listFiles = async () =>
      keys.map((key, index) => ({
        path: getCachedMediaPath(key),
        sizeBytes: MAX_CACHE_BYTES / 2,
        modifiedAt: index,
      }));
    savePinnedKeys(storage, pinnedKeys);
    await trimCache(
      { files: { listFiles, removePath }, storage },
      usedAtByPath,
    );
    return keys.filter(key =>
      removePath.mock.calls.flat().includes(getCachedMediaPath(key)),
    );
  }

  test('the oldest files are removed until the rest fits the limit', async () => {
    expect(await trimLargeFiles(['a', 'b', 'c', 'd'])).toEqual(['a', 'b']);
  });

  test('a recently opened file stays', async () => {
    const usedAtByPath = new Map([[getCachedMediaPath('a'), 100]]);

    expect(await trimLargeFiles(['a', 'b', 'c'], { usedAtByPath })).toEqual([
      'b',
    ]);
  });

  test('a pinned file stays', async () => {
    expect(
      await trimLargeFiles(['a', 'b', 'c', 'd'], { pinnedKeys: ['a'] }),
    ).toEqual(['b']);
  });
});

import { unlink } from '@dr.pogodin/react-native-fs';
import Marker from 'react-native-image-marker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createPhoneCamera } from './phone-camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-image-marker', () => ({
  __esModule: true,
  default: { markText: jest.fn() },
  ImageFormat: { jpg: 'jpg' },
  Position: { bottomRight: 'bottomRight' },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios' }, ANDROID: { CAMERA: 'android' } },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
  request: jest.fn(),
}));

const camera = createPhoneCamera();
const asset = {
  uri: 'file:///tmp/a.jpg',
  type: 'image/jpeg',
  width: 1600,
  height: 1200,
  fileSize: 400_000,
};

beforeEach(() => jest.resetAllMocks());

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'permission %s gives status %s without opening the camera',
  async (permission, status) => {
    jest.mocked(request).mockResolvedValue(permission);

    expect(await camera.pickPhoto('camera')).toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('a granted permission gives the captured photo', async () => {
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });

  expect(await camera.pickPhoto('camera')).toEqual({
    status: 'picked',
    temporaryUri: asset.uri,
  });
});

test.each([
  ['a dismissed picker', 'cancelled', { didCancel: true }],
  ['a permission error', 'denied', { errorCode: 'permission' }],
  ['an unknown error', 'unavailable', { errorCode: 'others' }],
  [
    'an unsupported file',
    'not_an_image',
    { errorCode: 'others', errorMessage: 'Unsupported file type' },
  ],
  [
    'an undecodable file',
    'not_an_image',
    { assets: [{ ...asset, width: -1, height: -1 }] },
  ],
  ['a GIF', 'not_an_image', { assets: [{ ...asset, type: 'image/gif' }] }],
  ['a failed resize', 'too_large', { assets: [{ ...asset, width: 4000 }] }],
  [
    'an 11 MB file',
    'too_large',
    { assets: [{ ...asset, fileSize: 11_000_000 }] },
  ],
])('%s gives status %s', async (_description, status, response) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect(await camera.pickPhoto('gallery')).toEqual({ status });
});

test('stampPhoto replaces the original with the stamped file', async () => {
  jest.mocked(Marker.markText).mockResolvedValue({ uri: '/cache/b.jpg' });

  expect(await camera.stampPhoto(asset.uri, '13.01.2027 06:02')).toBe(
    'file:///cache/b.jpg',
  );
  expect(unlink).toHaveBeenCalledWith(asset.uri);
});

test('stampPhoto rejects when the stamp cannot be drawn', async () => {
  jest.mocked(Marker.markText).mockRejectedValue(new Error('ENOSPC'));

  await expect(camera.stampPhoto(asset.uri, '06:02')).rejects.toThrow('ENOSPC');
});

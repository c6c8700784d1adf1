import * as fs from '@dr.pogodin/react-native-fs';
import { createPhoneFiles } from './phone-files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const files = createPhoneFiles();
const { exists, mkdir, moveFile, readDir, stat, unlink } = jest.mocked(fs);

beforeEach(() => {
  jest.resetAllMocks();
  exists.mockResolvedValue(true);
});

test('importFile moves the file into a root directory that is excluded from backups', async () => {
  await files.importFile('file:///tmp/a%20b.jpg', 'uploads/a.jpg');

  expect(mkdir).toHaveBeenCalledWith('/documents/files', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(moveFile).toHaveBeenCalledWith(
    'file:///tmp/a b.jpg',
    '/documents/files/uploads/a.jpg',
  );
});

test('importFile rejects when the disk is full', async () => {
  moveFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(
    files.importFile('file:///tmp/a.jpg', 'uploads/a.jpg'),
  ).rejects.toThrow('ENOSPC');
});

test('moveFile keeps the target when the source is missing', async () => {
  exists.mockResolvedValue(false);

  await expect(files.moveFile('uploads/a', 'cache/a')).rejects.toThrow(
    'source missing',
  );
  expect(unlink).not.toHaveBeenCalled();
});

test('removePath accepts a missing path', async () => {
  unlink.mockRejectedValue(new Error('File does not exist'));
  exists.mockResolvedValue(false);

  await expect(files.removePath('cache')).resolves.toBeUndefined();
});

test('removePath rejects when the path remains', async () => {
  unlink.mockRejectedValue(new Error('EACCES'));

  await expect(files.removePath('cache')).rejects.toThrow('EACCES');
});

test('getFileInfo returns null for a file that is moved during the lookup', async () => {
  exists.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  stat.mockRejectedValue(new Error('File does not exist'));

  expect(await files.getFileInfo('uploads/a')).toBeNull();
});

test('listFiles is empty for a missing directory', async () => {
  readDir.mockRejectedValue(new Error('Folder does not exist'));
  exists.mockResolvedValue(false);

  expect(await files.listFiles('cache')).toEqual([]);
});

test('getUri escapes percent signs in the file name', () => {
  expect(files.getUri('cache/a%2Fb.pdf')).toBe(
    'file:///documents/files/cache/a%252Fb.pdf',
  );
});

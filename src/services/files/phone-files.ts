import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileInfo, Files } from './files';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/files`;

export function getAbsolutePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

/** The flag applies to iOS and to the directory's content. On Android the manifest disables backups. */
export async function createParentDirectory(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  await mkdir(ROOT_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

/** Checks after the failure, not before the call, because a concurrent move can remove `path` in between. */
async function runUnlessMissing<Result>(
  path: string,
  operation: (absolutePath: string) => Promise<Result>,
): Promise<Result | null> {
  const absolutePath = getAbsolutePath(path);
  try {
    return await operation(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
    return null;
  }
}

async function removePath(path: string): Promise<void> {
  await runUnlessMissing(path, unlink);
}

async function moveToPath(source: string, targetPath: string): Promise<void> {
  if (!(await exists(source))) {
    throw new Error(`Cannot move ${source} to ${targetPath}: source missing`);
  }
  await createParentDirectory(targetPath);
  // iOS refuses to move onto an existing file.
  await removePath(targetPath);
  await moveFile(source, getAbsolutePath(targetPath));
}

async function getFileInfo(path: string): Promise<FileInfo | null> {
  // Most lookups miss, and Android logs a stack trace for each failed `stat`.
  if (!(await exists(getAbsolutePath(path)))) {
    return null;
  }
  const entry = await runUnlessMissing(path, stat);
  return entry?.isFile()
    ? { path, sizeBytes: entry.size, modifiedAt: entry.mtime.getTime() }
    : null;
}

async function listFiles(directory: string): Promise<FileInfo[]> {
  const entries = (await runUnlessMissing(directory, readDir)) ?? [];
  return entries
    .filter(entry => entry.isFile())
    .map(entry => ({
      path: `${directory}/${entry.name}`,
      sizeBytes: entry.size,
      modifiedAt: entry.mtime?.getTime() ?? 0,
    }));
}

export function createPhoneFiles(): Files {
  return {
    importFile: (temporaryUri, path) =>
      moveToPath(decodeURI(temporaryUri), path),
    moveFile: (sourcePath, targetPath) =>
      moveToPath(getAbsolutePath(sourcePath), targetPath),
    removePath,
    getFileInfo,
    listFiles,
    // The library's `ascii` encoding is Latin-1: it keeps the highest bit.
    readBytes: (path, offset, byteCount) =>
      read(getAbsolutePath(path), byteCount, offset, 'ascii'),
    getUri: path => `file://${encodeURI(getAbsolutePath(path))}`,
  };
}

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import type { Bucket } from '../../functions/src/media/bucket';
import { detectContentType } from '../../functions/src/media/content-type';

/** The Functions emulator runs in dev/functions; scripts and tests run in the project root. */
function findProjectDirectory(directory = process.cwd()): string {
  if (existsSync(join(directory, 'firebase.dev.json'))) {
    return directory;
  }
  if (directory === dirname(directory)) {
    throw new Error(`No firebase.dev.json in or above ${process.cwd()}.`);
  }
  return findProjectDirectory(dirname(directory));
}

function hasErrorCode(error: unknown, code: string): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === code
  );
}

/** Stores each object as the file `<directory>/<key>`. */
export function createLocalBucket(
  directory = join(findProjectDirectory(), '.dev-data', 'bucket'),
): Bucket {
  return {
    async create(key, content) {
      const path = join(directory, key);
      const temporaryPath = join(directory, `${randomUUID()}.tmp`);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(temporaryPath, content);
      try {
        // Unlike `rename`, `link` fails if the target exists.
        await link(temporaryPath, path);
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'EEXIST')) {
          return false;
        }
        throw error;
      } finally {
        await rm(temporaryPath);
      }
    },
    async get(key) {
      const path = join(directory, key);
      if (!existsSync(path)) {
        return null;
      }
      const content = await readFile(path);
      return {
        contentType: detectContentType(content) ?? 'application/octet-stream',
        sizeBytes: content.length,
        createReadStream: () => Readable.from(content),
      };
    },
    async delete(key) {
      await rm(join(directory, key), { force: true });
    },
  };
}

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import type { Bucket } from './bucket';
import { detectContentType } from './content-type';

function hasErrorCode(error: unknown, code: string): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === code
  );
}

/** Stores each object as the file `<directory>/<key>`. It serves the emulators, which have no bucket. */
export function createDirectoryBucket(directory: string): Bucket {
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

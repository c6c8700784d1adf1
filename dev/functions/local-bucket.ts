import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Bucket } from '../../functions/src/media/bucket';
import { createDirectoryBucket } from '../../functions/src/media/directory-bucket';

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

export function createLocalBucket(
  directory = join(findProjectDirectory(), '.dev-data', 'bucket'),
): Bucket {
  return createDirectoryBucket(directory);
}

import { mkdir, open } from 'node:fs/promises';
import { dirname } from 'node:path';
import { AdminError } from './operations/errors';

const OWNER_ONLY_MODE = 0o600;

/** Keeps letters and digits, so that a name cannot leave the directory or be invalid on Windows. */
export function toFileNamePart(text: string): string {
  return text.replace(/[^\p{L}\p{N}]+/gu, '-').slice(0, 40);
}

/** Returns once the content is on disk. Only the owner can read it, since it holds passwords or personal data. */
export async function writeOutputFile(
  path: string,
  content: string | Uint8Array,
  { overwrite = false } = {},
): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const file = await open(path, overwrite ? 'w' : 'wx', OWNER_ONLY_MODE).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'EEXIST'
        ? new AdminError(`${path} exists and was not overwritten.`)
        : error;
    },
  );
  try {
    await file.writeFile(content);
    await file.sync();
  } finally {
    await file.close();
  }
}

import { execFile } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { parse } from 'csv-parse/sync';

export const PROJECT_DIRECTORY = join(__dirname, '..', '..', '..');

const rootDirectory = mkdtempSync(join(tmpdir(), 'glanzzeit-admin-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Returns a new directory that holds `files`. */
export function createDirectory(files: Record<string, string | Buffer> = {}) {
  const directory = mkdtempSync(join(rootDirectory, 'test-'));
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, name)), { recursive: true });
    writeFileSync(join(directory, name), content);
  }
  return directory;
}

export function createFile(name: string, content: string | Buffer) {
  return join(createDirectory({ [name]: content }), name);
}

export function createCsvFile(...lines: string[]) {
  return createFile('table.csv', lines.join('\n'));
}

export function buildPdfFile(text: string) {
  return Buffer.from(`%PDF-1.4\n${text}\n%%EOF`);
}

export function buildPngFile(text: string) {
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    Buffer.from(`${text}IEND`),
  ]);
}

/** Returns the path of the one file in `directory` whose name matches `pattern`. */
export function findFile(directory: string, pattern: RegExp) {
  const names = readdirSync(directory).filter(name => pattern.test(name));
  expect(names).toHaveLength(1);
  return join(directory, names.join());
}

export function readExportedCsv(path: string): Record<string, string>[] {
  return parse(readFileSync(path), {
    bom: true,
    delimiter: ';',
    columns: true,
  });
}

/** Runs in another process, because Jest cannot load PDF.js. */
export async function readPdfText(path: string) {
  const script = `
    const { extractText } = await import('unpdf');
    const { readFileSync } = await import('node:fs');
    const { text } = await extractText(new Uint8Array(readFileSync(process.argv[1])));
    console.log(text.join('\\n'));`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', script, path],
    { cwd: PROJECT_DIRECTORY },
  );
  return stdout;
}

/** Returns the passwords on the slips in `directory`, in their order. */
export async function readSlipPasswords(directory: string) {
  const text = await readPdfText(findFile(directory, /^zugangsdaten-/));
  return [...text.matchAll(/^Passwort.* (\S+)$/gm)].map(match =>
    String(match[1]),
  );
}

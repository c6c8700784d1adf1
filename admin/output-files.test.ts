import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toFileNamePart, writeOutputFile } from './output-files';

const directory = mkdtempSync(join(tmpdir(), 'output-files-'));
afterAll(() => rmSync(directory, { recursive: true }));

it('does not overwrite an existing file', async () => {
  const path = join(directory, 'slips.pdf');
  await writeOutputFile(path, 'first');

  await expect(writeOutputFile(path, 'second')).rejects.toThrow(
    'was not overwritten',
  );

  expect(readFileSync(path, 'utf8')).toBe('first');
});

it('removes path characters from a name', () => {
  expect(toFileNamePart('../Ayşe\\Yılmaz')).toBe('-Ayşe-Yılmaz');
});

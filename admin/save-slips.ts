import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import type { Company } from '../src/domain/schemas/company';
import {
  getBerlinDate,
  getBerlinTimeOfDay,
} from '../src/domain/time/berlin-time';
import { toFileNamePart, writeOutputFile } from './output-files';
import { type PasswordSlip, renderPasswordSlips } from './pdf/password-slips';

export interface SlipOptions {
  outputDirectory: string;
}

/** Must complete before a password is stored: an interrupted run then leaves no password that nobody knows. */
export async function saveSlips(
  company: Company,
  slips: readonly PasswordSlip[],
  { outputDirectory }: SlipOptions,
): Promise<void> {
  const now = Date.now();
  const fileName = [
    'zugangsdaten',
    toFileNamePart(company.code),
    getBerlinDate(now),
    getBerlinTimeOfDay(now).replace(':', ''),
    randomBytes(3).toString('hex'),
  ].join('-');
  const path = join(outputDirectory, `${fileName}.pdf`);
  await writeOutputFile(path, await renderPasswordSlips(company, slips, now));
  console.log(`Password slips: ${path}`);
  console.log(
    'The passwords are shown nowhere else. Print the file, then delete it.',
  );
}

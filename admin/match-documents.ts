import { parse } from 'node:path';
import { groupItems } from '../src/domain/dispatch/group-items';
import type { Account } from './operations/accounts';
import { AdminError, formatErrorList } from './operations/errors';
import { normalizePersonnelNumber } from './operations/keys';

const NUMBER_PLACEHOLDER = '{number}';

const YEAR = '20[2-9]\\d';
const MONTH = '(?:0?[1-9]|1[0-2])';
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
/** The forms of a date in a file name, with its parts joined by spaces. */
const DATE_FORMS = [
  YEAR,
  `${YEAR} ${MONTH}`,
  `${YEAR} ${MONTH} ${DAY}`,
  `${YEAR}\\d{2}`,
  `${YEAR}\\d{4}`,
  `${MONTH} ${YEAR}`,
  `${DAY} ${MONTH} ${YEAR}`,
];
const MONTH_PATTERN = new RegExp(`^${MONTH}$`);
const DATE_PATTERN = new RegExp(`^(?:${DATE_FORMS.join('|')})$`);

/**
 * A name holds a personnel number, and at most a date before or after it. Existing numbers are not
 * consulted: `Lohn_2027-01_9999` must not go to user 1 because nobody has the number 9999.
 */
function listNumberCandidates(name: string): string[] {
  const words = name.split(/[^\p{L}\p{N}]+/u);
  const numbers = words.filter(word => /\d/.test(word));
  if (words.length === 1 || numbers.length === 0) {
    return numbers;
  }
  const digits = numbers.join(' ');
  if (DATE_PATTERN.test(digits) || MONTH_PATTERN.test(digits)) {
    return [];
  }
  if (numbers.length === 1) {
    return numbers;
  }
  return [
    ...(DATE_PATTERN.test(numbers.slice(1).join(' '))
      ? numbers.slice(0, 1)
      : []),
    ...(DATE_PATTERN.test(numbers.slice(0, -1).join(' '))
      ? numbers.slice(-1)
      : []),
  ];
}

/** `*` can match in several ways, so the name is read with the shortest and with the longest match. */
function listPatternCandidates(name: string, pattern: string): string[] {
  const source = pattern
    .replace(/\.pdf$/i, '')
    .split(NUMBER_PLACEHOLDER)
    .map(part => part.replace(/[.+?^${}()|[\]\\]/g, '\\$&'))
    .join('(?<!\\d)([^_ ]+)(?!\\d)');
  const candidates = ['.*?', '.*'].flatMap(
    wildcard =>
      new RegExp(`^${source.replaceAll('*', wildcard)}$`, 'i').exec(
        name,
      )?.[1] ?? [],
  );
  return [...new Set(candidates)];
}

/** Returns the addressee of each file name, or throws one error that lists every file without exactly one. */
export function matchFilesToAccounts(
  fileNames: readonly string[],
  accounts: readonly Account[],
  pattern?: string,
): Map<string, Account> {
  if (pattern !== undefined && pattern.split(NUMBER_PLACEHOLDER).length !== 2) {
    throw new AdminError(
      `--pattern "${pattern}" must contain ${NUMBER_PLACEHOLDER} once.`,
    );
  }
  const accountsByNumber = groupItems(accounts, ({ user }) =>
    normalizePersonnelNumber(user.personnelNumber ?? ''),
  );
  const accountsByFileName = new Map<string, Account>();
  const errors: string[] = [];
  for (const fileName of fileNames) {
    const { name } = parse(fileName.normalize('NFC'));
    const [number, ...otherNumbers] =
      pattern === undefined
        ? listNumberCandidates(name)
        : listPatternCandidates(name, pattern);
    if (number === undefined || otherNumbers.length > 0) {
      errors.push(
        `${fileName}: The name does not show exactly one personnel number. Rename the file, or give the number's position, as in --pattern "Lohn_*_{number}".`,
      );
      continue;
    }
    const matches =
      accountsByNumber.get(normalizePersonnelNumber(number)) ?? [];
    if (matches[0] && matches.length === 1) {
      accountsByFileName.set(fileName, matches[0]);
    } else {
      const usernames = matches.map(({ username }) => username).join(', ');
      errors.push(
        `${fileName}: The personnel number ${number} belongs to ${usernames || 'no user'}.`,
      );
    }
  }
  if (errors.length > 0) {
    throw new AdminError(formatErrorList(errors));
  }
  return accountsByFileName;
}

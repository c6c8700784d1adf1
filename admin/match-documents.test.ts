import { userSchema } from '../src/domain/schemas/user';
import { matchFilesToAccounts } from './match-documents';

function buildAccount(personnelNumber: string, username = personnelNumber) {
  const user = userSchema.parse({
    id: 'user',
    companyId: 'company',
    role: 'employee',
    displayName: username,
    isActive: true,
    personnelNumber,
  });
  return { username, user };
}

const ACCOUNTS = ['0001', '0012', '0042', '2027', 'MA-7'].map(number =>
  buildAccount(number),
);

function matchFile(fileName: string, pattern?: string) {
  return matchFilesToAccounts([fileName], ACCOUNTS, pattern).get(fileName)
    ?.username;
}

it.each([
  ['42.pdf', '0042'],
  ['2027.pdf', '2027'],
  ['Vertrag Yılmaz 00042.PDF', '0042'],
  ['Lohn_2027-01_0042.pdf', '0042'],
  ['0042_Lohn_01.2027.pdf', '0042'],
  ['202701_0012.pdf', '0012'],
])('matches %s to the personnel number %s', (fileName, expected) => {
  expect(matchFile(fileName)).toBe(expected);
});

it.each([
  'Lohn_2027-01_9999.pdf',
  'Lohn_2027-01.pdf',
  'Lohn_Januar_2027.pdf',
  'Lohn_01.pdf',
])('does not take the date in %s for a personnel number', fileName => {
  expect(() => matchFile(fileName)).toThrow(fileName);
});

it.each(['0042_0012.pdf', '12_2027_01.pdf'])(
  'refuses %s, which could mean two people',
  fileName => {
    expect(() => matchFile(fileName)).toThrow('exactly one personnel number');
  },
);

it.each([
  ['12_2027_01.pdf', '{number}_*_01', '0012'],
  ['Lohn_2027_01_12.pdf', 'Lohn_*_{number}', '0012'],
  ['Vertrag (MA-7).pdf', 'Vertrag ({number}).pdf', 'MA-7'],
])('matches %s by the pattern %s', (fileName, pattern, expected) => {
  expect(matchFile(fileName, pattern)).toBe(expected);
});

it('refuses a pattern that fits a name in two ways', () => {
  expect(() => matchFile('a_12_42_b.pdf', '*_{number}_*')).toThrow(
    'exactly one personnel number',
  );
});

it('refuses a personnel number that two users have', () => {
  const accounts = [buildAccount('42', 'anna'), buildAccount('042', 'ben')];
  expect(() => matchFilesToAccounts(['42.pdf'], accounts)).toThrow(
    'belongs to anna, ben',
  );
});

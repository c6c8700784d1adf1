import { z } from 'zod';
import { LANGUAGES } from '../../src/domain/schemas/language';
import type { Role } from '../../src/domain/schemas/user';
import type { UserInput } from '../operations/users';
import { weekdaysCell } from '../tables/calendar-cells';
import {
  createCell,
  createChoiceCell,
  nameCell,
  parseDecimal,
} from '../tables/cells';
import type { Columns } from '../tables/columns';
import { federalStateCell } from './company-formats';
import { USERNAME_HEADERS } from './reference-cells';

const MAX_WEEKLY_HOURS = 60;

export const USER_COLUMNS: Columns = {
  username: {
    headers: USERNAME_HEADERS,
    isRequired: true,
    examples: ['a.yilmaz', 'p.krueger'],
  },
  displayName: {
    headers: [
      'Name',
      'Name',
      'Nachname',
      'Last name',
      'Full name',
      'Display name',
    ],
    isRequired: true,
    examples: ['Ayşe Yılmaz', 'Petra Krüger'],
  },
  firstName: { headers: ['Vorname', 'First name'] },
  role: { headers: ['Rolle', 'Role'], examples: ['Mitarbeiter', 'Büro'] },
  personnelNumber: {
    headers: [
      'Personalnummer',
      'Personnel number',
      'Personalnr.',
      'Pers.-Nr.',
      'Employee number',
    ],
    examples: ['0042', '0107'],
  },
  language: { headers: ['Sprache', 'Language'], examples: ['tr', 'de'] },
  federalState: {
    headers: ['Bundesland', 'Federal state'],
    examples: ['', 'BY'],
  },
  workWeekdays: {
    headers: ['Arbeitstage', 'Work days', 'Working days'],
    examples: ['Mo, Mi, Fr', 'Mo-Fr'],
  },
  weeklyContractMinutes: {
    headers: ['Wochenstunden', 'Weekly hours'],
    examples: ['19,5', '39'],
  },
  annualVacationDays: {
    headers: ['Urlaubstage', 'Vacation days'],
    examples: ['18', '30'],
  },
};

export const roleCell = createChoiceCell<Role>([
  [
    'employee',
    ['Mitarbeiter', 'Mitarbeiterin', 'Reinigungskraft', 'employee', 'cleaner'],
  ],
  ['office', ['Büro', 'office']],
]);

const languageCell = createChoiceCell(
  LANGUAGES.map(language => [
    language,
    [
      language,
      ...['de', 'en', language].flatMap(
        locale =>
          new Intl.DisplayNames(locale, { type: 'language' }).of(language) ??
          [],
      ),
    ],
  ]),
);

const weeklyMinutesCell = createCell(
  `a number of hours from 0 to ${MAX_WEEKLY_HOURS}, such as 19,5 or 19:30`,
  text => {
    const decimalText = text
      .replace(/ ?(h|std\.?|stunden)$/i, '')
      .replace(/^(\d+):([0-5]\d)(?::00)?$/, (_, hours, minutes) =>
        String(Number(hours) + Number(minutes) / 60),
      );
    const hours = parseDecimal(decimalText, 0, MAX_WEEKLY_HOURS);
    return hours === undefined ? undefined : Math.round(hours * 60);
  },
);

const vacationDaysCell = createCell('a number of days from 0 to 366', text =>
  parseDecimal(text, 0, 366),
);

/** Excel shows a long number as `1,23E+11` and saves it so, without its last digits. */
const personnelNumberCell = nameCell.refine(
  text => !/^\d[.,]\d+E\+\d+$/i.test(text),
  'The number is in scientific notation. Format the column as text.',
);

export const userRowSchema: z.ZodType<UserInput> = z
  .object({
    username: nameCell,
    displayName: nameCell,
    firstName: nameCell.nullish(),
    role: roleCell.nullish(),
    personnelNumber: personnelNumberCell.nullish(),
    language: languageCell.nullish(),
    federalState: federalStateCell.nullish(),
    workWeekdays: weekdaysCell.nullish(),
    weeklyContractMinutes: weeklyMinutesCell.nullish(),
    annualVacationDays: vacationDaysCell.nullish(),
  })
  .transform(({ firstName, ...row }) => ({
    ...row,
    displayName: firstName
      ? `${firstName} ${row.displayName}`
      : row.displayName,
    role: row.role ?? undefined,
    language: row.language ?? undefined,
    workWeekdays: row.workWeekdays ?? undefined,
  }))
  .refine(({ displayName }) => nameCell.safeParse(displayName).success, {
    path: ['displayName'],
    error: 'First name and name together are too long.',
  });

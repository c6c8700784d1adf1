import { z } from 'zod';
import {
  clothColourSchema,
  type ClothColour,
  type FederalState,
  federalStateSchema,
  type HolidayOverride,
} from '../../src/domain/schemas/company';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../src/domain/schemas/language';
import type { MopStepInput } from '../operations/companies';
import { dateCell } from '../tables/calendar-cells';
import {
  booleanCell,
  createChoiceCell,
  createFileCell,
  nameCell,
  noteCell,
} from '../tables/cells';
import type { Column, Columns } from '../tables/columns';
import { IMAGE_HEADERS } from './reference-cells';

const FEDERAL_STATE_NAMES: Record<FederalState, string> = {
  BW: 'Baden-Württemberg',
  BY: 'Bayern',
  BE: 'Berlin',
  BB: 'Brandenburg',
  HB: 'Bremen',
  HH: 'Hamburg',
  HE: 'Hessen',
  MV: 'Mecklenburg-Vorpommern',
  NI: 'Niedersachsen',
  NW: 'Nordrhein-Westfalen',
  RP: 'Rheinland-Pfalz',
  SL: 'Saarland',
  SN: 'Sachsen',
  ST: 'Sachsen-Anhalt',
  SH: 'Schleswig-Holstein',
  TH: 'Thüringen',
};

export const federalStateCell = createChoiceCell<FederalState>([
  ...federalStateSchema.options.map(
    code => [code, [code, FEDERAL_STATE_NAMES[code]]] as const,
  ),
  ['NW', ['NRW']],
]);

export const HOLIDAY_COLUMNS: Columns = {
  date: {
    headers: ['Datum', 'Date'],
    isRequired: true,
    examples: ['08.08.2027', '15.08.2027'],
  },
  name: {
    headers: ['Name', 'Name', 'Bezeichnung'],
    examples: ['Augsburger Friedensfest', ''],
  },
  isHoliday: { headers: ['Feiertag', 'Holiday'], examples: ['ja', 'nein'] },
};

export const holidayRowSchema: z.ZodType<HolidayOverride> = z.object({
  date: dateCell,
  name: nameCell.nullable().default(null),
  isHoliday: booleanCell.nullish().transform(isHoliday => isHoliday ?? true),
});

const GERMAN_COLOUR_NAMES: Record<ClothColour, string[]> = {
  red: ['rot'],
  yellow: ['gelb'],
  blue: ['blau'],
  green: ['grün'],
  white: ['weiß'],
  grey: ['grau', 'gray'],
  black: ['schwarz'],
  orange: ['orange'],
  pink: ['rosa'],
  purple: ['lila', 'violett'],
};

export const CLOTH_COLOUR_COLUMNS: Columns = {
  colour: {
    headers: ['Farbe', 'Colour', 'Color'],
    isRequired: true,
    examples: ['rot', 'blau'],
  },
  area: {
    headers: ['Bereich', 'Area'],
    isRequired: true,
    examples: ['WC und Urinale', 'Tische und Möbel'],
  },
};

export const clothColourRowSchema = z.object({
  colour: createChoiceCell(
    clothColourSchema.options.map(colour => [
      colour,
      [...GERMAN_COLOUR_NAMES[colour], colour],
    ]),
  ),
  area: nameCell,
});

/** The fields are `image` and one language code per text. */
export const MOP_STEP_COLUMNS: Columns = {
  ...Object.fromEntries(
    LANGUAGES.map((language): [string, Column] => [
      language,
      { headers: [`Text ${language}`, `Text ${language}`] },
    ]),
  ),
  [DEFAULT_LANGUAGE]: {
    headers: ['Text', 'Text', 'Text de'],
    isRequired: true,
    examples: ['Warnschild aufstellen.', 'In Schleifen zur Tür wischen.'],
  },
  en: {
    headers: ['Text en', 'Text en'],
    examples: ['Put up the warning sign.', 'Mop in loops towards the door.'],
  },
  image: { headers: IMAGE_HEADERS, examples: ['', ''] },
};

export function createMopStepRowSchema(
  tablePath: string,
): z.ZodType<MopStepInput> {
  return z
    .object({
      image: createFileCell(tablePath, 'image').nullish(),
      [DEFAULT_LANGUAGE]: noteCell,
    })
    .catchall(noteCell.nullable())
    .transform(({ image, ...texts }) => ({
      image,
      text: Object.fromEntries(
        Object.entries(texts).flatMap(([language, text]) =>
          text ? [[language, text]] : [],
        ),
      ),
    }));
}

import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../src/domain/schemas/primitives';
import { type MediaKind, readMediaFile } from '../input-files';
import { AdminError } from '../operations/errors';
import type { MediaFile } from '../operations/media';
import { normalizeKeyword } from './columns';

const FORMULA_ERROR_PATTERN =
  /^#(NV|N\/A|BEZUG!|REF!|WERT!|VALUE!|NAME\?|DIV\/0!|ZAHL!|NUM!|#+)$/;

const filledCell = z
  .string({ error: 'A value is required.' })
  .refine(text => !FORMULA_ERROR_PATTERN.test(text), {
    error: ({ input }) => `${input} is the error value of a formula.`,
  });

/** `parse` returns `undefined` for invalid text; `expected` completes the sentence "… is not". */
export function createCell<Value>(
  expected: string,
  parse: (text: string) => Value | undefined,
): z.ZodType<Value> {
  return filledCell.transform((text, context) => {
    const value = parse(text);
    if (value === undefined) {
      context.addIssue(`"${text.slice(0, 80)}" is not ${expected}.`);
      return z.NEVER;
    }
    return value;
  });
}

function createTextCell(maxLength: number): z.ZodType<string> {
  return filledCell.max(
    maxLength,
    `The text is longer than ${maxLength} characters.`,
  );
}

export const nameCell = createTextCell(MAX_NAME_LENGTH);
export const noteCell = createTextCell(MAX_NOTE_LENGTH);

/** Each choice is a value with its accepted spellings, of which error messages show the first. */
export function createChoiceCell<Value>(
  choices: readonly (readonly [Value, readonly string[]])[],
): z.ZodType<Value> {
  const valuesByKeyword = new Map(
    choices.flatMap(([value, spellings]) =>
      spellings.map(spelling => [normalizeKeyword(spelling), value] as const),
    ),
  );
  const expected = choices.map(([, [spelling]]) => spelling).join(', ');
  return createCell(`one of: ${expected}`, text =>
    valuesByKeyword.get(normalizeKeyword(text)),
  );
}

export const booleanCell = createChoiceCell([
  [true, ['ja', 'j', 'x', 'wahr', 'yes', 'y', 'true', '1']],
  [false, ['nein', 'n', 'falsch', 'no', 'false', '0', '-']],
]);

/** An empty cell means no. */
export const flagCell = booleanCell
  .nullable()
  .transform(isSet => isSet ?? false)
  .optional();

/** Accepts a decimal comma or point. No value of these tables is large enough for a thousands separator. */
export function parseDecimal(
  text: string,
  min: number,
  max: number,
): number | undefined {
  const plainText = text.replace('−', '-').replace(',', '.');
  const value = Number(plainText);
  const isValid =
    /^[+-]?\d*\.?\d+(e[+-]?\d+)?$/i.test(plainText) &&
    value >= min &&
    value <= max;
  return isValid ? value : undefined;
}

/** Reads the file that a cell names, relative to the table's directory. */
export function createFileCell(
  tablePath: string,
  kind: MediaKind,
): z.ZodType<MediaFile> {
  const filesByPath = new Map<string, MediaFile>();
  return filledCell.transform((text, context) => {
    const path = resolve(dirname(tablePath), text.replaceAll('\\', '/'));
    try {
      const file = filesByPath.get(path) ?? readMediaFile(path, kind);
      filesByPath.set(path, file);
      return file;
    } catch (error) {
      if (!(error instanceof AdminError)) {
        throw error;
      }
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
}

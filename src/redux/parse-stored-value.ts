import type { z } from 'zod';

/** Returns `null` if `text` is absent, is no JSON or does not match `schema`. */
export function parseStoredValue<Value>(
  schema: z.ZodType<Value>,
  text: string | null,
): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

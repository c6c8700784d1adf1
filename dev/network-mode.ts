import { z } from 'zod';

/**
 * - `offline` resets every connection.
 * - `stalled` holds all bytes until the mode changes, like a cellar with one bar of signal.
 * - `drop_responses` forwards requests and discards the answers: a lost acknowledgement.
 */
export const networkModeSchema = z.enum([
  'online',
  'offline',
  'stalled',
  'drop_responses',
]);
export type NetworkMode = z.infer<typeof networkModeSchema>;

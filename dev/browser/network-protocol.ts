import { z } from 'zod';
import { networkModeSchema } from '../network-mode';

/** A POST of a `NetworkRequest` configures the device's proxy and answers with its addresses. */
export const NETWORK_PATH = '/preview-network';

export const networkRequestSchema = z.object({
  deviceId: z.string(),
  networkMode: networkModeSchema,
  latencyMs: z.number().nonnegative(),
});
export type NetworkRequest = z.infer<typeof networkRequestSchema>;

export const networkResponseSchema = z.object({
  host: z.string(),
  authPort: z.int(),
  firestorePort: z.int(),
  functionsPort: z.int(),
});

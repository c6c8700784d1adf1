import { z } from 'zod';
import { SITES } from '../demo/content/sites';
import { networkModeSchema } from '../network-mode';

/** The key in `localStorage`. The settings survive a reload, like the state of a phone. */
export const SETTINGS_KEY = 'preview-settings';

const positionSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  accuracyMeters: z.number().nullable(),
});

export const previewSettingsSchema = z.object({
  deviceId: z.string().default(() => crypto.randomUUID()),
  networkMode: networkModeSchema.default('online'),
  latencyMs: z.number().default(0),
  /** The device time minus the real time. */
  clockOffsetMs: z.number().default(0),
  /** `null` stands for no fix. */
  position: positionSchema.nullable().default({
    lat: SITES.rheinufer.lat,
    lng: SITES.rheinufer.lng,
    accuracyMeters: 12,
  }),
  isLocationGranted: z.boolean().default(true),
  isForeground: z.boolean().default(true),
  biometricType: z
    .enum(['face', 'fingerprint', 'generic'])
    .nullable()
    .default(null),
  isUserRecognized: z.boolean().default(true),
  cameraStatus: z
    .enum([
      'picked',
      'cancelled',
      'denied',
      'unavailable',
      'too_large',
      'not_an_image',
    ])
    .default('picked'),
  isDiskFull: z.boolean().default(false),
  isMediaStalled: z.boolean().default(false),
  isPushGranted: z.boolean().default(true),
  /** Read at start-up only. With `false`, pushes arrive through `receivePendingPushes`. */
  isPushPolled: z.boolean().default(true),
});
export type PreviewSettings = z.infer<typeof previewSettingsSchema>;

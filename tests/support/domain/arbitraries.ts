import fc from 'fast-check';
import { timeEntrySchema } from '../../../src/domain/schemas/time-entry';
import { getBerlinDate } from '../../../src/domain/time/berlin-time';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { buildEntry } from './factories';

export const PROPERTY_SEED = 2027;

/** Includes the start of daylight saving time and the turn from March to April. */
export const anyInstant = fc.noBias(
  fc.integer({
    min: Date.parse('2027-03-26T00:00:00Z'),
    max: Date.parse('2027-04-03T00:00:00Z'),
  }),
);

function generateDuration(minHours: number, maxHours: number) {
  return fc.noBias(
    fc.integer({ min: minHours * HOUR_MS, max: maxHours * HOUR_MS }),
  );
}

const anyBreak = fc.record({
  offsetMs: generateDuration(-1, 8),
  lengthMs: fc.option(fc.integer({ min: -MINUTE_MS, max: HOUR_MS })),
});

/** Includes reversed, overlong and unfinished entries, and breaks outside the entry. */
export const anyEntry = fc
  .record({
    id: fc.uuid(),
    clockIn: anyInstant,
    lengthMs: fc.option(generateDuration(-1, 16)),
    breaks: fc.array(anyBreak, { maxLength: 3 }),
    breakMinutes: fc.option(fc.nat(120), { freq: 2 }),
    status: fc.oneof(
      fc.constant('done' as const),
      fc.constantFrom(...timeEntrySchema.shape.status.options),
    ),
  })
  .map(({ clockIn, lengthMs, breaks, ...fields }) =>
    buildEntry('00:00', '00:00', {
      ...fields,
      date: getBerlinDate(clockIn),
      clockIn,
      clockOut: lengthMs === null ? null : clockIn + lengthMs,
      breaks: breaks.map(timedBreak => {
        const start = clockIn + timedBreak.offsetMs;
        const end =
          timedBreak.lengthMs === null ? null : start + timedBreak.lengthMs;
        return { start, end };
      }),
    }),
  );

export const anyEntries = fc.uniqueArray(anyEntry, {
  selector: ({ id }) => id,
  maxLength: 20,
  size: 'max',
});

import { execFileSync } from 'node:child_process';

const SCRIPT_PATH =
  require.resolve('../../../tests/support/domain/print-zone-results');

function calculateInTimeZone(timeZone: string) {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH],
    { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

let berlinResults: unknown;

beforeAll(() => {
  berlinResults = calculateInTimeZone('Europe/Berlin').results;
});

describe.each([
  ['America/Toronto', -5],
  ['Pacific/Auckland', 13],
])('on a device in %s', (timeZone, expectedUtcOffsetHours) => {
  let output: { utcOffsetHours: number; results: { leaveDates: string[] } };

  beforeAll(() => {
    output = calculateInTimeZone(timeZone);
  });

  test('the process has the UTC offset of that zone', () => {
    expect(output.utcOffsetHours).toBe(expectedUtcOffsetHours);
  });

  test('dates, holidays and day totals equal those in Berlin', () => {
    expect(output.results).toEqual(berlinResults);
  });

  test('leave from 8 to 10 February stays on those dates', () => {
    expect(output.results.leaveDates).toEqual([
      '2027-02-08',
      '2027-02-09',
      '2027-02-10',
    ]);
  });
});

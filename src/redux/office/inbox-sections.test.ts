import {
  buildEntry,
  buildRunningEntry,
  getInstant,
} from '../../../tests/support/domain/factories';
import type { SectionName } from '../../domain/inbox';
import type { TimeEntry } from '../../domain/schemas/time-entry';
import { MINUTE_MS } from '../../domain/time/units';
import { applyQuery } from '../../domain/query';
import { getSectionCountQuery } from './inbox-queries';
import { buildInboxSection } from './inbox-sections';

const NOW = getInstant('20:00');
const PAGE_SIZE = 2;

function buildSection(
  name: SectionName,
  documents: TimeEntry[],
  serverCount?: number,
) {
  return buildInboxSection(
    { name, documents, limit: PAGE_SIZE },
    serverCount,
    NOW,
  );
}

const fullPage = [buildEntry('08:00', '09:00'), buildEntry('10:00', '11:00')];

test.each([
  [undefined, { count: 2, hasMore: true }],
  [2, { count: 2, hasMore: false }],
  [70, { count: 70, hasMore: true }],
])('a full page with the server count %s gives %j', (serverCount, expected) => {
  expect(buildSection('pendingEntries', fullPage, serverCount)).toMatchObject(
    expected,
  );
});

test('a page that is not full ignores an earlier server count', () => {
  expect(buildSection('pendingEntries', fullPage.slice(1), 70)).toMatchObject({
    count: 1,
    hasMore: false,
  });
});

test('the listed and the counted running entries are both those of more than 14 hours', () => {
  const entries = [buildRunningEntry('05:59'), buildRunningEntry('06:00')];

  expect(buildSection('runningEntries', entries)).toMatchObject({
    records: [entries[0]],
    hasMore: false,
  });
  expect(
    applyQuery(entries, getSectionCountQuery('company', 'runningEntries', NOW)),
  ).toEqual([entries[0]]);
});

test('a flagged entry that runs too long is not listed twice', () => {
  const entry = buildRunningEntry('05:00', { reviewFlags: ['late_sync'] });

  expect(buildSection('flaggedEntries', [entry]).count).toBe(0);
});

describe('the flag no_location', () => {
  const reviewFlags: TimeEntry['reviewFlags'] = ['no_location'];

  test.each([
    ['just after Start', 0, buildRunningEntry('20:00', { reviewFlags })],
    ['a minute after Start', 1, buildRunningEntry('19:59', { reviewFlags })],
    [
      'just after End',
      0,
      buildEntry('16:00', '20:00', { reviewFlags, inLat: 50 }),
    ],
    [
      'just after End, if Start lacks it',
      1,
      buildEntry('16:00', '20:00', { reviewFlags }),
    ],
    [
      'from a phone whose time is ahead',
      1,
      buildRunningEntry('23:00', { reviewFlags, receivedAt: NOW - MINUTE_MS }),
    ],
  ])('%s counts %d', (_title, expectedCount, entry) => {
    expect(buildSection('flaggedEntries', [entry]).count).toBe(expectedCount);
  });
});

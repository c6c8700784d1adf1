import {
  buildEntry,
  buildShift,
} from '../../../tests/support/domain/factories';
import { mergeDelivered, mergeSnapshot } from './merge-documents';

const toMap = (...documents) =>
  Object.fromEntries(documents.map(document => [document.id, document]));

const entry = buildEntry('08:00', '12:00', {
  id: 'entry',
  userId: 'me',
  revision: 5,
  receivedAt: 1,
});
const ownEntriesQuery = {
  collection: 'timeEntries',
  where: [['userId', '==', 'me']],
} as const;
const shiftsQuery = {
  collection: 'shifts',
  where: [['date', '==', '2027-02-15']],
  orderBy: ['start', 'asc'],
} as const;
const [early, noon, late] = ['06:00', '12:00', '18:00'].map((start, index) =>
  buildShift(start, '20:00', { id: `shift${index}` }),
);

test('a snapshot removes a document that no longer matches on the server', () => {
  expect(mergeSnapshot(toMap(early, noon), shiftsQuery, [noon], 'me')).toEqual(
    toMap(noon),
  );
});

test('a snapshot keeps the documents of other queries', () => {
  const tomorrow = { ...early, date: '2027-02-16' };

  expect(mergeSnapshot(toMap(tomorrow), shiftsQuery, [], 'me')).toEqual(
    toMap(tomorrow),
  );
});

test('a full page removes a missing document before its end and keeps one after it', () => {
  expect(
    mergeSnapshot(
      toMap(early, noon, late),
      { ...shiftsQuery, limit: 1 },
      [noon],
      'me',
    ),
  ).toEqual(toMap(noon, late));
});

test('an unchanged snapshot returns the same object', () => {
  const cached = toMap(early);

  expect(mergeSnapshot(cached, shiftsQuery, [{ ...early }], 'me')).toBe(cached);
});

test('an own record stays when an older snapshot lacks it', () => {
  expect(mergeSnapshot(toMap(entry), ownEntriesQuery, [], 'me')).toEqual(
    toMap(entry),
  );
});

test('a snapshot with a lower revision does not undo a delivered change', () => {
  const older = { ...entry, revision: 4, status: 'running' } as const;

  expect(mergeSnapshot(toMap(entry), ownEntriesQuery, [older], 'me')).toEqual(
    toMap(entry),
  );
});

test("an office user's own record leaves the inbox", () => {
  const inboxQuery = {
    collection: 'timeEntries',
    where: [['status', '==', entry.status]],
  } as const;

  expect(mergeSnapshot(toMap(entry), inboxQuery, [], 'me')).toEqual({});
});

test('a delivered record does not replace the checked document of the same revision', () => {
  const checked = { ...entry, netMinutes: 240 };

  expect(mergeDelivered(toMap(checked), entry)).toEqual(toMap(checked));
});

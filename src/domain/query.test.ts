import { applyQuery, type Filter, getQueryKey, type ListQuery } from './query';

const DOCUMENTS = [
  { id: 'a', rank: 10, date: '2027-02-01', userId: 'ana', sentTo: ['ana'] },
  { id: 'b', rank: 9, date: '2027-02-02', userId: null, sentTo: [] },
  { id: 'c', rank: null, date: '2027-02-03', userId: 'ben', sentTo: ['ben'] },
];

function listIds(
  fields: Partial<ListQuery>,
  documents: readonly { id: string }[] = DOCUMENTS,
) {
  return applyQuery(documents, {
    collection: 'shifts',
    where: [],
    ...fields,
  }).map(({ id }) => id);
}

test.each<[Filter, string[]]>([
  [['userId', '==', 'ana'], ['a']],
  [['userId', '==', null], ['b']],
  [
    ['userId', 'in', ['ana', 'ben']],
    ['a', 'c'],
  ],
  [['sentTo', 'array-contains', 'ben'], ['c']],
  [['date', '<', '2027-02-02'], ['a']],
  [
    ['date', '<=', '2027-02-02'],
    ['a', 'b'],
  ],
  [['date', '>', '2027-02-02'], ['c']],
  [
    ['date', '>=', '2027-02-02'],
    ['b', 'c'],
  ],
  [['rank', '>', 9], ['a']],
])('the filter %j selects %j', (filter, expectedIds) => {
  expect(listIds({ where: [filter] })).toEqual(expectedIds);
});

test('a range filter never matches null', () => {
  expect(listIds({ where: [['rank', '<', 100]] })).toEqual(['a', 'b']);
});

test('a document must match all of where and one of whereAny', () => {
  expect(
    listIds({
      where: [['date', '>', '2027-02-01']],
      whereAny: [
        ['userId', '==', 'ana'],
        ['userId', '==', null],
      ],
    }),
  ).toEqual(['b']);
});

test('a document query selects by id', () => {
  expect(applyQuery(DOCUMENTS, { collection: 'shifts', id: 'b' })).toEqual([
    DOCUMENTS[1],
  ]);
});

test('threadId selects the messages of one thread', () => {
  const messages = [
    { id: 'a', threadId: 'team' },
    { id: 'b', threadId: 'office' },
  ];
  expect(listIds({ threadId: 'office' }, messages)).toEqual(['b']);
});

test('ascending order has null first, then numbers by value', () => {
  expect(listIds({ orderBy: ['rank', 'asc'] })).toEqual(['c', 'b', 'a']);
});

test('limit applies after the order', () => {
  expect(listIds({ orderBy: ['date', 'desc'], limit: 2 })).toEqual(['c', 'b']);
});

test('records without receivedAt sort last, by recordedAt', () => {
  const messages = [
    { id: 'unsent-second', receivedAt: null, recordedAt: 2 },
    { id: 'received-second', receivedAt: 20, recordedAt: 3 },
    { id: 'unsent-first', receivedAt: null, recordedAt: 1 },
    { id: 'received-first', receivedAt: 10, recordedAt: 4 },
  ];
  expect(listIds({ orderBy: ['receivedAt', 'asc'] }, messages)).toEqual([
    'received-first',
    'received-second',
    'unsent-first',
    'unsent-second',
  ]);
});

test.each([
  ['asc', ['a', 'b']],
  ['desc', ['c', 'b']],
] as const)(
  'equal values sort by id in the direction %s, so that a page holds what Firestore returns',
  (direction, expectedIds) => {
    const documents = ['b', 'a', 'c'].map(id => ({ id, date: '2027-02-01' }));
    expect(
      listIds({ orderBy: ['date', direction], limit: 2 }, documents),
    ).toEqual(expectedIds);
  },
);

test('a query without orderBy sorts by id', () => {
  expect(listIds({ limit: 2 }, [...DOCUMENTS].reverse())).toEqual(['a', 'b']);
});

test('queries that differ in their limit have different keys', () => {
  const query: ListQuery = { collection: 'shifts', where: [], limit: 1 };
  expect(getQueryKey(query)).not.toBe(getQueryKey({ ...query, limit: 2 }));
});

import { spawnSync } from 'node:child_process';
import { indexes } from '../../firestore.indexes.json';
import { listProjectQueries } from './project-queries';
import { listRequiredIndexes } from './required-indexes';

// The emulator runs any query without an index, so only these tests notice a missing one.

const queries = listProjectQueries();

test('a filter with an order on another field needs a composite index', () => {
  const query = {
    collection: 'orders',
    where: [['userId', '==', 'user']],
    orderBy: ['createdAt', 'desc'],
  } as const;

  expect(listRequiredIndexes(query)).toMatchObject([
    {
      fields: [
        { fieldPath: 'userId', order: 'ASCENDING' },
        { fieldPath: 'createdAt', order: 'DESCENDING' },
      ],
    },
  ]);
});

test.each(queries)('$builderName has its indexes', ({ query }) => {
  expect(indexes).toEqual(expect.arrayContaining(listRequiredIndexes(query)));
});

test('every index serves a query', () => {
  expect(queries.flatMap(({ query }) => listRequiredIndexes(query))).toEqual(
    expect.arrayContaining(indexes),
  );
});

test('no list query is written outside a builder file', () => {
  const { stdout } = spawnSync(
    'git',
    [
      'grep',
      '-lE',
      'where: \\[|orderBy: \\[',
      '--',
      'src',
      'functions',
      'admin',
      ':!*-queries.ts',
      ':!*.test.*',
    ],
    { encoding: 'utf8' },
  );

  expect(stdout).toBe('');
});

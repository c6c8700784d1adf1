import { readdirSync } from 'node:fs';
import path from 'node:path';
import { INBOX_SECTIONS } from '../../src/domain/inbox';
import type { ListQuery } from '../../src/domain/query';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORIES = ['src/redux', 'functions/src', 'admin'];

const employee = { companyId: 'company', userId: 'user', role: 'employee' };
const sectionNames = Object.values(INBOX_SECTIONS).flat();

// An index depends on fields and operators, not on values, so most builders can take any arguments.
const DEFAULT_ARGUMENTS = [[employee, '2027-01-13', 1]];
const ARGUMENTS_BY_BUILDER: Record<string, unknown[][]> = {
  getSectionQuery: sectionNames.map(name => ['company', name]),
  getSectionCountQuery: sectionNames.map(name => ['company', name, 0]),
  getShiftReportsQuery: [[employee], [{ ...employee, role: 'office' }]],
};

function listBuilderPaths(directory: string) {
  return readdirSync(path.join(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => fileName.endsWith('-queries.ts'))
    .map(fileName => path.join(PROJECT_ROOT, directory, fileName));
}

/** Calls every builder in every `*-queries.ts` file of the app, the functions and the employer's tool. */
export function listProjectQueries(): {
  builderName: string;
  query: ListQuery;
}[] {
  return SOURCE_DIRECTORIES.flatMap(listBuilderPaths)
    .flatMap(builderPath => Object.entries<any>(require(builderPath)))
    .filter(([, builder]) => typeof builder === 'function')
    .flatMap(([builderName, builder]) =>
      (ARGUMENTS_BY_BUILDER[builderName] ?? DEFAULT_ARGUMENTS)
        .flatMap(parameters => builder(...parameters))
        .filter(query => query.where)
        .map(query => ({ builderName, query })),
    );
}

import { buffer } from 'node:stream/consumers';
import type {
  ImportRequest,
  PreparedImport,
} from '../../../admin/imports/prepared-import';
import { countChanges } from '../../../admin/operations/changes';
import type { AdminContext } from '../../../admin/operations/context';
import type { Columns } from '../../../admin/tables/columns';
import { readTable } from '../../../admin/tables/table';
import { createDirectoryBucket } from '../../../functions/src/media/directory-bucket';
import type { Company } from '../../../src/domain/schemas/company';
import { auth, firestore } from '../../support/database';
import { createDirectory } from './files';

export const bucketDirectory = createDirectory();
export const context: AdminContext = {
  firestore,
  auth,
  bucket: createDirectoryBucket(bucketDirectory),
};

export async function readStoredFile(key: string | null | undefined) {
  const object = await context.bucket.get(key ?? 'missing');
  return object && buffer(object.createReadStream());
}

/** Returns a function that runs one kind of import in this process, which is faster than the command line. */
export function createImporter<Options extends object>(
  columns: Columns,
  prepareImport: (request: ImportRequest<Options>) => Promise<PreparedImport>,
) {
  return async (company: Company, path: string, options = {} as Options) => {
    const table = await readTable(path, columns);
    const prepared = await prepareImport({ context, company, table, options });
    await prepared.write();
    return { ...countChanges(prepared.changes), ...prepared.summaryCounts };
  };
}

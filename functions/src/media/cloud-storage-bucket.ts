import type { Storage } from 'firebase-admin/storage';
import type { Bucket } from './bucket';

const HTTP_NOT_FOUND = 404;
const HTTP_PRECONDITION_FAILED = 412;

function hasStatusCode(error: unknown, statusCode: number): boolean {
  return error instanceof Error && 'code' in error && error.code === statusCode;
}

/** Uses the default bucket of the app that `storage` belongs to. */
export function createCloudStorageBucket(storage: Storage): Bucket {
  return {
    async create(key, content, contentType) {
      try {
        await storage
          .bucket()
          .file(key)
          .save(content, {
            contentType,
            resumable: false,
            // Generation 0 matches only while no object has this key.
            preconditionOpts: { ifGenerationMatch: 0 },
          });
        return true;
      } catch (error) {
        if (hasStatusCode(error, HTTP_PRECONDITION_FAILED)) {
          return false;
        }
        throw error;
      }
    },
    async get(key) {
      const file = storage.bucket().file(key);
      try {
        const [metadata] = await file.getMetadata();
        return {
          contentType: metadata.contentType ?? 'application/octet-stream',
          sizeBytes: Number(metadata.size),
          createReadStream: () => file.createReadStream(),
        };
      } catch (error) {
        if (hasStatusCode(error, HTTP_NOT_FOUND)) {
          return null;
        }
        throw error;
      }
    },
    async delete(key) {
      await storage.bucket().file(key).delete({ ignoreNotFound: true });
    },
  };
}

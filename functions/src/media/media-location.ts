import { mediaKeySchema } from '../../../src/domain/schemas/primitives';

/** What a key says about its object. */
export type MediaLocation = { companyId: string } & (
  | { area: 'public' }
  | { area: 'documents' | 'photos'; userId: string }
  | { area: 'thread'; threadId: string; userId: string }
);

/** Excludes empty segments, `.` and `..`. firestore.rules has the same pattern for file names. */
const SEGMENT_PATTERN = /^[\w-]+(\.[\w-]+)*$/;
const MAX_SEGMENT_LENGTH = 200;

function isValidSegment(segment: string): boolean {
  return segment.length <= MAX_SEGMENT_LENGTH && SEGMENT_PATTERN.test(segment);
}

/** The inverse of the builders in src/domain/media-keys.ts. Returns `null` for any other key. */
export function parseMediaKey(key: string): MediaLocation | null {
  const segments = key.split('/');
  if (
    !mediaKeySchema.safeParse(key).success ||
    !segments.every(isValidSegment)
  ) {
    return null;
  }
  const [root, companyId, directory, ...path] = segments;
  if (root !== 'companies' || companyId === undefined) {
    return null;
  }
  if (directory === 'public' && path.length > 0) {
    return { companyId, area: 'public' };
  }
  const [parentId, child] = path;
  if (path.length !== 3 || parentId === undefined || child === undefined) {
    return null;
  }
  if (directory === 'threads') {
    return { companyId, area: 'thread', threadId: parentId, userId: child };
  }
  if (directory === 'users' && (child === 'documents' || child === 'photos')) {
    return { companyId, area: child, userId: parentId };
  }
  return null;
}

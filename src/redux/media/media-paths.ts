/** Removed at sign-out. */
export const MEDIA_CACHE_DIRECTORY = 'media';
/** Holds photos until they are uploaded, also across a sign-out. */
export const UPLOAD_DIRECTORY = 'uploads';

function toFileName(key: string): string {
  return key.replaceAll('/', '~');
}

export function getCachedMediaPath(key: string): string {
  return `${MEDIA_CACHE_DIRECTORY}/${toFileName(key)}`;
}

export function getUploadPath(key: string): string {
  return `${UPLOAD_DIRECTORY}/${toFileName(key)}`;
}

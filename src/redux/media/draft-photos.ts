import {
  getBerlinDate,
  getBerlinTimeOfDay,
} from '../../domain/time/berlin-time';
import type { PhotoResult, PhotoSource } from '../../services/camera/camera';
import type { Services } from '../../services/services';
import { listQueuedMediaKeys } from '../queue/queue-storage';
import { getUploadPath, UPLOAD_DIRECTORY } from './media-paths';
import { readMediaFormat } from './read-media-format';

type DraftServices = Pick<
  Services,
  'camera' | 'clock' | 'files' | 'logger' | 'storage'
>;

export interface DraftPhoto {
  key: string;
  takenAt: number;
}

export interface CaptureOptions {
  source: PhotoSource;
  key: string;
  isStamped: boolean;
}

export type CaptureResult =
  | { status: 'captured'; photo: DraftPhoto }
  | { status: Exclude<PhotoResult['status'], 'picked'> | 'storage_full' };

/** The paths of photos in open forms. Not stored: after a restart no form is open. */
const draftPaths = new Set<string>();

/** The stamp is evidence for a German customer, so it does not follow the user's language. */
function formatStamp(instant: number): string {
  const date = getBerlinDate(instant).split('-').reverse().join('.');
  return `${date} ${getBerlinTimeOfDay(instant)}`;
}

async function importPhoto(
  { camera, clock, files }: DraftServices,
  temporaryUri: string,
  { source, key, isStamped }: CaptureOptions,
): Promise<CaptureResult> {
  const takenAt = clock.getNow();
  const path = getUploadPath(key);
  // A gallery photo was taken at an unknown time, so a stamp would be false evidence.
  const photoUri =
    isStamped && source === 'camera'
      ? await camera.stampPhoto(temporaryUri, formatStamp(takenAt))
      : temporaryUri;
  await files.importFile(photoUri, path);
  const file = await files.getFileInfo(path);
  const format = file && (await readMediaFormat(files, file));
  return format === 'jpeg' || format === 'png'
    ? { status: 'captured', photo: { key, takenAt } }
    : { status: 'not_an_image' };
}

/** Stores a new photo at the upload path of `options.key`, until `releaseDraftPhotos` is called. Never rejects. */
export async function captureDraftPhoto(
  services: DraftServices,
  options: CaptureOptions,
): Promise<CaptureResult> {
  const { camera, logger } = services;
  draftPaths.add(getUploadPath(options.key));
  let result: CaptureResult;
  try {
    const picked = await camera.pickPhoto(options.source);
    result =
      picked.status === 'picked'
        ? await importPhoto(services, picked.temporaryUri, options)
        : picked;
  } catch (error) {
    // The camera reports its own failures as a status, so a rejection is a failed write.
    logger.logError(`Cannot store the photo for key ${options.key}`, error);
    result = { status: 'storage_full' };
  }
  if (result.status !== 'captured') {
    await releaseDraftPhotos(services, [options.key]);
  }
  return result;
}

async function removeUnusedFiles(
  { files, storage }: DraftServices,
  paths: readonly string[],
): Promise<void> {
  // No await separates the two checks, so that a photo that passes from a form to the queue is seen in one.
  const queuedPaths = new Set(listQueuedMediaKeys(storage).map(getUploadPath));
  const unusedPaths = paths.filter(
    path => !queuedPaths.has(path) && !draftPaths.has(path),
  );
  await Promise.all(unusedPaths.map(path => files.removePath(path)));
}

/** Ends a form's use of `keys`, and removes the files of those that were not queued. Never rejects. */
export async function releaseDraftPhotos(
  services: DraftServices,
  keys: readonly string[],
): Promise<void> {
  const paths = keys.map(getUploadPath);
  paths.forEach(path => draftPaths.delete(path));
  try {
    await removeUnusedFiles(services, paths);
  } catch (error) {
    services.logger.logError('Cannot remove draft photos', error);
  }
}

/** Removes the drafts of a killed app: upload files that are in no open form and in no user's queue. Never rejects. */
export async function removeOrphanedPhotos(
  services: DraftServices,
): Promise<void> {
  try {
    const uploadFiles = await services.files.listFiles(UPLOAD_DIRECTORY);
    await removeUnusedFiles(
      services,
      uploadFiles.map(file => file.path),
    );
  } catch (error) {
    services.logger.logError('Cannot remove orphaned photos', error);
  }
}

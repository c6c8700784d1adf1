import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  captureDraftPhoto,
  releaseDraftPhotos,
  removeOrphanedPhotos,
  type CaptureResult,
  type DraftPhoto,
} from '../redux/media/draft-photos';
import type { PhotoSource } from '../services/camera/camera';
import { useServices } from './useServices';

export interface PhotoDraftOptions {
  sources: readonly [PhotoSource, ...PhotoSource[]];
  maxCount: number;
  /** Draws the capture date and time into each photo from the camera. */
  isStamped: boolean;
  /** Returns the media key for a unique `fileName`. */
  createKey(fileName: string): string;
  opensCameraOnMount?: boolean;
}

export interface PhotoProblem {
  reason: Exclude<CaptureResult['status'], 'captured' | 'cancelled'>;
  source: PhotoSource;
}

export interface PhotoDraft {
  photos: readonly DraftPhoto[];
  /** The keys of `photos`, for `saveRecords`. */
  photoKeys: string[];
  sources: readonly PhotoSource[];
  isStamped: boolean;
  isFull: boolean;
  /** A photo is being taken or stored. A form must not be saved meanwhile. */
  isBusy: boolean;
  isChoosingSource: boolean;
  problem: PhotoProblem | null;
  /** Opens the only source, or the choice between several. */
  requestPhoto(): void;
  addPhoto(source: PhotoSource): Promise<void>;
  removePhoto(key: string): void;
  /** Empties a form that stays open. Call it after `saveRecords`, not before: only queued files are kept. */
  clearPhotos(): void;
  closeSheet(): void;
}

/** The photos of a form. On unmount, the files of those that were not queued are removed. */
export function usePhotoDraft({
  sources,
  maxCount,
  isStamped,
  createKey,
  opensCameraOnMount = false,
}: PhotoDraftOptions): PhotoDraft {
  const services = useServices();
  const [photos, setPhotos] = useState<readonly DraftPhoto[]>([]);
  const [isBusy, setIsBusy] = useState(false);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const capturedKeys = useRef(new Set<string>());
  const isMounted = useRef(false);
  // Unlike `isBusy`, it also stops a second tap before the next render.
  const isCapturing = useRef(false);
  const photoKeys = photos.map(photo => photo.key);
  const isFull = photos.length >= maxCount;

  async function addPhoto(source: PhotoSource): Promise<void> {
    if (isCapturing.current || isFull) {
      return;
    }
    const key = createKey(`${createUuid()}.jpg`);
    isCapturing.current = true;
    setIsBusy(true);
    const result = await captureDraftPhoto(services, {
      source,
      key,
      isStamped,
    });
    isCapturing.current = false;
    if (!isMounted.current) {
      await releaseDraftPhotos(services, [key]);
      return;
    }
    setIsBusy(false);
    if (result.status === 'captured') {
      capturedKeys.current.add(key);
      setPhotos(current => [...current, result.photo]);
    } else if (result.status !== 'cancelled') {
      setProblem({ reason: result.status, source });
    }
  }

  function requestPhoto(): void {
    if (sources.length > 1) {
      setIsChoosingSource(true);
    } else {
      void addPhoto(sources[0]);
    }
  }

  function removePhotos(keys: readonly string[]): void {
    setPhotos(current => current.filter(photo => !keys.includes(photo.key)));
    void releaseDraftPhotos(services, keys);
  }

  function closeSheet(): void {
    setIsChoosingSource(false);
    setProblem(null);
  }

  const handleMount = useEffectEvent(() => {
    void removeOrphanedPhotos(services);
    if (opensCameraOnMount) {
      void addPhoto('camera');
    }
  });

  useEffect(() => {
    const keys = capturedKeys.current;
    isMounted.current = true;
    handleMount();
    return () => {
      isMounted.current = false;
      void releaseDraftPhotos(services, [...keys]);
    };
  }, [services]);

  return {
    photos,
    photoKeys,
    sources,
    isStamped,
    isFull,
    isBusy,
    isChoosingSource,
    problem,
    requestPhoto,
    addPhoto,
    removePhoto: key => removePhotos([key]),
    clearPhotos: () => removePhotos(photoKeys),
    closeSheet,
  };
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoResult =
  /** `temporaryUri` is a JPEG or PNG of at most 1,600 px on the long side, without GPS data. */
  | { status: 'picked'; temporaryUri: string }
  | {
      status:
        'cancelled' | 'denied' | 'unavailable' | 'too_large' | 'not_an_image';
    };

export interface Camera {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Draws `text` into the image and returns the temporary URI of the resulting JPEG. */
  stampPhoto(temporaryUri: string, text: string): Promise<string>;
}

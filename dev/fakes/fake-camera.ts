import { v4 as createUuid } from 'uuid';
import type {
  Camera,
  PhotoResult,
  PhotoSource,
} from '../../src/services/camera/camera';
import type { Bytes, FakeFiles } from './fake-files';
import { addJpegComment, createSampleJpeg } from './sample-photo';

/** Both methods return a JPEG. */
export interface PhotoRenderer {
  renderPhoto(photoIndex: number): Promise<Bytes>;
  renderStamp(photo: Bytes, text: string): Promise<Bytes>;
}

/** Node has no canvas, so the stamp goes into a comment of the file. */
const commentRenderer: PhotoRenderer = {
  renderPhoto: async photoIndex =>
    addJpegComment(createSampleJpeg(), `Photo ${photoIndex}`),
  renderStamp: async (photo, text) => addJpegComment(photo, text),
};

export class FakeCamera implements Camera {
  /** The outcome of every following `pickPhoto`. */
  status: PhotoResult['status'] = 'picked';
  readonly requestedSources: PhotoSource[] = [];
  readonly stampedTexts: string[] = [];
  private readonly files: FakeFiles;
  private readonly renderer: PhotoRenderer;

  constructor(files: FakeFiles, renderer = commentRenderer) {
    this.files = files;
    this.renderer = renderer;
  }

  async pickPhoto(source: PhotoSource): Promise<PhotoResult> {
    const photoIndex = this.requestedSources.push(source) - 1;
    if (this.status !== 'picked') {
      return { status: this.status };
    }
    const photo = await this.renderer.renderPhoto(photoIndex);
    return { status: 'picked', temporaryUri: await this.storePhoto(photo) };
  }

  async stampPhoto(temporaryUri: string, text: string): Promise<string> {
    const path = this.files.getPathOfUri(temporaryUri);
    const photo = await this.files.readFile(path);
    this.stampedTexts.push(text);
    return this.storePhoto(await this.renderer.renderStamp(photo, text));
  }

  private async storePhoto(photo: Bytes): Promise<string> {
    const path = `system-cache/${createUuid()}.jpg`;
    await this.files.writeFile(path, photo);
    return this.files.getUri(path);
  }
}

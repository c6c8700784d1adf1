import type { FileInfo, Files } from '../../src/services/files/files';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface StoredFile {
  content: Bytes;
  modifiedAt: number;
}

export interface FakeFilesOptions {
  getNow?: () => number;
  initialFiles?: Iterable<[string, StoredFile]>;
  createUri?: (path: string, content: Bytes) => string;
  /** Persists a change. `file` is `null` for a removal. */
  persistFile?: (path: string, file: StoredFile | null) => Promise<void>;
}

function getFileUri(path: string): string {
  return `file:///fake/${path}`;
}

/** An in-memory file system, in which a directory is only a path prefix. */
export class FakeFiles implements Files {
  isDiskFull = false;
  private readonly files = new Map<string, StoredFile & { uri: string }>();
  private readonly options: Required<FakeFilesOptions>;

  constructor(options: FakeFilesOptions = {}) {
    this.options = {
      getNow: Date.now,
      initialFiles: [],
      createUri: getFileUri,
      persistFile: async () => {},
      ...options,
    };
    for (const [path, file] of this.options.initialFiles) {
      this.setFile(path, file);
    }
  }

  async importFile(temporaryUri: string, path: string): Promise<void> {
    await this.moveFile(this.getPathOfUri(temporaryUri), path);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeFile(targetPath, await this.readFile(sourcePath));
    if (sourcePath !== targetPath) {
      await this.removePath(sourcePath);
    }
  }

  async removePath(path: string): Promise<void> {
    const removedPaths = this.getAllPaths().filter(
      candidate => candidate === path || candidate.startsWith(`${path}/`),
    );
    removedPaths.forEach(removedPath => this.files.delete(removedPath));
    await Promise.all(
      removedPaths.map(removedPath =>
        this.options.persistFile(removedPath, null),
      ),
    );
  }

  async getFileInfo(path: string): Promise<FileInfo | null> {
    const file = this.files.get(path);
    return file
      ? { path, sizeBytes: file.content.length, modifiedAt: file.modifiedAt }
      : null;
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    const prefix = `${directory}/`;
    const paths = this.getAllPaths().filter(
      path => path.startsWith(prefix) && !path.includes('/', prefix.length),
    );
    const infos = await Promise.all(paths.map(path => this.getFileInfo(path)));
    return infos.filter(info => info !== null);
  }

  async readBytes(
    path: string,
    offset: number,
    byteCount: number,
  ): Promise<string> {
    const content = await this.readFile(path);
    return Array.from(content.subarray(offset, offset + byteCount), byte =>
      String.fromCharCode(byte),
    ).join('');
  }

  getUri(path: string): string {
    return this.files.get(path)?.uri ?? getFileUri(path);
  }

  getAllPaths(): string[] {
    return [...this.files.keys()];
  }

  getPathOfUri(uri: string): string {
    const path = this.getAllPaths().find(
      candidate => this.getUri(candidate) === uri,
    );
    if (path === undefined) {
      throw new Error(`No file exists at URI ${uri}`);
    }
    return path;
  }

  async readFile(path: string): Promise<Bytes> {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`No file exists at path ${path}`);
    }
    return file.content;
  }

  async writeFile(path: string, content: Bytes): Promise<void> {
    if (this.isDiskFull) {
      throw new Error(`Cannot write path ${path}: no space left on device`);
    }
    const file = { content, modifiedAt: this.options.getNow() };
    this.setFile(path, file);
    await this.options.persistFile(path, file);
  }

  private setFile(path: string, file: StoredFile): void {
    const uri = this.options.createUri(path, file.content);
    this.files.set(path, { ...file, uri });
  }
}

export interface FileInfo {
  path: string;
  sizeBytes: number;
  modifiedAt: number;
}

/**
 * The app's private files, excluded from backups. Every `path` is relative to their root directory,
 * because iOS moves that directory on each update. A full disk rejects.
 */
export interface Files {
  /** Moves a temporary file from the camera to `path`, creating its directory. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  /** Creates the target's directory and replaces an existing target. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is no error. */
  removePath(path: string): Promise<void>;
  /** Returns `null` if there is no file at `path`. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Lists the files directly in `directory`; empty if it does not exist. */
  listFiles(directory: string): Promise<FileInfo[]>;
  /** Returns `byteCount` bytes from `offset`, one character per byte. */
  readBytes(path: string, offset: number, byteCount: number): Promise<string>;
  /** Returns a URI that `Image` and `PdfView` can show. */
  getUri(path: string): string;
}

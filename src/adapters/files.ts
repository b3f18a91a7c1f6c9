export type HashAlgorithm = 'md5' | 'sha256';

/**
 * Paths are absolute and have no URI scheme. A method that creates a file rejects when the
 * target exists or its parent directory does not.
 */
export interface FileSystem {
  /** Persistent and excluded from system backup. Its value can change between launches. */
  readonly dataDirectory: string;
  /** The system may empty it. Only files below it can be shared. */
  readonly cacheDirectory: string;
  /** Creates missing parents too, and succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the entry names, or an empty array when the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns the size in bytes, or null when the file is missing. */
  getFileSize(path: string): Promise<number | null>;
  /** Invalid UTF-8 gives replacement characters, or on iOS the empty string. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Reads the whole file, or at most maxBytes from startOffset, which defaults to 0. */
  readBase64(
    path: string,
    maxBytes?: number,
    startOffset?: number,
  ): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Adds to the end of an existing file, so that a large one is never whole in memory. */
  appendToFile(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Like copyFile for a source that never changes, but takes no space where the system can share its bytes. */
  linkFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree, and succeeds when path is missing. */
  removePath(path: string): Promise<void>;
  /** Returns the lower-case hexadecimal digest without loading the file into JavaScript. */
  hashFile(path: string, algorithm: HashAlgorithm): Promise<string>;
  /** Returns the bytes that this app can still write. */
  getFreeBytes(): Promise<number>;
}

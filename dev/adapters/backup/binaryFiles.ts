/** The byte-level file access that the zip and HTTP stand-ins need, in the browser and in Node. */
export interface BinaryFiles {
  readBytes(
    path: string,
    startOffset: number,
    endOffset: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** Creates path when it is missing. */
  appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Rejects when path exists. */
  createWritable(path: string): Promise<WritableStream>;
  /** Returns the paths of all files below directory, relative to it. */
  listFilesRecursively(directory: string): Promise<string[]>;
}

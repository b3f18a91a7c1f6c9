import type { KeyValueStore } from './platform';

export interface ZipEntry {
  path: string;
  /** The size after extraction. */
  sizeBytes: number;
}

/** A method that rejects can leave partial output, which the caller removes. */
export interface Zip {
  /** Stores the contents of sourceDirectory in the new file archivePath, by default uncompressed. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    options?: {
      isCompressed?: boolean;
      signal?: AbortSignal;
      onProgress?(writtenBytes: number): void;
    },
  ): Promise<void>;
  /** Returns the file entries, with their names unchecked. Directory entries are left out. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /**
   * Extracts entryPaths into the existing outputDirectory, and overwrites earlier files. The
   * path of a directory selects all entries below it. At least one entry must match.
   */
  extractEntries(
    archivePath: string,
    entryPaths: readonly string[],
    outputDirectory: string,
    options?: { signal?: AbortSignal; onProgress?(fraction: number): void },
  ): Promise<void>;
}

export interface FileRange {
  path: string;
  startOffset: number;
  /** Exclusive. */
  endOffset: number;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers?: Record<string, string>;
  body?: string | FileRange;
  /** A complete 2xx body is appended to this file instead of being returned. */
  appendPath?: string;
  signal?: AbortSignal;
  /** Reports the bytes of a FileRange sent, or of an appended body received, so far. */
  onProgress?(transferredBytes: number): void;
}

export interface HttpResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface Http {
  /** Resolves for every status. Rejects on a broken connection or an abort. Has no timeout. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

export interface OAuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface OAuthClient {
  /** Opens the sign-in page. Returns null when the user leaves it or withholds the Drive scope. */
  requestTokens(): Promise<OAuthTokens | null>;
  /** Returns null when refreshToken has expired or was revoked. */
  refreshTokens(refreshToken: string): Promise<OAuthTokens | null>;
}

export interface DriveEndpoint {
  /** The URL below which `/drive/v3` and `/upload/drive/v3` are served. */
  apiUrl: string;
  oauth: OAuthClient;
  /** A request fails after this long without a transferred byte. */
  stallTimeoutMs: number;
  /** The delay before the first retry. Each further retry doubles it. */
  retryDelayMs: number;
  /** A multiple of 262,144. */
  chunkSizeBytes: number;
}

export interface BackupAdapters {
  zip: Zip;
  http: Http;
  /** Encrypted storage. An unreadable item is reported as missing. */
  secrets: KeyValueStore;
  /** Returns null when the build has no OAuth client. */
  getDriveEndpoint(): DriveEndpoint | null;
}

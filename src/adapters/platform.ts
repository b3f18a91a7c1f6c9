import type { TFunction } from 'i18next';
import type { ComponentType, ReactNode } from 'react';
import type { FileSystem } from './files';
import type { FontFileName } from './fonts';
import type { SqlDriver } from './sql';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ConnectionState {
  isOffline: boolean;
  /** Android found no internet behind the network. It can be wrong, so it must refuse no request. */
  isUnreachable?: boolean;
  /** True on mobile data. */
  isMetered: boolean;
}

export interface Connectivity {
  getState(): Promise<ConnectionState>;
  subscribe(listener: (state: ConnectionState) => void): Unsubscribe;
}

/**
 * `path` is a temporary copy, with a generated name and no extension, that the caller removes.
 * It is null when copying failed.
 */
export interface PickedFile {
  fileName: string;
  path: string | null;
}

/** `path` is below the cache directory; its last segment is the name that the recipient sees. */
export interface OutputFile {
  path: string;
  mimeType: string;
}

export interface CopyOptions {
  outputDirectory: string;
  /** Called before a file is copied, if its size is known by then. A rejection ends the pick. */
  beforeCopy?(sizeBytes: number): Promise<void>;
}

export interface PickOptions extends CopyOptions {
  kind: 'any' | 'image';
  /** Some system pickers know only one file or many. */
  maxCount: number;
}

export interface Documents {
  /** Copies the chosen files into the existing outputDirectory. Returns [] on cancel. */
  pickFiles(options: PickOptions): Promise<PickedFile[]>;
  /** Opens the system's save dialog. Returns false on cancel. */
  saveFile(file: OutputFile): Promise<boolean>;
  /**
   * Opens the system's share sheet. Returns false on cancel. On Android the recipient may read
   * the files after this resolves, so the caller leaves them in place. It may not get caption.
   */
  shareFiles(files: readonly OutputFile[], caption?: string): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
}

/** "Open with" from other apps. */
export interface IncomingFiles {
  /** Reports the URI of each file or `geo:` link, also of the one that started the app. */
  subscribe(listener: (uri: string) => void): Unsubscribe;
  /** Can be called only once for each reported URI. */
  copyFile(uri: string, options: CopyOptions): Promise<PickedFile>;
}

/** A URI that IncomingFiles reported, or the temporary copy of its file. */
export type IncomingItem = string | { fileName: string; path: string };

export interface Device {
  /** Returns the phone's BCP 47 language tag, such as `gu-IN`. */
  getLocale(): string;
  readFontBase64(fileName: FontFileName): Promise<string>;
  copyToClipboard(text: string): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Themes what the system draws: the cursor, keyboard, date dialogs and navigation bar. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  /** The listener returns true when it consumed the hardware back button. */
  subscribeToBackButton(listener: () => boolean): Unsubscribe;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm`; an empty string when unset. */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
  testID: string;
  /** Translates the buttons of a picker that has none of its own. */
  t: TFunction;
  /** The app's own rendering of value. A press on it opens the platform's picker. */
  children: ReactNode;
}

export interface PlatformAdapters {
  sql: SqlDriver;
  files: FileSystem;
  preferences: KeyValueStore;
  connectivity: Connectivity;
  documents: Documents;
  incomingFiles: IncomingFiles;
  device: Device;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}

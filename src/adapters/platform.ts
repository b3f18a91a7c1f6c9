import type { ComponentType, ReactNode } from 'react';
import type { FileSystem } from './files';
import type { SqlDriver } from './sql';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ConnectionState {
  isOffline: boolean;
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

export interface Documents {
  /** Copies the chosen files into the existing outputDirectory. Returns [] on cancel. */
  pickFiles(options: {
    kind: 'any' | 'image';
    allowsMultiple: boolean;
    outputDirectory: string;
  }): Promise<PickedFile[]>;
  /** Opens the system's save dialog. Returns false on cancel. */
  saveFile(file: OutputFile): Promise<boolean>;
  /**
   * Opens the system's share sheet. Returns false on cancel. On Android the recipient may read
   * the files after this resolves, so the caller leaves them in place.
   */
  shareFiles(files: readonly OutputFile[]): Promise<boolean>;
  shareText(text: string): Promise<void>;
}

/** The logical name of a bundled font. FONT_MODULE_PATHS gives its file. */
export type FontFileName =
  | 'NotoSans-Regular.ttf'
  | 'NotoSans-Bold.ttf'
  | 'NotoSansGujarati-Regular.ttf'
  | 'NotoSansGujarati-Bold.ttf';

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
  /** The app's own rendering of value. A press on it opens the platform's picker. */
  children: ReactNode;
}

export interface PlatformAdapters {
  sql: SqlDriver;
  files: FileSystem;
  preferences: KeyValueStore;
  connectivity: Connectivity;
  documents: Documents;
  device: Device;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}

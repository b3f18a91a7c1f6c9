import { randomUUID } from 'node:crypto';
import type { SimulationState } from '../controls/simulation';

export interface FileMetadata {
  name?: string;
  parents?: string[];
  appProperties?: Record<string, string>;
}

export interface StoredFile {
  /** The temporary file that holds the content. */
  path: string;
  resource: FileMetadata & {
    id: string;
    size: string;
    md5Checksum: string;
    createdTime: string;
  };
}

export interface UploadSession {
  path: string;
  metadata: FileMetadata;
  /** The `fields` parameter of the request that started the session. */
  fields: string | null;
  totalBytes: number;
  storedBytes: number;
  completedFile?: StoredFile;
}

export interface FakeAccount {
  name: string;
  mode: SimulationState['driveMode'];
  accessTokens: Set<string>;
  refreshTokens: Set<string>;
  files: Map<string, StoredFile>;
  sessions: Map<string, UploadSession>;
  /** Counts the occasions for the failure that mode selects. */
  faultOpportunityCount: number;
  /** The content bytes that have been uploaded and downloaded. */
  transferredBytes: number;
}

export function createAccount(name: string): FakeAccount {
  return {
    name,
    mode: 'working',
    accessTokens: new Set(),
    refreshTokens: new Set(),
    files: new Map(),
    sessions: new Map(),
    faultOpportunityCount: 0,
    transferredBytes: 0,
  };
}

/** While account is in mode, returns true on the first call and then on every period-th one. */
export function isFaultDue(
  account: FakeAccount,
  mode: FakeAccount['mode'],
  period: number,
): boolean {
  return (
    account.mode === mode && account.faultOpportunityCount++ % period === 0
  );
}

/** A token starts with its account's name, so that an expired one still selects the account. */
export function issueToken(account: FakeAccount, tokens: Set<string>): string {
  const token = `${account.name}.${randomUUID()}`;
  tokens.add(token);
  return token;
}

export function getTokenAccountName(token: string): string {
  return token.replace(/\..*/, '');
}

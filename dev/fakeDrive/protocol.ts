/** Where the dev server mounts the fake Drive. */
export const FAKE_DRIVE_PATH = '/fake-drive';
/** Sets the failure mode of the account that sends the request. */
export const MODE_HEADER = 'x-fake-drive-mode';
/** Every upload chunk but the last is a multiple of this. */
export const CHUNK_UNIT_BYTES = 256 * 1024;

import type { ResizeOptions } from '../../photos';

/** Returns the path of a new temporary file. Metro selects the `.android` or `.ios` module. */
export function writeResizedJpeg(
  options: Omit<ResizeOptions, 'targetPath'>,
): Promise<string>;

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Percent-encodes each segment, so that spaces, `#` and Gujarati survive URL parsing. */
export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Accepts `file:///path` and Java's `file:/path`. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}

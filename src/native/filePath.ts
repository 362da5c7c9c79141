const FILE_SCHEME = 'file://';

/** Converts a `file:` URI to the unescaped path that libraries without URI support expect. */
export function convertUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) throw new Error(`uri must be a file: URI, got "${uri}"`);
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Converts an unescaped absolute path, which may have the prefix `file://`, to a `file:` URI. */
export function convertPathToUri(path: string): string {
  const segments = path.replace(/^file:\/\//, '').split('/');
  return FILE_SCHEME + segments.map(encodeURIComponent).join('/');
}

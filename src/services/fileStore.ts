/** The directory in the cache that the app empties at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * File access by URI. Methods that write create missing parent directories, replace an existing
 * destination, are not atomic, and reject if the write fails.
 */
export interface FileStore {
  /** Resolves a path in persistent storage. The result changes between installs; never store it. */
  getDocumentUri(relativePath: string): string;
  /** Resolves a path in the cache, which the system may clear while the app is not running. */
  getCacheUri(relativePath: string): string;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Decodes the file as UTF-8. */
  readText(uri: string): Promise<string>;
  /** Reads a bundled file, given the value of its `import`. */
  readAsset(asset: number): Promise<Uint8Array>;
  /** Writes bytes, or a string as UTF-8. */
  writeFile(uri: string, content: Uint8Array | string): Promise<void>;
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Resolves also if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes recursively. Resolves also if the directory does not exist. */
  deleteDirectory(uri: string): Promise<void>;
  /** Returns the names of the files directly inside a directory; none if it does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>;
  /** Returns the total size of a directory's files in bytes; 0 if it does not exist. */
  getDirectorySize(directoryUri: string): Promise<number>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns the lowercase hexadecimal digest, computed without reading the file into JavaScript. */
  computeSha256(uri: string): Promise<string>;
  getAvailableBytes(): Promise<number>;
}

import { Directory, File, Paths } from 'expo-file-system';

import { TEMPORARY_DIRECTORY, type FileStore } from '../services/fileStore';
import { getAssetFileUri } from './assetFile';

/** Reports a synchronous native exception as a rejection, as `FileStore` requires. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

/** Creates the parent directories of `uri`. */
export function prepareDestination(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** The methods that read also accept Android `content:` URIs. */
export const fileStore: FileStore = {
  getDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  getCacheUri: (relativePath) => Paths.join(Paths.cache, relativePath),
  readBytes: async (uri) => await new File(uri).bytes(),
  readText: async (uri) => await new File(uri).text(),
  readAsset: async (asset) => await new File(await getAssetFileUri(asset)).bytes(),

  async writeFile(uri, content) {
    const file = prepareDestination(uri);
    await file.write(content);
    // On Android a write of bytes that fills the disk is truncated without an error.
    if (typeof content !== 'string' && file.size !== content.byteLength) {
      throw new Error(`Wrote ${file.size} of ${content.byteLength} bytes to ${uri}`);
    }
  },

  async copyFile(sourceUri, destinationUri) {
    await new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true });
  },

  async moveFile(sourceUri, destinationUri) {
    await new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true });
  },

  deleteFile: (uri) => runAsPromise(() => deleteIfExists(new File(uri))),
  deleteDirectory: (uri) => runAsPromise(() => deleteIfExists(new Directory(uri))),

  listFileNames: (directoryUri) =>
    runAsPromise(() => {
      const directory = new Directory(directoryUri);
      if (!directory.exists) return [];
      const files = directory.list().filter((entry) => entry instanceof File);
      return files.map(({ name }) => name);
    }),

  getDirectorySize: (directoryUri) =>
    runAsPromise(() => {
      const directory = new Directory(directoryUri);
      return directory.exists ? (directory.size ?? 0) : 0;
    }),

  getFileSize: (uri) =>
    runAsPromise(() => {
      const file = new File(uri);
      return file.exists ? file.size : null;
    }),

  computeSha256: async (uri) => await new File(uri).digest('SHA-256'),
  getAvailableBytes: () => runAsPromise(() => Paths.availableDiskSpace),
};

/** Returns a URI in the temporary directory, which it creates. */
export function prepareTemporaryUri(fileName: string): string {
  return prepareDestination(fileStore.getCacheUri(`${TEMPORARY_DIRECTORY}/${fileName}`)).uri;
}

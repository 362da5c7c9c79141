import { noop } from 'es-toolkit';

import { TEMPORARY_DIRECTORY } from '../services/fileStore';
import type { Services } from '../services/services';

type FileServices = Pick<Services, 'files' | 'createId'>;

export interface TemporaryDirectory {
  uri: string;
  getFileUri(relativePath: string): string;
  /** Never rejects: a directory that remains is removed at the next launch. */
  delete(): Promise<void>;
}

/** Reserves a unique directory in the cache. It exists once a file is written to it. */
export function createTemporaryDirectory({ files, createId }: FileServices): TemporaryDirectory {
  const path = `${TEMPORARY_DIRECTORY}/${createId()}`;
  const uri = files.getCacheUri(path);
  return {
    uri,
    getFileUri: (relativePath) => files.getCacheUri(`${path}/${relativePath}`),
    delete: () => files.deleteDirectory(uri).catch(noop),
  };
}

/** Returns a unique cache URI that ends in `fileName`. The file is removed at the next launch. */
export function createTemporaryUri(services: FileServices, fileName: string): string {
  return createTemporaryDirectory(services).getFileUri(fileName);
}

export function deleteTemporaryFiles({ files }: FileServices): Promise<void> {
  return files.deleteDirectory(files.getCacheUri(TEMPORARY_DIRECTORY)).catch(noop);
}

import { getStoredImageBytes } from './imageFiles';
import { selectNumber } from './sql';
import type { Storage } from './storage';

/** Returns the total size of the image files and the database. */
export async function getStorageUsedBytes(storage: Storage): Promise<number> {
  const databaseBytes = await storage.read((reader) =>
    selectNumber(reader, 'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size'),
  );
  return databaseBytes + (await getStoredImageBytes(storage.files));
}

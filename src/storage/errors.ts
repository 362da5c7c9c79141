/**
 * A file or database write failed and the previous state was kept. The platforms have no reliable
 * disk-full code, so the UI reports every instance as low storage.
 */
export class StorageWriteError extends Error {
  override name = 'StorageWriteError';

  constructor(cause: unknown) {
    super(`Storage write failed: ${String(cause)}`, { cause });
  }
}

/** Creating a board would exceed the free tier. The UI opens the Paywall. */
export class BoardLimitError extends Error {
  override name = 'BoardLimitError';

  constructor(boardCount: number) {
    super(`The free tier allows no further board at boardCount ${boardCount}`);
  }
}

/** Rejection handler that rethrows `cause` as a `StorageWriteError`. */
export function throwWriteError(cause: unknown): never {
  throw new StorageWriteError(cause);
}

import type { Entitlement } from '../domain/entitlement';
import type { Settings } from '../domain/settings';
import type { FileStore } from '../services/fileStore';
import type { DatabaseReader, Transaction } from './transaction';

/**
 * The open collection, which every repository function takes as its first argument. `read` and
 * `write` share one queue, so an `operation` must not call either of them: it would deadlock.
 */
export interface Storage {
  files: FileStore;
  createId: () => string;
  /** The values at launch, so that the first frame has the right language and tier. */
  initialSettings: Settings;
  initialEntitlement: Entitlement;
  /** Runs `operation` while no transaction is open. */
  read<Result>(operation: (reader: DatabaseReader) => Promise<Result>): Promise<Result>;
  /** Runs `operation` atomically. If it rejects, no row or file has changed. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

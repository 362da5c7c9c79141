import type { BackupErrorReason } from '../../storage/backup/backupError';
import type { RestoreSummary } from '../../storage/backup/restoreBackup';

export type BackupOperation = 'backup' | 'restore';

export type BackupState =
  | { status: 'idle' }
  | { status: 'running'; operation: BackupOperation; percent: number }
  | { status: 'saved'; sizeBytes: number }
  /** The share sheet closed without a destination. */
  | { status: 'notSaved' }
  | { status: 'restored'; summary: RestoreSummary }
  | {
      status: 'failed';
      operation: BackupOperation;
      reason: Exclude<BackupErrorReason, 'cancelled'>;
    };

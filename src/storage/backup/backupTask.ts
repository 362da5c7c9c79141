import type { ArchiveOptions } from '../../services/archiver';
import type { FileStore } from '../../services/fileStore';
import { BackupError } from './backupError';

/** The cancellation signal and the progress listener of a backup or restore. */
export type BackupTask = ArchiveOptions;

/** Returns a task whose progress from 0 to 1 maps to `start` to `end` of `task`. */
export function createSubtask(task: BackupTask, start: number, end: number): BackupTask {
  return {
    signal: task.signal,
    onProgress: (fraction) => task.onProgress(start + (end - start) * fraction),
  };
}

export function throwIfCancelled({ signal }: BackupTask): void {
  if (signal.aborted) throw new BackupError('cancelled', 'signal was aborted');
}

/** Processes `items` one at a time, reporting progress and honouring cancellation after each. */
export async function processItems<Item>(
  task: BackupTask,
  items: Item[],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await processItem(item);
    task.onProgress((index + 1) / items.length);
    throwIfCancelled(task);
  }
}

export async function assertAvailableBytes(files: FileStore, requiredBytes: number): Promise<void> {
  const availableBytes = await files.getAvailableBytes();
  if (availableBytes < requiredBytes) {
    throw new BackupError(
      'notEnoughStorage',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
}

/** Classifies a rejection of `task`. One without a reason of its own is a failed write. */
export function toBackupError(error: unknown, task: BackupTask): BackupError {
  if (task.signal.aborted) return new BackupError('cancelled', 'signal was aborted', error);
  if (error instanceof BackupError) return error;
  return new BackupError('notEnoughStorage', `Write failed: ${String(error)}`, error);
}

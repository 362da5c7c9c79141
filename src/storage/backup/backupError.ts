export type BackupErrorReason =
  /** The file is truncated or is not a ZIP archive. */
  | 'unreadableArchive'
  /** The archive has no manifest of this format. */
  | 'notBackup'
  | 'newerVersion'
  /** A file is missing, fails its checksum or violates the schema. */
  | 'damaged'
  /** A row of the local collection references a file that does not exist. */
  | 'missingImage'
  | 'notEnoughStorage'
  | 'cancelled';

/** A backup or restore stopped. The collection is unchanged. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

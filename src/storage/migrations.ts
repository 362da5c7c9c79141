import type { Database } from '../services/database';
import type { FileStore } from '../services/fileStore';
import { runTransaction } from './transaction';

/** The script at index N upgrades schema version N to N + 1. A released script never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE stickers (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    imagePath TEXT NOT NULL,
    thumbPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    shop TEXT NOT NULL,
    acquiredOn TEXT,
    memo TEXT NOT NULL,
    tags TEXT NOT NULL,
    source TEXT NOT NULL,
    importSha256 TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX stickersByCreatedAt ON stickers (createdAt);

  CREATE TABLE boards (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    aspect TEXT NOT NULL,
    backgroundKind TEXT NOT NULL,
    backgroundColor TEXT NOT NULL,
    backgroundPatternId TEXT,
    backgroundPhotoPath TEXT,
    contentRevision INTEGER NOT NULL DEFAULT 0,
    snapshotPath TEXT,
    snapshotRevision INTEGER,
    restoreKey TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE placements (
    id TEXT NOT NULL,
    boardId TEXT NOT NULL REFERENCES boards (id) ON DELETE CASCADE,
    stickerId TEXT NOT NULL REFERENCES stickers (id) ON DELETE CASCADE,
    x REAL NOT NULL,
    y REAL NOT NULL,
    scale REAL NOT NULL,
    rotation REAL NOT NULL,
    z INTEGER NOT NULL,
    locked INTEGER NOT NULL,
    filter TEXT NOT NULL,
    outlineColor TEXT,
    outlineWidth REAL NOT NULL,
    PRIMARY KEY (boardId, id)
  ) STRICT;
  CREATE INDEX placementsByStickerId ON placements (stickerId);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    analyticsEnabled INTEGER NOT NULL,
    widgetBoardId TEXT REFERENCES boards (id) ON DELETE SET NULL,
    language TEXT NOT NULL,
    exchangeIncludesDetails INTEGER NOT NULL,
    lastBackupAt TEXT,
    librarySortOrder TEXT NOT NULL
  ) STRICT;

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isPro INTEGER NOT NULL,
    expiresAt TEXT,
    lastVerifiedAt TEXT NOT NULL
  ) STRICT;
  `,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Returns the script that upgrades schema `version` to the next one, with its version number. */
export function getMigrationScript(version: number): string {
  return `${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`;
}

/** Applies the migrations after `currentVersion`, committing each with its version number. */
export async function migrateDatabase(
  database: Database,
  files: FileStore,
  currentVersion: number,
): Promise<void> {
  for (let version = currentVersion; version < SCHEMA_VERSION; version++) {
    await runTransaction(database, files, (transaction) =>
      transaction.executeScript(getMigrationScript(version)),
    );
  }
}

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Storage } from './storage';
import type { DatabaseReader } from './transaction';

type SettingsRow = {
  [Key in keyof Settings]: Settings[Key] extends boolean ? number : Settings[Key];
};

export async function selectSettings(reader: DatabaseReader): Promise<Settings> {
  const rows = await reader.selectRows<SettingsRow>(
    `SELECT analyticsEnabled, widgetBoardId, language, exchangeIncludesDetails, lastBackupAt,
      librarySortOrder
     FROM settings`,
  );
  const row = rows.at(0);
  if (!row) return DEFAULT_SETTINGS;
  return {
    ...row,
    analyticsEnabled: row.analyticsEnabled === 1,
    exchangeIncludesDetails: row.exchangeIncludesDetails === 1,
  };
}

export function getSettings(storage: Storage): Promise<Settings> {
  return storage.read(selectSettings);
}

/** Resolves with the saved settings. A `widgetBoardId` that matches no board is saved as null. */
export function updateSettings(storage: Storage, changes: Partial<Settings>): Promise<Settings> {
  return storage.write(async (transaction) => {
    const settings = { ...(await selectSettings(transaction)), ...changes };
    await transaction.runStatement(
      `REPLACE INTO settings
         (id, analyticsEnabled, widgetBoardId, language, exchangeIncludesDetails, lastBackupAt,
          librarySortOrder)
       VALUES (1, ?, (SELECT id FROM boards WHERE id = ?), ?, ?, ?, ?)`,
      [
        Number(settings.analyticsEnabled),
        settings.widgetBoardId,
        settings.language,
        Number(settings.exchangeIncludesDetails),
        settings.lastBackupAt,
        settings.librarySortOrder,
      ],
    );
    return selectSettings(transaction);
  });
}

import { hasProAccess, UNVERIFIED_ENTITLEMENT, type Entitlement } from '../domain/entitlement';
import type { Storage } from './storage';
import type { DatabaseReader } from './transaction';

type EntitlementRow = Omit<Entitlement, 'isPro'> & { isPro: number };

export async function selectEntitlement(reader: DatabaseReader): Promise<Entitlement> {
  const rows = await reader.selectRows<EntitlementRow>(
    'SELECT isPro, expiresAt, lastVerifiedAt FROM entitlement',
  );
  const row = rows.at(0);
  return row ? { ...row, isPro: row.isPro === 1 } : UNVERIFIED_ENTITLEMENT;
}

export async function selectIsPro(reader: DatabaseReader): Promise<boolean> {
  return hasProAccess(await selectEntitlement(reader), new Date());
}

export function getEntitlement(storage: Storage): Promise<Entitlement> {
  return storage.read(selectEntitlement);
}

export function saveEntitlement(storage: Storage, entitlement: Entitlement): Promise<void> {
  return storage.write((transaction) =>
    transaction.runStatement(
      'REPLACE INTO entitlement (id, isPro, expiresAt, lastVerifiedAt) VALUES (1, ?, ?, ?)',
      [Number(entitlement.isPro), entitlement.expiresAt, entitlement.lastVerifiedAt],
    ),
  );
}

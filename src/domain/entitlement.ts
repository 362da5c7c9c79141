const OFFLINE_GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** The store's answer. `expiresAt` is an ISO datetime, or null if there is no subscription. */
export interface SubscriptionStatus {
  isPro: boolean;
  expiresAt: string | null;
}

export interface Entitlement extends SubscriptionStatus {
  lastVerifiedAt: string;
}

export const UNVERIFIED_ENTITLEMENT: Entitlement = {
  isPro: false,
  expiresAt: null,
  lastVerifiedAt: new Date(0).toISOString(),
};

/** Returns true if `isPro` is set and `now` precedes `expiresAt` plus the offline grace period. */
export function hasProAccess({ isPro, expiresAt }: Entitlement, now: Date): boolean {
  if (!isPro || expiresAt === null) return false;
  return now.getTime() < Date.parse(expiresAt) + OFFLINE_GRACE_PERIOD_MS;
}

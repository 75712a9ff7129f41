export interface Entitlement {
  active: boolean;
  kind: 'trial' | 'monthly' | 'yearly' | 'none';
  expiresAt?: string;
  checkedAt: string;
}

/** Only the store's own answer ends a subscription: an old answer holds until there is a new one. */
export function mayRecord(lastKnown: Entitlement | undefined): boolean {
  return lastKnown?.active === true;
}

export const DAY_MS = 24 * 60 * 60 * 1000;
const FRESH_DAYS = 7;

/** `stale` still records, with a banner. `unknown` is locked until the store has answered once. */
export type Standing = 'active' | 'stale' | 'inactive' | 'unknown';

export function standingOf(lastKnown: Entitlement | undefined, now: string): Standing {
  if (!lastKnown) return 'unknown';
  if (!mayRecord(lastKnown)) return 'inactive';
  const ageMs = Date.parse(now) - Date.parse(lastKnown.checkedAt);
  return ageMs > FRESH_DAYS * DAY_MS ? 'stale' : 'active';
}

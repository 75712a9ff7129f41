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

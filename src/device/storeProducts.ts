import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  subscriptionStatusIOS,
  type ProductSubscription,
  type Purchase,
  type PurchaseIOS,
  type SubscriptionStatusIOS,
} from 'expo-iap';
import {
  notSubscribed,
  planKinds,
  type Plan,
  type PlanKind,
  type StoreAnswer,
} from '@/subscription/EntitlementProvider';

/** The same in App Store Connect and the Play Console. */
export const productIds: Record<PlanKind, string> = {
  monthly: 'trench_recording_monthly',
  yearly: 'trench_recording_yearly',
};

const kindOf = (productId: string): PlanKind | undefined =>
  planKinds.find((kind) => productIds[kind] === productId);

export interface Offer {
  plan: Plan;
  /** Google Play needs this to know which of a product's offers is meant. */
  token?: string;
}

const daysIn = { day: 1, week: 7, month: 30, year: 365, unknown: 0 };

async function offerOf(kind: PlanKind, product: ProductSubscription): Promise<Offer> {
  const offers = product.subscriptionOffers ?? [];
  const trial = offers.find(({ paymentMode }) => paymentMode === 'free-trial');
  const trialDays = trial?.period ? trial.period.value * daysIn[trial.period.unit] : undefined;
  if (product.platform === 'ios') {
    // Apple lists the trial for everyone. Google lists only what this buyer may have.
    const group = product.subscriptionGroupIdIOS;
    const mayTry = group && (await isEligibleForIntroOfferIOS(group));
    return {
      plan: { kind, price: product.displayPrice, trialDays: mayTry ? trialDays : undefined },
    };
  }
  const offer = trial ?? offers[0];
  // The first phase may be the free one. The last is the price that renews.
  const renewing = offer?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  return {
    plan: { kind, price: renewing?.formattedPrice ?? product.displayPrice, trialDays },
    token: offer?.offerTokenAndroid ?? undefined,
  };
}

export async function fetchOffers(): Promise<Offer[]> {
  const skus = Object.values(productIds);
  const products = (await fetchProducts({ skus, type: 'subs' })) as ProductSubscription[];
  const offers = planKinds.flatMap((kind) => {
    const product = products.find(({ id }) => id === productIds[kind]);
    // Google Play gives a placeholder with no price for a product that it cannot sell.
    const isPlaceholder =
      product?.platform === 'android' && (product.productStatusAndroid ?? 'ok') !== 'ok';
    return product && !isPlaceholder ? [offerOf(kind, product)] : [];
  });
  if (offers.length === 0) throw new Error('The store lists no plans');
  return Promise.all(offers);
}

/** Google Play gives no expiry date and no trial flag, so there a trial shows as its plan. */
export function answerFrom(purchases: Purchase[]): StoreAnswer {
  for (const purchase of purchases) {
    const kind = kindOf(purchase.productId);
    const { expirationDateIOS: expiresMs, revocationDateIOS, offerIOS } = purchase as PurchaseIOS;
    const isOver = revocationDateIOS || (expiresMs && expiresMs <= Date.now());
    if (kind && purchase.purchaseState === 'purchased' && !isOver) {
      const expiresAt = expiresMs ? new Date(expiresMs).toISOString() : undefined;
      return { active: true, kind: offerIOS ? 'trial' : kind, expiresAt };
    }
  }
  return notSubscribed;
}

/** StoreKit's `RenewalState`s, in the order of their numbers from 1. */
const renewalStates = ['subscribed', 'expired', 'inBillingRetryPeriod', 'inGracePeriod', 'revoked'];

/** The library passes on Swift's description of the state, which has its number or its name. */
function stateOf({ state }: SubscriptionStatusIOS): string | undefined {
  return renewalStates.find(
    (name, index) => state.includes(name) || state.includes(`${index + 1}`),
  );
}

/** A cache that has missed a renewal also says "expired", but gives no reason and means to renew. */
function hasEnded(status: SubscriptionStatusIOS): boolean {
  const { willAutoRenew, isInBillingRetry, jsonRepresentation } = status.renewalInfo ?? {};
  const state = stateOf(status);
  if (state === 'revoked' || state === 'inBillingRetryPeriod') return true;
  const hasReason = isInBillingRetry || jsonRepresentation?.includes('"expirationIntent"');
  return state === 'expired' && (willAutoRenew === false || !!hasReason);
}

/** For an iPhone that holds no running purchase. Rejects unless Apple's answer is definite. */
export async function answerFromStatus(kind: PlanKind): Promise<StoreAnswer> {
  // Both plans are in one group, and either gives the whole group's status.
  const statuses = await subscriptionStatusIOS(productIds[kind]);
  const running = statuses.find((status) =>
    ['subscribed', 'inGracePeriod'].includes(stateOf(status) ?? ''),
  );
  if (running) {
    return { active: true, kind: kindOf(running.renewalInfo?.autoRenewPreference ?? '') ?? kind };
  }
  if (statuses.every(hasEnded)) return notSubscribed;
  throw new Error('The store has not said whether the subscription was renewed');
}

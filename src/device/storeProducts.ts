import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type ProductSubscription,
  type Purchase,
  type PurchaseIOS,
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
    return product ? [offerOf(kind, product)] : [];
  });
  if (offers.length === 0) throw new Error('The store lists no plans');
  return Promise.all(offers);
}

/** Google Play gives no expiry date and no trial flag, so there a trial shows as its plan. */
export function answerFrom(purchases: Purchase[]): StoreAnswer {
  for (const purchase of purchases) {
    const kind = kindOf(purchase.productId);
    const { expirationDateIOS: expiresMs, revocationDateIOS, offerIOS } = purchase as PurchaseIOS;
    const hasEnded = revocationDateIOS || (expiresMs && expiresMs <= Date.now());
    if (kind && purchase.purchaseState === 'purchased' && !hasEnded) {
      const expiresAt = expiresMs ? new Date(expiresMs).toISOString() : undefined;
      return { active: true, kind: offerIOS ? 'trial' : kind, expiresAt };
    }
  }
  return notSubscribed;
}

import Constants from 'expo-constants';
import * as iap from 'expo-iap';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';
import {
  PurchasesOff,
  type EntitlementProvider,
  type PlanKind,
  type PurchaseOutcome,
  type StoreAnswer,
} from '@/subscription/EntitlementProvider';
import { answerFrom, answerFromStatus, fetchOffers, productIds, type Offer } from './storeProducts';

const PATIENCE_MS = 20_000;
const ERROR_EVENT_WAIT_MS = 2000;

function within<Value>(ms: number, promise: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The store did not answer')), ms);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Offline, both stores answer from a cache that has not heard of the last renewal. */
async function connect(): Promise<void> {
  const { isInternetReachable } = await getNetworkStateAsync();
  if (!isInternetReachable) throw new Error('The phone is offline');
  if (!(await within(PATIENCE_MS, iap.initConnection()))) throw new PurchasesOff();
}

async function currentOffers(): Promise<Offer[]> {
  await connect();
  return within(PATIENCE_MS, fetchOffers());
}

/** Google refunds a purchase left unfinished for 3 days. What fails here is tried at each check. */
async function finish(purchases: iap.Purchase[]): Promise<void> {
  const unfinished = purchases.filter(
    (purchase) =>
      purchase.purchaseState === 'purchased' &&
      !(purchase as iap.PurchaseAndroid).isAcknowledgedAndroid,
  );
  await Promise.allSettled(unfinished.map((purchase) => iap.finishTransaction({ purchase })));
}

async function heldPurchases(): Promise<StoreAnswer> {
  const purchases = await within(PATIENCE_MS, iap.getAvailablePurchases());
  void finish(purchases);
  return answerFrom(purchases);
}

async function getEntitlement(): Promise<StoreAnswer> {
  await connect();
  const cached = await heldPurchases();
  if (cached.active) return cached;
  // One bar of signal counts as online, so "none" holds only once the store's server has answered.
  const [{ plan }] = (await within(PATIENCE_MS, fetchOffers())) as [Offer];
  const afterwards = await heldPurchases();
  // Google Play lists a purchase through its grace period. Apple's library does not.
  if (afterwards.active || Platform.OS !== 'ios') return afterwards;
  return within(PATIENCE_MS, answerFromStatus(plan.kind));
}

async function restore(): Promise<StoreAnswer> {
  await connect();
  await iap.restorePurchases();
  return getEntitlement();
}

async function outcomeOf({ code, message }: iap.ExpoPurchaseError): Promise<PurchaseOutcome> {
  if (code === iap.ErrorCode.UserCancelled) return { status: 'cancelled' };
  if (code === iap.ErrorCode.DeferredPayment) return { status: 'pending' };
  if (code === iap.ErrorCode.AlreadyOwned) {
    const answer = await getEntitlement();
    if (answer.active) return { status: 'purchased', answer };
  }
  return { status: 'refused', storeMessage: message };
}

async function purchase(kind: PlanKind): Promise<PurchaseOutcome> {
  const sku = productIds[kind];
  const offerToken = (await currentOffers()).find(({ plan }) => plan.kind === kind)?.token;
  const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
  let listener: { remove(): void } | undefined;
  const errorEvent = new Promise<iap.ExpoPurchaseError>((resolve) => {
    listener = iap.purchaseErrorListener(resolve);
  });
  try {
    const result = await iap.requestPurchase({ type: 'subs', request: { apple: { sku }, google } });
    const purchases = [result ?? []].flat();
    void finish(purchases);
    const answer = answerFrom(purchases);
    if (answer.active) return { status: 'purchased', answer };
    if (purchases.some((each) => each.purchaseState === 'pending')) return { status: 'pending' };
    // Apple rejects the call. Google resolves it with nothing, and says why in an event.
    throw await within(ERROR_EVENT_WAIT_MS, errorEvent);
  } catch (error) {
    return await outcomeOf(error as iap.ExpoPurchaseError);
  } finally {
    listener?.remove();
  }
}

function onChange(listener: () => void): () => void {
  let wasOnline = false;
  const subscriptions = [
    iap.purchaseUpdatedListener((updated) => void finish([updated]).then(listener)),
    AppState.addEventListener('change', (state) => state === 'active' && listener()),
    // Android sends this for every change in signal strength.
    addNetworkStateListener(({ isInternetReachable = false }) => {
      if (isInternetReachable && !wasOnline) listener();
      wasOnline = isInternetReachable;
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The App Store or Google Play, with no server between. */
export const phoneStore: EntitlementProvider = {
  getEntitlement,
  getPlans: async () => (await currentOffers()).map(({ plan }) => plan),
  purchase,
  restore,
  manage: () =>
    iap.deepLinkToSubscriptions({ packageNameAndroid: Constants.expoConfig?.android?.package }),
  onChange,
  links: {
    terms:
      Platform.OS === 'ios'
        ? 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/'
        : 'https://play.google.com/about/play-terms/',
    privacy: Constants.expoConfig?.extra?.privacyPolicyUrl || undefined,
  },
};

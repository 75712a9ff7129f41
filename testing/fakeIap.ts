import { EventEmitter } from 'node:events';

const DAY_MS = 86_400_000;
const trialPeriod = { unit: 'week', value: 2 };
const phase = (formattedPrice) => ({ formattedPrice });

/**
 * The native half of expo-iap for one platform, shaped after its Swift and Kotlin. The library's
 * own JavaScript runs on top of it.
 */
export function fakeIap(platform) {
  const events = new EventEmitter();
  const isApple = platform === 'ios';
  const shop = {
    purchases: [],
    finished: [],
    requests: [],
    hadTrial: false,
    serverAnswers: true,
    /** Screen Time or a company's profile can forbid purchases on an iPhone. */
    mayBuy: true,
    /** Products that have not been made in the store's console. */
    unknownIds: [],
    /** What only Apple's server knows. The phone's cache learns it when `status` has been asked. */
    renewal: undefined,
    /** Apple's `RenewalState` as its number, with what goes with it, in place of the usual. */
    status: undefined,
    /** What the buyer does on the store's sheet: buys, pending, or an error code. */
    sheet: 'buys',
    record(productId, fields = {}) {
      const id = String(shop.purchases.length + 1);
      const purchase = {
        id,
        transactionId: id,
        purchaseToken: id,
        productId,
        transactionDate: Date.now(),
        store: isApple ? 'apple' : 'google',
        quantity: 1,
        isAutoRenewing: true,
        purchaseState: 'purchased',
        ...(isApple
          ? { expirationDateIOS: Date.now() + 14 * DAY_MS }
          : { isAcknowledgedAndroid: false }),
        ...fields,
      };
      shop.purchases.push(purchase);
      return purchase;
    },
    announce: (purchase) => events.emit('purchase-updated', purchase),
  };

  function product(id) {
    if (shop.unknownIds.includes(id)) {
      const placeholder = { id, platform, type: 'subs', displayPrice: '', subscriptionOffers: [] };
      return isApple ? [] : { ...placeholder, productStatusAndroid: 'not-found' };
    }
    const price = id.endsWith('yearly') ? '1 490,00 kr' : '149,00 kr';
    const trial = { paymentMode: 'free-trial', period: trialPeriod };
    if (isApple) {
      const group = { subscriptionGroupIdIOS: '1', subscriptionOffers: [trial] };
      return { id, platform, type: 'subs', displayPrice: price, ...group };
    }
    const offer = (offerTokenAndroid, pricingPhaseList) => ({
      offerTokenAndroid,
      pricingPhasesAndroid: { pricingPhaseList },
    });
    const subscriptionOffers = [offer('base', [phase(price)])];
    if (!shop.hadTrial) {
      subscriptionOffers.push({ ...trial, ...offer('trial', [phase('Free'), phase(price)]) });
    }
    return {
      id,
      platform,
      type: 'subs',
      displayPrice: 'Free',
      subscriptionOffers,
      productStatusAndroid: 'ok',
    };
  }

  function fail(code) {
    const error = { code, message: `The store says ${code}` };
    if (isApple) {
      events.emit('purchase-error', error);
      throw Object.assign(new Error(`OPENIAP_ERROR_JSON:${JSON.stringify(error)}`), { code });
    }
    setTimeout(() => events.emit('purchase-error', error));
    return [];
  }

  const isRunning = (purchase) =>
    !purchase.revocationDateIOS && purchase.expirationDateIOS > Date.now();

  function requireConnection() {
    if (!shop.mayBuy) fail('iap-not-available');
  }

  const native = {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    initConnection: async () => shop.mayBuy,
    syncIOS: async () => true,
    isEligibleForIntroOfferIOS: async () => !shop.hadTrial,
    async fetchProducts(...args) {
      requireConnection();
      if (!shop.serverAnswers)
        throw Object.assign(new Error('No reply'), { code: 'query-product' });
      return (isApple ? args[0].skus : args[1]).flatMap(product);
    },
    async getAvailableItems() {
      requireConnection();
      // Apple's half leaves out what has expired by the phone's clock, grace period or not.
      return structuredClone(shop.purchases.filter((each) => !isApple || isRunning(each)));
    },
    async subscriptionStatusIOS() {
      if (shop.renewal) shop.purchases.push(shop.renewal);
      const last = shop.purchases.findLast(({ productId }) => productId.startsWith('trench'));
      if (!last) return [];
      const usual = last.revocationDateIOS ? 5 : isRunning(last) ? 1 : 2;
      const { rawValue = usual, ...renewalInfo } = shop.status ?? {};
      return [
        {
          state: `RenewalState(rawValue: ${rawValue})`,
          renewalInfo: {
            autoRenewPreference: last.productId,
            willAutoRenew: last.isAutoRenewing,
            isInBillingRetry: false,
            jsonRepresentation: '{}',
            ...renewalInfo,
          },
        },
      ];
    },
    async requestPurchase(request) {
      shop.requests.push(request);
      const sku = isApple ? request.request.apple.sku : request.skus[0];
      if (shop.sheet === 'pending') {
        return isApple
          ? fail('deferred-payment')
          : [shop.record(sku, { purchaseState: 'pending' })];
      }
      if (shop.sheet !== 'buys') return fail(shop.sheet);
      const offerIOS = isApple && !shop.hadTrial ? { type: 'introductory' } : undefined;
      const purchase = shop.record(sku, { offerIOS });
      shop.announce(purchase);
      return isApple ? purchase : [purchase];
    },
    finishTransaction: async ({ id }) => void shop.finished.push(id),
    async acknowledgePurchaseAndroid(token) {
      shop.finished.push(token);
      shop.purchases.find(({ id }) => id === token).isAcknowledgedAndroid = true;
    },
  };
  return { shop, native };
}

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
    return { id, platform, type: 'subs', displayPrice: 'Free', subscriptionOffers };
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

  const native = {
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    initConnection: async () => true,
    syncIOS: async () => true,
    isEligibleForIntroOfferIOS: async () => !shop.hadTrial,
    async fetchProducts(...args) {
      if (!shop.serverAnswers)
        throw Object.assign(new Error('No reply'), { code: 'query-product' });
      return (isApple ? args[0].skus : args[1]).map(product);
    },
    getAvailableItems: async () => structuredClone(shop.purchases),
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

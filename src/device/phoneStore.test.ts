import { describe, expect, it, vi } from 'vitest';
import { fakeIap } from '~testing/fakeIap';
import { testCore } from '~testing/testCore';
import * as provider from '@/subscription/EntitlementProvider';
import { entitlementPreference, readPreference, savePreference } from '@/actions/preferences';
import {
  followEntitlement,
  listPlans,
  purchasesOffPreference,
  refreshEntitlement,
  restorePurchases,
  subscribe,
} from '@/actions/subscription';

const MONTHLY = 'trench_recording_monthly';

/** A newly installed app on a phone with signal. */
async function phone(platform) {
  const { shop, native } = fakeIap(platform);
  const heard = {};
  const listen = (name, listener) => ((heard[name] = listener), { remove() {} });
  const network = { isInternetReachable: true };
  vi.resetModules();
  vi.stubGlobal('__DEV__', false);
  vi.doMock('react-native', () => ({
    Platform: { OS: platform },
    AppState: { addEventListener: listen },
  }));
  vi.doMock('expo-modules-core', () => ({
    requireNativeModule: () => native,
    requireOptionalNativeModule: () => null,
  }));
  vi.doMock('@/subscription/EntitlementProvider', () => provider);
  vi.doMock('expo-constants', () => ({ default: {} }));
  vi.doMock('expo-network', () => ({
    getNetworkStateAsync: async () => network,
    addNetworkStateListener: (listener) => listen('network', listener),
  }));
  const { store } = await import('./store');
  const core = await testCore(undefined, { store });
  await savePreference(core, entitlementPreference, undefined);
  return { core, shop, network, heard, known: () => readPreference(core, entitlementPreference) };
}

describe.each(['ios', 'android'])('the store on %s', (platform) => {
  it('offers both plans at the price that renews, with the trial only once', async () => {
    const { core, shop } = await phone(platform);
    expect(await core.store.getPlans()).toEqual([
      { kind: 'monthly', price: '149,00 kr', trialDays: 14 },
      { kind: 'yearly', price: '1 490,00 kr', trialDays: 14 },
    ]);
    shop.hadTrial = true;
    expect(await core.store.getPlans()).toEqual([
      { kind: 'monthly', price: '149,00 kr' },
      { kind: 'yearly', price: '1 490,00 kr' },
    ]);
  });

  it('starts the trial, unlocks recording and finishes the purchase', async () => {
    const { core, shop, known } = await phone(platform);
    expect((await subscribe(core, 'yearly')).status).toBe('purchased');
    expect(known()).toMatchObject({ active: true, kind: platform === 'ios' ? 'trial' : 'yearly' });
    expect(shop.finished).toEqual(['1']);
    expect(shop.requests[0]).toMatchObject(
      platform === 'ios'
        ? { type: 'subs', request: { apple: { sku: 'trench_recording_yearly' } } }
        : { subscriptionOffers: [{ sku: 'trench_recording_yearly', offerToken: 'trial' }] },
    );
  });

  it.each([
    ['user-cancelled', { status: 'cancelled' }],
    ['pending', { status: 'pending' }],
    ['service-error', { status: 'refused', storeMessage: 'The store says service-error' }],
  ])('changes nothing when the sheet ends in %s', async (sheet, outcome) => {
    const { core, shop, known } = await phone(platform);
    shop.sheet = sheet;
    expect(await subscribe(core, 'monthly')).toEqual(outcome);
    expect(known()).toBeUndefined();
    await refreshEntitlement(core);
    expect(known().active).toBe(false);
    expect(shop.finished).toEqual([]);
  });

  it('unlocks when a pending purchase goes through', async () => {
    const { core, shop, known } = await phone(platform);
    followEntitlement(core);
    await vi.waitFor(() => expect(known()?.active).toBe(false));
    shop.announce(shop.record(MONTHLY));
    await vi.waitFor(() => expect(known()).toMatchObject({ active: true, kind: 'monthly' }));
  });

  it('finds and finishes a purchase that was completed while the app was closed', async () => {
    const { core, shop, known } = await phone(platform);
    shop.record(MONTHLY);
    followEntitlement(core);
    await vi.waitFor(() => expect(known()?.active).toBe(true));
    expect(shop.finished).toEqual(['1']);
  });

  it('unlocks instead of refusing when the plan is already owned', async () => {
    const { core, shop, known } = await phone(platform);
    shop.record(MONTHLY);
    shop.sheet = 'already-owned';
    expect((await subscribe(core, 'monthly')).status).toBe('purchased');
    expect(known().active).toBe(true);
  });

  it('restores a subscription, and says when there is none', async () => {
    const { core, shop } = await phone(platform);
    shop.record('another_product');
    expect(await restorePurchases(core)).toBe(false);
    shop.record(MONTHLY);
    expect(await restorePurchases(core)).toBe(true);
  });

  it('locks after a refund, once the app comes to the front', async () => {
    const { core, shop, heard, known } = await phone(platform);
    const purchase = shop.record(MONTHLY);
    followEntitlement(core);
    await vi.waitFor(() => expect(known()?.active).toBe(true));
    shop.purchases = platform === 'ios' ? [{ ...purchase, revocationDateIOS: Date.now() }] : [];
    heard.change('active');
    await vi.waitFor(() => expect(known().active).toBe(false));
  });

  it('does not take an empty cache for a lapse, offline or on one bar of signal', async () => {
    const { core, shop, network, known } = await phone(platform);
    await subscribe(core, 'monthly');
    const before = known();
    shop.purchases = [];
    network.isInternetReachable = false;
    await expect(refreshEntitlement(core)).rejects.toThrow('did not answer');
    network.isInternetReachable = true;
    shop.serverAnswers = false;
    await expect(refreshEntitlement(core)).rejects.toThrow('did not answer');
    expect(known()).toBe(before);
  });

  it('asks as soon as the signal comes back', async () => {
    const { core, shop, network, heard, known } = await phone(platform);
    shop.record(MONTHLY);
    network.isInternetReachable = false;
    followEntitlement(core);
    await expect(refreshEntitlement(core)).rejects.toThrow('did not answer');
    expect(known()).toBeUndefined();
    network.isInternetReachable = true;
    heard.network(network);
    await vi.waitFor(() => expect(known()?.active).toBe(true));
  });
});

it('offers no plan for the placeholder that Google Play gives for an unknown product', async () => {
  const { core, shop } = await phone('android');
  shop.unknownIds = [MONTHLY];
  expect(await listPlans(core)).toMatchObject([{ kind: 'yearly' }]);
});

describe('an iPhone', () => {
  it('that may not buy is told so, and not to connect', async () => {
    const { core, shop } = await phone('ios');
    shop.mayBuy = false;
    await expect(refreshEntitlement(core)).rejects.toThrow('Purchases are switched off');
    await expect(listPlans(core)).rejects.toThrow('Screen Time');
    expect(readPreference(core, purchasesOffPreference)).toBe(true);
    shop.mayBuy = true;
    await refreshEntitlement(core);
    expect(readPreference(core, purchasesOffPreference)).toBe(false);
  });

  async function afterPaidMonth() {
    const app = await phone('ios');
    const purchase = app.shop.record(MONTHLY);
    await refreshEntitlement(app.core);
    const renewed = { ...purchase, id: '2' };
    purchase.expirationDateIOS = Date.now() - 1000;
    return { ...app, purchase, renewed };
  }

  it('goes on recording after a renewal that its cache has not heard of', async () => {
    const { core, shop, known, renewed } = await afterPaidMonth();
    const before = known();
    await expect(refreshEntitlement(core)).rejects.toThrow('did not answer');
    expect(known()).toBe(before);
    shop.renewal = renewed;
    await refreshEntitlement(core);
    expect(known()).toMatchObject({ active: true, kind: 'monthly' });
  });

  it.each([
    ['in the grace period', { rawValue: 4, isInBillingRetry: true }, true],
    ['subscribed, with a clock that is ahead', { rawValue: 1 }, true],
    ['unpaid past the grace period', { rawValue: 3, isInBillingRetry: true }, false],
    ['cancelled and run out', { rawValue: 2, willAutoRenew: false }, false],
    [
      'ended by a failed payment',
      { rawValue: 2, jsonRepresentation: '{"expirationIntent":2}' },
      false,
    ],
  ])('%s records: %j is %s', async (_, status, active) => {
    const { core, shop, known } = await afterPaidMonth();
    shop.status = status;
    await refreshEntitlement(core);
    expect(known().active).toBe(active);
  });
});

import { describe, expect, it, vi } from 'vitest';
import { testCore } from '~testing/testCore';
import { DAY_MS, standingOf } from '@/subscription/entitlement';
import { notSubscribed } from '@/subscription/EntitlementProvider';
import { standIn } from '@/subscription/standIn';
import { entitlementPreference, readPreference, savePreference } from './preferences';
import {
  followEntitlement,
  refreshEntitlement,
  subscribe,
  trialOfferedPreference,
} from './subscription';
import { createTrench } from './trenches';

const known = (core) => readPreference(core, entitlementPreference);
const record = (core) => createTrench(core, { name: 'Test', purpose: 'drainage' });

describe('the last known subscription', () => {
  it.each([
    [6, 'active'],
    [8, 'stale'],
    [30, 'stale'],
  ])('still records offline on day %i, as %s', async (day, standing) => {
    let nowMs = Date.now();
    const store = standIn();
    const core = await testCore(undefined, { store, now: () => new Date(nowMs).toISOString() });
    await refreshEntitlement(core);
    nowMs += day * DAY_MS;
    store.demo.choose('unreachable');
    await expect(refreshEntitlement(core)).rejects.toThrow('Connect to the internet');
    expect(standingOf(known(core), core.now())).toBe(standing);
    expect((await record(core)).trench.name).toBe('Test');

    store.demo.choose('trial');
    await refreshEntitlement(core);
    expect(standingOf(known(core), core.now())).toBe('active');
  });

  it('locks recording when the store has never answered', async () => {
    const core = await testCore();
    await savePreference(core, entitlementPreference, undefined);
    expect(standingOf(known(core), core.now())).toBe('unknown');
    await expect(record(core)).rejects.toThrow('need a subscription');
  });

  it('is not undone by a slow answer from before a purchase', async () => {
    const slow = Promise.withResolvers();
    const store = { ...standIn(), getEntitlement: () => slow.promise };
    const core = await testCore(undefined, { store });
    const refreshing = refreshEntitlement(core);
    await subscribe(core, 'yearly');
    slow.resolve(notSubscribed);
    await refreshing;
    expect(known(core)).toMatchObject({ active: true, kind: 'yearly' });
  });
});

describe('the stand-in', () => {
  it('begins as a trial, with no offer to be made', async () => {
    const core = await testCore(undefined, { store: standIn() });
    followEntitlement(core);
    await vi.waitFor(() => expect(readPreference(core, trialOfferedPreference)).toBe(true));
    expect(known(core)).toMatchObject({ active: true, kind: 'trial' });
  });

  it('stays expired after a restart', async () => {
    const core = await testCore(undefined, { store: standIn() });
    followEntitlement(core);
    core.store.demo.choose('expired');
    await vi.waitFor(() => expect(known(core).active).toBe(false));
    await expect(record(core)).rejects.toThrow('need a subscription');

    const restarted = await testCore(core.folder, { store: standIn() });
    followEntitlement(restarted);
    await vi.waitFor(() => expect(known(restarted).active).toBe(false));
  });
});

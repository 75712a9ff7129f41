import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const granted = { granted: true, canAskAgain: true };
const refused = { granted: false, canAskAgain: false };
let phone;
let stop;

/** expo-location as its source behaves. Android tells a watch of no trouble; iOS ends it. */
async function open(os, state = {}) {
  phone = {
    on: true,
    permission: granted,
    answer: granted,
    prompts: 0,
    signal: true,
    answersInS: 10,
    watches: new Set(),
    ...state,
  };
  const AppState = {
    currentState: 'active',
    addEventListener(_, listener) {
      phone.turn = (next) => listener((AppState.currentState = next));
      return { remove() {} };
    },
  };
  vi.resetModules();
  vi.doMock('react-native', () => ({ AppState, Platform: { OS: os } }));
  vi.doMock('expo-location', () => ({
    Accuracy: { BestForNavigation: 6 },
    hasServicesEnabledAsync: async () => phone.on,
    getForegroundPermissionsAsync: async () => phone.permission,
    async requestForegroundPermissionsAsync() {
      phone.prompts++;
      if (os === 'android') ['background', 'active'].forEach(phone.turn);
      return (phone.permission = phone.answer);
    },
    async getCurrentPositionAsync() {
      await new Promise((resolve) => setTimeout(resolve, phone.answersInS * 1000));
      if (!phone.signal) throw new Error('Cannot obtain current location');
      return positionAt(4, phone.signal === 'cached' ? 40 : 0);
    },
    async watchPositionAsync(options, onPosition, onError) {
      if (!phone.permission.granted) throw new Error('Not authorized');
      const watch = { options, onPosition, onError };
      phone.watches.add(watch);
      return { remove: () => phone.watches.delete(watch) };
    },
  }));
  const gps = await import('./gps');
  stop = gps.followGps(() => {});
  await wait(0);
  return { ...gps, kind: () => gps.shownGpsStatus().kind };
}

const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

const positionAt = (accuracy, ageS) => ({
  coords: { latitude: 59.9, longitude: 10.7, accuracy },
  timestamp: Date.now() - ageS * 1000,
});

function report(accuracy, ageS = 0) {
  for (const { onPosition } of phone.watches) onPosition(positionAt(accuracy, ageS));
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  stop();
  vi.useRealTimers();
});

describe.each(['ios', 'android'])('on %s', (os) => {
  it('passes over a minute-old ±2 m fix for the fresh ±5 m one', async () => {
    const gps = await open(os);
    report(2, 60);
    expect([gps.kind(), gps.currentFix()]).toEqual(['searching', undefined]);
    report(5);
    expect(gps.currentFix()).toEqual({ lat: 59.9, lon: 10.7, accuracyM: 5 });
  });

  it('finds the position when location is switched on after launch', async () => {
    const gps = await open(os, { on: false });
    expect(gps.kind()).toBe('off');
    await wait(600);
    phone.on = true;
    await wait(2);
    report(3, 300);
    expect(gps.kind()).toBe('searching');
    report(4);
    expect(gps.currentFix()?.accuracyM).toBe(4);
  });

  it('drops the fix when permission is revoked, and goes on when it is given back', async () => {
    const gps = await open(os);
    report(4);
    phone.permission = refused;
    await wait(2);
    expect([gps.kind(), gps.currentFix(), phone.watches.size]).toEqual(['denied', undefined, 0]);
    phone.permission = granted;
    await wait(2);
    expect(gps.kind()).toBe('searching');
    report(6);
    expect(gps.currentFix()?.accuracyM).toBe(6);
  });

  it('stops in the background, and does not come back with the fix from before', async () => {
    const gps = await open(os);
    report(4);
    phone.turn('background');
    expect([gps.currentFix(), phone.watches.size]).toEqual([undefined, 0]);
    await wait(20);
    phone.turn('active');
    await wait(0);
    report(4, 20);
    expect([gps.currentFix(), phone.watches.size]).toEqual([undefined, 1]);
  });

  it('prompts once, also when refused in a way that allows asking again', async () => {
    const askable = { granted: false, canAskAgain: true };
    const gps = await open(os, { permission: askable, answer: askable });
    await wait(10);
    expect([gps.kind(), phone.prompts]).toEqual(['denied', 1]);
  });

  it('runs one watch after the prompt, at the level that has no distance filter', async () => {
    await open(os, { permission: { granted: false, canAskAgain: true } });
    await wait(10);
    expect([...phone.watches].map(({ options }) => options)).toEqual([
      { accuracy: 6, mayShowUserSettingsDialog: false },
    ]);
  });

  it('tells approximate permission apart', async () => {
    const detail = { [os]: { accuracy: os === 'ios' ? 'reduced' : 'coarse' } };
    const gps = await open(os, { permission: { ...granted, ...detail } });
    expect([gps.kind(), gps.currentFix()]).toEqual(['approximate', undefined]);
  });

  it.each([
    [10, 10, false],
    [10.1, 10.1, true],
    [0, undefined, false],
    [null, undefined, false],
  ])('takes an accuracy of %s as %s, weak: %s', async (reported, accuracyM, weak) => {
    const gps = await open(os);
    report(reported);
    expect(gps.shownGpsStatus()).toEqual({
      kind: 'fix',
      fix: { lat: 59.9, lon: 10.7, accuracyM },
      weak,
    });
  });

  it('says when it has searched in vain, also if each watch fails', async () => {
    const gps = await open(os);
    await wait(10);
    for (const { onError } of phone.watches) onError('No Play services');
    await wait(4);
    expect(gps.shownGpsStatus()).toEqual({ kind: 'searching' });
    await wait(2);
    for (const { onError } of phone.watches) onError('No Play services');
    await wait(2);
    expect(gps.shownGpsStatus()).toEqual({ kind: 'searching', inVain: true });
    report(4);
    expect(gps.kind()).toBe('fix');
  });

  it('shares one watch, until the last screen leaves', async () => {
    const gps = await open(os);
    const stopSecond = gps.followGps(() => {});
    stop();
    await wait(4);
    expect(phone.watches.size).toBe(1);
    stopSecond();
    expect([phone.watches.size, vi.getTimerCount()]).toEqual([0, 0]);
  });
});

it.each([0, -30])('on Android a fix is current for 5 s, stamped %d s ago', async (ageS) => {
  const gps = await open('android');
  report(4, ageS);
  await wait(5);
  expect(gps.currentFix()).toBeDefined();
  await wait(0.01);
  expect([gps.kind(), gps.currentFix()]).toEqual(['searching', undefined]);
});

it.each([0.1, 1])('on Android a fast clock does not hide fixes %d s apart', async (gapS) => {
  const gps = await open('android');
  for (const ageS of [300, 299, 60]) report(4, ageS);
  expect(gps.currentFix()).toBeUndefined();
  for (let fix = 0; fix < 3; fix++) await wait(gapS).then(() => report(4, 60));
  expect(gps.currentFix()?.accuracyM).toBe(4);
  vi.setSystemTime(Date.now() - 3_600_000);
  await wait(5.01);
  expect(gps.currentFix()).toBeUndefined();
});

it('on Android one cached fix that comes again and again is never current', async () => {
  const gps = await open('android');
  for (let ageS = 60; ageS < 70; ageS++) await wait(1).then(() => report(4, ageS));
  expect(gps.currentFix()).toBeUndefined();
});

it.each([{ signal: false }, { signal: 'cached' }, { answersInS: 9999 }])(
  'on iOS a long silence ends the fix when a fresh one cannot be had: %o',
  async (trouble) => {
    const gps = await open('ios', trouble);
    report(4);
    await wait(31);
    expect([gps.kind(), gps.currentFix()]).toEqual(['searching', undefined]);
    Object.assign(phone, { signal: true, answersInS: 1 });
    await wait(17);
    expect(gps.kind()).toBe('fix');
  },
);

it('on iOS a phone that stands still keeps its fix, also under Control Centre', async () => {
  const gps = await open('ios');
  report(4);
  phone.turn('inactive');
  await wait(900);
  expect(gps.currentFix()?.accuracyM).toBe(4);
});

it('on iOS an error or invalid coordinates drop the fix, and the watch begins again', async () => {
  const gps = await open('ios');
  report(4);
  report(-1);
  expect(gps.currentFix()).toBeUndefined();
  report(4);
  for (const { onError } of phone.watches) onError('Location is unavailable');
  expect(gps.currentFix()).toBeUndefined();
  await wait(2);
  report(7);
  expect(gps.currentFix()?.accuracyM).toBe(7);
});

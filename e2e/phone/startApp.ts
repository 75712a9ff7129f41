import type { RenderResult } from '@testing-library/react-native';
import type { AppProcess } from './AppProcess';
import { layoutLoaded } from './layout/Layout';
import { installNativeModules } from './native/install';
import { platform } from './World';

export interface RunningApp {
  screen: RenderResult;
  router: { push(path: string): void; back(): void };
  /** A new root in the same process, as when Android makes its Activity again. */
  remount(): Promise<void>;
  /** Lays the views out if they have changed, and says whether they had. */
  layOut(): boolean;
  showKeyboard(isUp: boolean): void;
  pathname(): string;
  back(): void;
}

/** These remember nothing of the app, and are slow to load and to warm up. */
const stateless = ['react', 'react/jsx-runtime', 'react-reconciler', 'zod'].map(
  (name) => [name, require(name)] as const,
);

// The preset's mock of it keeps a record of each call, and React makes millions.
performance.now = Date.now;

const timers = { setTimeout, setInterval };

function endTimersOnKill(app: AppProcess): void {
  for (const [name, start] of Object.entries(timers)) {
    globalThis[name] = (...args: Parameters<typeof setTimeout>) => {
      const timer = start(...args).unref();
      app.onKill(() => clearTimeout(timer));
      return timer;
    };
  }
}

/** Expo's, which ignores `cache`. Nothing leaves the test. */
function cachedFetch({ world }: AppProcess) {
  return (url: string, { signal }: RequestInit = {}) =>
    new Promise((resolve, reject) => {
      if (world.online && !world.deadBar) world.httpCache.add(url);
      if (world.httpCache.has(url)) resolve({ ok: true });
      else if (!world.online) reject(new TypeError('Network request failed'));
      else signal?.addEventListener('abort', () => reject(signal.reason));
    });
}

/** Every other module is loaded anew, so the app remembers only what it has stored. */
export async function startApp(app: AppProcess, route: string): Promise<RunningApp> {
  await layoutLoaded;
  jest.resetModules();
  for (const [name, library] of stateless) jest.doMock(name, () => library);
  endTimersOnKill(app);
  installNativeModules(app);
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const { createElement, Profiler } = require('react');
  const { AppState, DeviceEventEmitter, Dimensions } = require('react-native');
  const { ExpoRoot, router } = require('expo-router');
  const { navigationRef } = require('expo-router/build/global-state/navigationRef');
  const { getRouteInfoFromState } = require('expo-router/build/global-state/getRouteInfoFromState');
  const { render } = require('@testing-library/react-native/pure');
  require('expo');
  globalThis.fetch = cachedFetch(app) as typeof fetch;
  AppState.currentState = 'active';
  // React renders on its own schedule here, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  let isChanged = true;
  function showDisplay(): void {
    const { width, height, fontScale } = app.world.display;
    Dimensions.set({ window: { width, height, scale: 3, fontScale } });
    isChanged = true;
  }
  showDisplay();
  app.follow('display', showDisplay);

  const context = require.context('../../app', true, /\.tsx$/);
  const mount = (location: string) =>
    render(
      createElement(
        Profiler,
        { id: 'app', onRender: () => (isChanged = true) },
        createElement(ExpoRoot, { context, location }),
      ),
    );
  const running: RunningApp = {
    screen: await mount(route),
    router,
    async remount() {
      await running.screen.unmount();
      running.screen = await mount('/');
    },
    layOut() {
      if (!isChanged) return false;
      isChanged = false;
      app.layout.update(running.screen.container);
      return true;
    },
    showKeyboard(isUp) {
      const { width, height, keyboardDp } = app.world.display;
      const endCoordinates = {
        screenX: 0,
        screenY: height - keyboardDp,
        width,
        height: keyboardDp,
      };
      for (const when of platform === 'ios' ? ['Will', 'Did'] : ['Did'])
        DeviceEventEmitter.emit(`keyboard${when}${isUp ? 'Show' : 'Hide'}`, { endCoordinates });
    },
    pathname: () => getRouteInfoFromState(navigationRef.getRootState()).pathname,
    back: () =>
      platform === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back(),
  };
  return running;
}

import type { RenderResult } from '@testing-library/react-native';
import type { AppProcess } from './AppProcess';
import { installNativeModules } from './native/install';
import { platform } from './World';

export interface RunningApp {
  screen: RenderResult;
  pathname(): string;
  back(): void;
}

const start = globalThis.setTimeout;

function endTimersOnKill(app: AppProcess): void {
  globalThis.setTimeout = ((...args: Parameters<typeof start>) => {
    const timer = start(...args).unref();
    app.onKill(() => clearTimeout(timer));
    return timer;
  }) as typeof start;
}

/** Every module is loaded anew, so the app remembers only what it has stored. */
export async function startApp(app: AppProcess, route: string): Promise<RunningApp> {
  jest.resetModules();
  endTimersOnKill(app);
  installNativeModules(app);
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const { createElement } = require('react');
  const { AppState, DeviceEventEmitter, Dimensions } = require('react-native');
  const { ExpoRoot, router } = require('expo-router');
  const { navigationRef } = require('expo-router/build/global-state/navigationRef');
  const { getRouteInfoFromState } = require('expo-router/build/global-state/getRouteInfoFromState');
  const { render } = require('@testing-library/react-native/pure');
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  AppState.currentState = 'active';
  // React renders on its own schedule here, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const context = require.context('../../app', true, /\.tsx$/);
  return {
    screen: await render(createElement(ExpoRoot, { context, location: route })),
    pathname: () => getRouteInfoFromState(navigationRef.getRootState()).pathname,
    back: () =>
      platform === 'android' ? DeviceEventEmitter.emit('hardwareBackPress') : router.back(),
  };
}

import { getRandomValues } from 'node:crypto';
import { emitting, type AppProcess } from '../AppProcess';
import { documentPicker, sharing } from './documents';
import { fileSystem } from './fileSystem';
import { location } from './location';
import { mockNativeViews } from './views';
import { pdfView } from './pdf';
import { imageManipulator, imagePicker } from './pictures';
import { sqlite } from './sqlite';

function network(app: AppProcess) {
  const state = () => ({ isConnected: app.world.online, isInternetReachable: app.world.online });
  const module = emitting({ getNetworkStateAsync: app.async(state) });
  app.follow('network', () => module.emit('onNetworkStateChanged', state()));
  return module;
}

function store(app: AppProcess) {
  const { native } = app.world.store;
  function addListener(event: string, listener: () => void) {
    const subscription = native.addListener(event, listener);
    app.onKill(subscription.remove);
    return subscription;
  }
  return { ...native, addListener };
}

/**
 * Puts a stand-in where each library looks for its Swift or Kotlin half, so that the library's own
 * JavaScript runs. Call it on a fresh module registry.
 */
export function installNativeModules(app: AppProcess): void {
  const modules = {
    FileSystem: fileSystem(app),
    ExpoSQLite: sqlite(app),
    ExpoLocation: location(app),
    ExponentImagePicker: imagePicker(app),
    ExpoImageManipulator: imageManipulator(app),
    ExpoDocumentPicker: documentPicker(app),
    ExpoSharing: sharing(app),
    ExpoNetwork: network(app),
    ExpoIap: store(app),
    ExpoCrypto: { getRandomValues },
    ExpoAsset: { downloadAsync: app.async((fileUri: string) => fileUri) },
  };
  const core = require('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const presetLookUp = core[lookUp];
    core[lookUp] = (name: string) => modules[name] ?? presetLookUp(name);
  }
  mockNativeViews(app);
  jest.doMock('react-native-pdf', () => pdfView(app));
  // Nothing leaves the test: neither a request for tiles, nor expo-sqlite's call to a debugger.
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  jest.doMock('expo/devtools', () => ({
    getDevToolsPluginClientAsync: () => new Promise(() => {}),
  }));
}

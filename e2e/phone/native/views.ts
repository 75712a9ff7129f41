import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { AppProcess } from '../AppProcess';
import { platform } from '../World';
import { mapKit, mapLibre, viewSize } from './maps';

function notLinked(): never {
  throw new Error(`This library is left out of the ${platform} build`);
}

function Pdf({ source, onError }) {
  require('react').useEffect(() => {
    if (!fs.existsSync(fileURLToPath(source.uri))) onError(new Error('Load pdf failed'));
  }, [source.uri]);
  return null;
}

/** Libraries whose work is a native view, or that have no Expo module to stand in for. */
export function mockNativeViews(app: AppProcess): void {
  jest.doMock('react-native-maps', () => (platform === 'ios' ? mapKit(app) : notLinked()));
  jest.doMock('@maplibre/maplibre-react-native', () =>
    platform === 'android' ? mapLibre(app) : notLinked(),
  );
  jest.doMock('react-native-pdf', () => Pdf);
  jest.doMock('react-native-blob-util', () => ({
    ios: { excludeFromBackupKey: app.async((path: string) => fs.accessSync(decodeURI(path))) },
  }));
  jest.doMock('expo-image', () => ({ Image: 'Image' }));
  jest.doMock('react-native-safe-area-context', () => ({
    ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
    SafeAreaView: require('react-native').View,
  }));
  jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewSize,
    measureFirstChildLayout: () => ({ x: 0, y: 0, ...viewSize }),
    measureItemLayout: () => ({ x: 0, y: 0, width: viewSize.width, height: 60 }),
  }));
}

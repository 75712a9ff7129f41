import fs from 'node:fs';
import type { AppProcess } from '../AppProcess';
import { platform } from '../World';
import { mockRenderer, mockScrolling } from './hostViews';
import { mapKit } from './mapKit';
import { mapLibre } from './mapLibre';

function notLinked(): never {
  throw new Error(`This library is left out of the ${platform} build`);
}

function safeArea({ world }: AppProcess) {
  const { createElement } = require('react');
  const { useWindowDimensions, View } = require('react-native');
  function useSafeAreaInsets() {
    useWindowDimensions();
    return world.display.insets;
  }
  function SafeAreaView({ style, ...props }) {
    const { top, right, bottom, left } = useSafeAreaInsets();
    const room = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
    return createElement(View, { ...props, style: [style, room] });
  }
  const preset = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  return { ...preset, useSafeAreaInsets, SafeAreaView };
}

/** Libraries whose work is a native view, or that have no Expo module to stand in for. */
export function mockNativeViews(app: AppProcess): void {
  mockRenderer(platform === 'ios' ? mapKit(app) : mapLibre(app));
  mockScrolling(app);
  jest.doMock(
    platform === 'ios' ? '@maplibre/maplibre-react-native' : 'react-native-maps',
    notLinked,
  );
  jest.doMock('react-native-blob-util', () => ({
    ios: { excludeFromBackupKey: app.async((path: string) => fs.accessSync(decodeURI(path))) },
  }));
  jest.doMock('expo-image', () => ({ Image: 'Image' }));
  jest.doMock('react-native-safe-area-context', () => safeArea(app));
  // A list measures in the midst of a commit, before the views have been laid out here.
  const listSize = () => ({ x: 0, y: 0, width: app.world.display.width, height: 500 });
  jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: listSize,
    measureFirstChildLayout: listSize,
    measureItemLayout: () => ({ ...listSize(), height: 60 }),
  }));
}

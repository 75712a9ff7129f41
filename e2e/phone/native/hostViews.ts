import type { AppProcess } from '../AppProcess';
import { ancestry, viewsIn, type View } from '../layout/Layout';

/** A legacy view has no codegen spec. This one's manager declares an RCTBubblingEventBlock. */
const legacyBubbling = { AIRMapPolyline: { topPress: {} } };
const touches = { topTouchStart: {}, topTouchEnd: {} };
const viewConfigs = new Map<string, () => { bubblingEventTypes?: object }>();

/** Sends a native event, which climbs through the views above if the view's spec says it bubbles. */
export function emit(view: View, name: string, nativeEvent: object | null = null): void {
  const declared = legacyBubbling[view.type] ?? viewConfigs.get(view.type)?.().bubblingEventTypes;
  const bubbles = name.replace(/^on/, 'top') in { ...touches, ...declared };
  let isStopped = false;
  const event = { nativeEvent, stopPropagation: () => (isStopped = true), persist() {} };
  for (const { props } of bubbles ? ancestry(view) : [view]) if (!isStopped) props[name]?.(event);
}

export interface NativeSide {
  /** Called as a native view of this name is made, and returns what to do as it goes. */
  views: Record<string, (view: View) => (() => void) | void>;
  commands: Record<string, (view: View, ...args: any[]) => void>;
  turboModules: Record<string, object>;
}

/** The seam between a library's JavaScript and its native views. A view is its own node handle. */
export function mockRenderer({ views, commands, turboModules }: NativeSide): void {
  const { createElement, useEffect, useImperativeHandle, useRef } = require('react');
  const registry = require('react-native/Libraries/NativeComponent/NativeComponentRegistry');
  const presetView = registry.get.getMockImplementation();
  registry.get.mockImplementation((name: string, viewConfig) => {
    viewConfigs.set(name, viewConfig);
    if (!/^(RNMaps|MLRN)/.test(name)) return presetView(name);
    return function NativeView({ ref, ...props }) {
      const view = useRef(null);
      useImperativeHandle(ref, () => view.current);
      useEffect(() => views[name]?.(view.current), []);
      return createElement(name, { ...props, ref: view });
    };
  });
  jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
    ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
    findNodeHandle: (view) => (view?.queryAll ? view : null),
    dispatchCommand: (view, name, args) => commands[name]?.(view, ...args),
  }));
  const turbo = require('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const presetModule = turbo.getEnforcing;
  turbo.getEnforcing = (name: string) =>
    turboModules[name] ?? (name.startsWith('MLRN') ? {} : presetModule(name));
}

/** Scroll views that scroll, and fields that know where they are. */
export function mockScrolling(app: AppProcess): void {
  const { createContext, createElement, useImperativeHandle, useRef } = require('react');
  const { layout } = app;
  const measurable = (view: View) => ({
    view,
    contains: (other) => ancestry(other.view).includes(view),
    getBoundingClientRect() {
      const { x, y, width, height } = layout.placeOf(view);
      return { top: y, bottom: y + height, left: x, right: x + width, width, height };
    },
  });
  function ScrollView({ ref, children, ...props }) {
    const view = useRef(null);
    useImperativeHandle(
      ref,
      () => ({
        ...measurable(view.current),
        getInnerViewRef: () => measurable(viewsIn(view.current)[0]!),
        getScrollableNode: () => null,
        scrollTo: ({ y = 0 }) => layout.scrollTo(view.current, y),
        scrollToEnd: () => layout.scrollTo(view.current, Infinity),
      }),
      [],
    );
    const content = createElement('View', null, children);
    return createElement('RCTScrollView', { ...props, ref: view }, content);
  }
  jest.doMock('react-native/Libraries/Components/ScrollView/ScrollView', () => ({
    __esModule: true,
    default: Object.assign(ScrollView, { Context: createContext(null) }),
  }));
  const { TextInput, View } = require('react-native');
  // The layout here comes after the commit, so a view that measures itself within it finds nothing.
  View.prototype.getBoundingClientRect = () => ({ width: 0, height: 0 });
  TextInput.State = {
    currentlyFocusedInput: () => app.focused && measurable(app.focused),
  };
}

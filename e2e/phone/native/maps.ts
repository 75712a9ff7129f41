import { cameraAt, screenOf, zoomOf } from '@/map/camera';
import type { MapCamera as Camera } from '@/map/MapViewProps';
import type { Xy } from '../../Driver';
import type { AppProcess } from '../AppProcess';

export const viewSize = { width: 390, height: 500 };

const fromLatLng = ({ latitude: lat, longitude: lon }) => ({ lat, lon });
const fromLngLat = ([lon, lat]: number[]) => ({ lat, lon });

/** What both maps share: a camera of their own, that moves a moment after it is told to. */
function nativeMap(app: AppProcess) {
  const { createElement, useEffect, useEffectEvent } = require('react');
  let camera: Camera;
  let onMoved: (() => void) | undefined;
  const moveTo = app.async((to: Camera) => {
    camera = to;
    onMoved?.();
  });
  const positionAt = (spot: Xy) => screenOf(camera, viewSize).toPosition([...spot]);
  const drag = ([x, y]: Xy) =>
    moveTo(cameraAt(positionAt([viewSize.width / 2 - x, viewSize.height / 2 - y]), zoomOf(camera)));

  function useView(children, events: { onReady(): void; onMoved(): void }) {
    const [ready, moved] = [useEffectEvent(events.onReady), useEffectEvent(events.onMoved)];
    useEffect(() => {
      onMoved = () => moved();
      void app.async(() => ready())();
    }, []);
    return createElement('NativeMap', { testID: 'native-map', read: () => camera, drag }, children);
  }
  return { useView, moveTo, positionAt, read: () => camera, begin: (at: Camera) => (camera = at) };
}

/** react-native-maps on MapKit, which shows at least the region that it is given. */
export function mapKit(app: AppProcess) {
  const { createElement, useImperativeHandle, useState } = require('react');
  const map = nativeMap(app);
  const cameraOf = (region) =>
    cameraAt(fromLatLng(region), Math.log2((360 / 512 / region.longitudeDelta) * viewSize.width));

  function MapView({ ref, initialRegion, onMapReady, onRegionChangeComplete, children }) {
    useState(() => map.begin(cameraOf(initialRegion)));
    useImperativeHandle(ref, () => ({
      animateToRegion: (region) => void map.moveTo(cameraOf(region)),
      coordinateForPoint: app.async(({ x, y }) => {
        const { lat, lon } = map.positionAt([x, y]);
        return { latitude: lat, longitude: lon };
      }),
    }));
    return map.useView(children, { onReady: onMapReady, onMoved: onRegionChangeComplete });
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: ({ coordinate, children }) =>
      createElement('Marker', { position: fromLatLng(coordinate) }, children),
    Polyline: ({ coordinates, strokeWidth }) =>
      createElement('Stroke', { path: coordinates.map(fromLatLng), widthDp: strokeWidth }),
    Polygon: 'Polygon',
    UrlTile: 'UrlTile',
  };
}

/** @maplibre/maplibre-react-native, which takes longitude first. */
export function mapLibre(app: AppProcess) {
  const { Children, createElement, useImperativeHandle, useState } = require('react');
  const map = nativeMap(app);
  const cameraOf = ({ center, zoom }) => cameraAt(fromLngLat(center), zoom);

  function MapView({ ref, onDidFinishLoadingStyle, onRegionDidChange, children }) {
    useImperativeHandle(ref, () => ({
      getViewState: app.async(() => {
        const { centre } = map.read();
        return { center: [centre.lon, centre.lat], zoom: zoomOf(map.read()) };
      }),
    }));
    return map.useView(children, { onReady: onDidFinishLoadingStyle, onMoved: onRegionDidChange });
  }

  function CameraView({ ref, initialViewState }) {
    useState(() => map.begin(cameraOf(initialViewState)));
    useImperativeHandle(ref, () => ({ jumpTo: (stop) => void map.moveTo(cameraOf(stop)) }));
    return null;
  }

  /** A feature is drawn only where a line layer's filter lets it through. */
  function GeoJSONSource({ data, children }) {
    const strokes = Children.toArray(children).flatMap(({ props: { type, paint, filter } }) => {
      const [, [, property], wanted] = filter;
      return data.features
        .filter(({ properties }) => type === 'line' && properties[property] === wanted)
        .flatMap(({ geometry }) => geometry.coordinates)
        .map((line) => ({ path: line.map(fromLngLat), widthDp: paint['line-width'] }));
    });
    return strokes.map((stroke, key) => createElement('Stroke', { ...stroke, key }));
  }
  return {
    Map: MapView,
    Camera: CameraView,
    GeoJSONSource,
    ViewAnnotation: ({ lngLat, children }) =>
      createElement('Marker', { position: fromLngLat(lngLat) }, children),
    Layer: 'Layer',
    RasterSource: 'RasterSource',
    VectorSource: 'VectorSource',
  };
}

import { Platform } from 'react-native';
import { countryOf } from '@/basemap/countryOf';
import type { Position } from '@/trench/schema';
import type { MapLayer } from './MapViewProps';

export interface TileService {
  credit: string;
  /** A small file that tells whether the service answers, and nothing of where the user is. */
  probeUrl: string;
}

export const openFreeMap = {
  credit: 'OpenFreeMap © OpenMapTiles © OpenStreetMap',
  probeUrl: 'https://tiles.openfreemap.org/planet',
  glyphs: 'https://tiles.openfreemap.org/fonts/{fontstack}/{range}.pbf',
};

const TOPO = 'https://cache.kartverket.no/v1/wmts/1.0.0/topo/default/webmercator';

export const kartverket = {
  credit: '© Kartverket',
  probeUrl: `${TOPO}/0/0/0.png`,
  tileUrl: `${TOPO}/{z}/{y}/{x}.png`,
  maxZoom: 18,
};

/** MapKit prints its own credit on the map. */
export const apple: TileService = {
  credit: 'Apple',
  // The page that iOS itself asks for, to see whether a network leads anywhere.
  probeUrl: 'https://captive.apple.com/hotspot-detect.html',
};

export const tileServices: Partial<Record<MapLayer, TileService>> =
  Platform.OS === 'ios'
    ? { streets: apple, satellite: apple, topo: kartverket }
    : { streets: openFreeMap, topo: kartverket };

export function layersAt(centre: Position): MapLayer[] {
  const tiled = Object.keys(tileServices) as MapLayer[];
  return [...tiled.filter((layer) => layer !== 'topo' || countryOf(centre) === 'NO'), 'plain'];
}

/** The chosen layer where it has anything to show, and the street map elsewhere. */
export function layerShown(chosen: MapLayer, centre: Position): MapLayer {
  return chosen === 'streets' || layersAt(centre).includes(chosen) ? chosen : 'streets';
}

import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { landColour } from '@/basemap/basemapStyle';
import type { Position } from '@/trench/schema';
import { zoomOf } from '../camera';
import type { Camera } from '../MapViewProps';
import { sheetNames } from '../Sheet';
import { openFreeMap } from '../tileServices';

const slots = [sheetNames[0], 'tiles', ...sheetNames.slice(1)] as const;

/** A source and the layers that draw it. A part with other layers has another id. */
export interface Part {
  id: string;
  /** Its layers go just beneath the base style's layer of this name. */
  slot: (typeof slots)[number];
  source:
    | { type: 'geojson'; data: GeoJSON.FeatureCollection; maxzoom: number }
    | { type: 'vector'; url: string }
    | { type: 'raster'; tiles: string[]; tileSize: number; maxzoom: number };
  layers: LayerSpecification[];
}

/** MapLibre draws nothing and hears no tap until its style has loaded, so this needs no network. */
export const baseStyle: StyleSpecification = {
  version: 8,
  // Only the tiles' own labels use these. The trench's names are views.
  glyphs: openFreeMap.glyphs,
  transition: { duration: 0 },
  sources: {},
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': landColour } },
    ...slots.map((id): LayerSpecification => {
      return { id, type: 'background', layout: { visibility: 'none' } };
    }),
  ],
};

export const lngLatOf = ({ lat, lon }: Position): [number, number] => [lon, lat];
export const positionOf = ([lon, lat]: readonly [number, number]): Position => ({ lat, lon });

export const stopAt = (camera: Camera): { center: [number, number]; zoom: number } => ({
  center: lngLatOf(camera.centre),
  zoom: zoomOf(camera),
});

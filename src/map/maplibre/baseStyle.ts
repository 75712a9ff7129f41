import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { landColour } from '@/basemap/basemapStyle';
import type { Position } from '@/trench/schema';
import { zoomOf } from '../camera';
import type { MapCamera } from '../MapViewProps';
import { openFreeMap } from '../tileServices';

/** Bottom first. A part's layers go just beneath the base style's layer of its slot. */
const slots = ['bundled', 'tiles', 'underlay', 'grid', 'phone', 'trench'] as const;
export type Slot = (typeof slots)[number];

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

export const stopAt = (camera: MapCamera): { center: [number, number]; zoom: number } => ({
  center: lngLatOf(camera.centre),
  zoom: zoomOf(camera),
});

import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { areaColours, lineStyles } from '@/basemap/basemapStyle';
import { colour } from '@/ui/tokens';

const classIn = (...classes: string[]): ExpressionSpecification => [
  'match',
  ['get', 'class'],
  classes,
  true,
  false,
];

/** Up to zoom 19, where a road has about its true width, it grows with the map. */
const widening = (fromDp: number, toDp: number): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.7],
  ['zoom'],
  10,
  fromDp,
  19,
  toDp,
];

/** A quiet street map of OpenMapTiles data, in the colours of the bundled one. */
export function streetLayers(source: string): LayerSpecification[] {
  const from = (layer: string, name = layer) =>
    ({ id: `${source}/${name}`, source, 'source-layer': layer }) as const;
  const fill = (layer: string, color: string, filter: ExpressionSpecification) =>
    ({ ...from(layer), type: 'fill', filter, paint: { 'fill-color': color } }) as const;
  const way = (
    name: keyof typeof lineStyles,
    widthDp: ExpressionSpecification | number,
    ...classes: string[]
  ): LayerSpecification => ({
    ...from('transportation', name),
    type: 'line',
    filter: classIn(...classes),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': lineStyles[name].colour, 'line-width': widthDp },
  });
  const label = (
    layer: string,
    field: string,
    placement: 'point' | 'line',
  ): LayerSpecification => ({
    ...from(layer),
    type: 'symbol',
    ...(layer === 'housenumber' && { minzoom: 17 }),
    // Closer in, MapLibre Native runs out of memory placing names along their lines.
    ...(placement === 'line' && { maxzoom: 20 }),
    layout: {
      'symbol-placement': placement,
      'text-field': ['get', field],
      'text-font': ['Noto Sans Regular'],
      'text-size': 13,
    },
    paint: { 'text-color': colour.pencil, 'text-halo-color': colour.paper, 'text-halo-width': 1.5 },
  });
  return [
    fill('landuse', areaColours.builtUp, classIn('residential', 'commercial', 'industrial')),
    fill('landcover', '#E4EDDA', classIn('wood', 'grass')),
    fill('water', areaColours.water, ['!=', ['get', 'brunnel'], 'tunnel']),
    {
      ...from('waterway'),
      type: 'line',
      paint: { 'line-color': lineStyles.stream.colour, 'line-width': widening(0.5, 4) },
    },
    way('path', 1.5, 'path', 'track'),
    way('railway', 1.5, 'rail', 'transit'),
    way('road', widening(0.4, 30), 'tertiary', 'minor', 'service'),
    way('mainRoad', widening(1.2, 50), 'motorway', 'trunk', 'primary', 'secondary'),
    fill('building', areaColours.building, ['!=', ['geometry-type'], 'Point']),
    {
      ...from('building', 'buildingEdge'),
      type: 'line',
      minzoom: 15,
      paint: { 'line-color': lineStyles.buildingEdge.colour },
    },
    label('housenumber', 'housenumber', 'point'),
    label('transportation_name', 'name', 'line'),
    label('place', 'name', 'point'),
  ];
}

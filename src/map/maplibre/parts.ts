import type { LayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import { noLinework, type Linework, type Lineworks, type Stroke } from '../Linework';
import type { MapLayer } from '../MapViewProps';
import { UNDERLAY_OPACITY, type ShownUnderlay, type SurfaceProps } from '../SurfaceProps';
import { kartverket, openFreeMap } from '../tileServices';
import { lngLatOf, type Slot } from './baseStyle';
import { streetLayers } from './streetLayers';

type LngLat = [number, number];

/** A source and the layers that draw it, the same for Android and the browser. */
export interface Part {
  /** Only a GeoJSON source changes under its id, and a layer never does. */
  id: string;
  slot: Slot;
  source:
    | { type: 'geojson'; data: GeoJSON.FeatureCollection; maxzoom: number }
    | { type: 'vector'; url: string }
    | { type: 'raster'; tiles: string[]; tileSize: number; maxzoom: number }
    | { type: 'image'; url: string; coordinates: [LngLat, LngLat, LngLat, LngLat] };
  layers: LayerSpecification[];
}

/** MapLibre Native cannot read `#RRGGBBAA` in every version. */
function rgba(colour: string): string {
  const [r, g, b, a = 255] = colour.match(/\w\w/g)!.map((hex) => parseInt(hex, 16));
  return `rgba(${r},${g},${b},${(a / 255).toFixed(2)})`;
}

/** In line widths. Empty for a solid line. */
const dashOf = ({ dashDp = [], widthDp }: Stroke): string =>
  dashDp.map((lengthDp) => lengthDp / widthDp).join();

function strokeLayer(source: string, dash: string): LineLayerSpecification {
  return {
    id: `${source}/stroke ${dash}`,
    source,
    type: 'line',
    filter: ['==', ['get', 'dash'], dash],
    layout: { 'line-join': 'round', 'line-cap': dash ? 'butt' : 'round' },
    paint: {
      'line-color': ['to-color', ['get', 'colour']],
      'line-width': ['number', ['get', 'widthDp']],
      ...(dash && { 'line-dasharray': dash.split(',').map(Number) }),
    },
  };
}

/** Dashed lines get a layer for each pattern, because a dash cannot come from the data on Android. */
function lineworkPart(slot: keyof Lineworks, { fills, strokes }: Linework): Part {
  // A feature each: MapLibre Native fills one feature's overlaps even-odd, which leaves holes.
  const features = fills.map(({ rings, colour }): GeoJSON.Feature => {
    const coordinates = rings.map((ring) => [...ring, ring[0]!].map(lngLatOf));
    const properties = { fill: rgba(colour) };
    return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
  });
  const dashes = new Set(['']);
  let run = { look: '', coordinates: [] as LngLat[][] };
  for (const stroke of strokes) {
    const { colour, widthDp } = stroke;
    const dash = dashOf(stroke);
    const look = `${colour} ${widthDp} ${dash}`;
    if (look !== run.look) {
      run = { look, coordinates: [] };
      dashes.add(dash);
      features.push({
        type: 'Feature',
        properties: { colour: rgba(colour), widthDp, dash },
        geometry: { type: 'MultiLineString', coordinates: run.coordinates },
      });
    }
    run.coordinates.push(stroke.path.map(lngLatOf));
  }
  return {
    id: slot,
    slot,
    // By default tiles are cut to zoom 18, which moves a line by centimetres.
    source: { type: 'geojson', maxzoom: 22, data: { type: 'FeatureCollection', features } },
    layers: [
      {
        id: `${slot}/fill`,
        source: slot,
        type: 'fill',
        filter: ['has', 'fill'],
        paint: { 'fill-color': ['to-color', ['get', 'fill']] },
      },
      ...[...dashes].map((dash) => strokeLayer(slot, dash)),
    ],
  };
}

function tileParts(layer: MapLayer, round: number): Part[] {
  const id = `tiles ${layer} ${round}`;
  if (layer === 'plain') return [];
  if (layer === 'topo') {
    const { tileUrl, maxZoom: maxzoom } = kartverket;
    const source: Part['source'] = { type: 'raster', tiles: [tileUrl], tileSize: 256, maxzoom };
    return [{ id, slot: 'tiles', source, layers: [{ id, type: 'raster', source: id }] }];
  }
  const source: Part['source'] = { type: 'vector', url: openFreeMap.probeUrl };
  return [{ id, slot: 'tiles', source, layers: streetLayers(id) }];
}

function underlayPart({ uri, corners: [a, b, c, d] }: ShownUnderlay): Part {
  const coordinates = [a, b, c, d].map(lngLatOf) as [LngLat, LngLat, LngLat, LngLat];
  const id = `underlay ${uri} ${coordinates}`;
  const paint = { 'raster-opacity': UNDERLAY_OPACITY, 'raster-fade-duration': 0 };
  return {
    id,
    slot: 'underlay',
    source: { type: 'image', url: uri, coordinates },
    layers: [{ id, type: 'raster', source: id, paint }],
  };
}

const known = new WeakMap<Linework, Part>();

/** A linework's part stays the same object, so that its data is not sent to the map again. */
function knownPart(slot: keyof Lineworks, linework: Linework): Part | [] {
  if (linework === noLinework) return [];
  if (!known.has(linework)) known.set(linework, lineworkPart(slot, linework));
  return known.get(linework)!;
}

export function partsOf(
  props: Pick<SurfaceProps, 'layer' | 'tileRound' | 'lineworks' | 'underlay'>,
): Part[] {
  const { layer, tileRound, lineworks, underlay } = props;
  return [
    ...(Object.keys(lineworks) as (keyof Lineworks)[]).flatMap((slot) =>
      knownPart(slot, lineworks[slot]),
    ),
    ...tileParts(layer, tileRound),
    ...(underlay ? [underlayPart(underlay)] : []),
  ];
}

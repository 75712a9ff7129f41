import groupBy from 'lodash/groupBy';
import type { LayerSpecification } from 'maplibre-gl';
import type { Fill, Sheet, SheetName, Stroke } from '../Sheet';
import { lngLatOf, type Part } from './baseStyle';

/** The shapes that look alike, and share a layer. */
interface Group {
  look: string;
  geometry: GeoJSON.Geometry;
  style: Pick<LayerSpecification, 'type' | 'paint' | 'layout'>;
}

/** MapLibre Native cannot read `#RRGGBBAA` in every version. */
function split(colour: string): { rgb: string; opacity: number } {
  return { rgb: colour.slice(0, 7), opacity: parseInt(colour.slice(7) || 'FF', 16) / 255 };
}

function fillGroup([look, fills]: [string, Fill[]]): Group {
  const { rgb, opacity } = split(fills[0]!.colour);
  const coordinates = fills.map(({ rings }) =>
    rings.map((ring) => [...ring, ring[0]!].map(lngLatOf)),
  );
  return {
    look,
    geometry: { type: 'MultiPolygon', coordinates },
    style: { type: 'fill', paint: { 'fill-color': rgb, 'fill-opacity': opacity } },
  };
}

function strokeGroup([look, strokes]: [string, Stroke[]]): Group {
  const { colour, widthDp, dashDp = [] } = strokes[0]!;
  const { rgb, opacity } = split(colour);
  const isDashed = dashDp.length > 0;
  const coordinates = strokes.map(({ path }) => path.map(lngLatOf));
  return {
    look,
    geometry: { type: 'MultiLineString', coordinates },
    style: {
      type: 'line',
      layout: { 'line-join': 'round', 'line-cap': isDashed ? 'butt' : 'round' },
      paint: {
        'line-color': rgb,
        'line-opacity': opacity,
        'line-width': widthDp,
        ...(isDashed && { 'line-dasharray': dashDp.map((lengthDp) => lengthDp / widthDp) }),
      },
    },
  };
}

/** A layer for each look, because a dash cannot come from the data on Android. */
export function sheetPart(name: SheetName, { fills, strokes }: Sheet): Part {
  const lookOf = ({ colour, widthDp, dashDp = [] }: Stroke): string =>
    `${colour} ${widthDp} ${dashDp}`;
  const groups = [
    ...Object.entries(groupBy(fills, 'colour')).map(fillGroup),
    ...Object.entries(groupBy(strokes, lookOf)).map(strokeGroup),
  ];
  const id = [name, ...groups.map(({ look }) => look)].join('|');
  const features = groups.map(({ look, geometry }): GeoJSON.Feature => {
    return { type: 'Feature', properties: { look }, geometry };
  });
  return {
    id,
    slot: name,
    // By default tiles are cut to zoom 18, which moves a line by centimetres.
    source: { type: 'geojson', maxzoom: 22, data: { type: 'FeatureCollection', features } },
    layers: groups.map(({ look, style }, index) => {
      const filter = ['==', ['get', 'look'], look];
      return { id: `${id}/${index}`, source: id, filter, ...style } as LayerSpecification;
    }),
  };
}

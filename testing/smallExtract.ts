import { planeAt } from '@/trench/geometry';

/** On the corner of four street tiles, so that everything near it crosses a tile's edge. */
export const quay = { lat: 60.39214792, lon: 5.31738281 };
export const nearQuay = (eastM, northM) => planeAt(quay).toPosition({ eastM, northM });

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

/** In metres from the quay. The coast runs east, so the sea is south of it. */
// prettier-ignore
export const smallWays = {
  house: { tags: { building: 'house' }, path: box(-30, -5, 40, 15) },
  pond: { tags: { natural: 'water' }, path: box(50, 30, 70, 45) },
  homes: { tags: { landuse: 'residential' }, path: box(-90, -10, 90, 90) },
  road: { tags: { highway: 'residential' }, path: [[-400, 20], [400, 28]] },
  tunnel: { tags: { highway: 'primary', tunnel: 'yes' }, path: [[-400, 50], [400, 50]] },
  footway: { tags: { highway: 'footway' }, path: [[-50, -15], [-45, 80]] },
  westCoast: { tags: { natural: 'coastline' }, path: [[-400, -20], [10, -25]] },
  eastCoast: { tags: { natural: 'coastline' }, path: [[10, -25], [400, -20]] },
  islet: { tags: { natural: 'coastline' }, path: box(-20, -70, 0, -50) },
};

/** An invented quayside, as OpenStreetMap XML. */
export function smallExtract(ways = Object.values(smallWays), westM = -300) {
  const spots = [...new Set(ways.flatMap(({ path }) => path.map(String)))];
  const nodes = spots.map((spot, index) => {
    const { lat, lon } = nearQuay(...spot.split(',').map(Number));
    return `<node id="${index + 1}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"/>`;
  });
  const lines = ways.map(({ tags, path }, index) => {
    const refs = path.map((spot) => `<nd ref="${spots.indexOf(String(spot)) + 1}"/>`);
    const pairs = Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
    return `<way id="${index + 1}">${refs.join('')}${pairs.join('')}</way>`;
  });
  const [low, high] = [nearQuay(westM, -300), nearQuay(300, 300)];
  const bounds = `<bounds minlat="${low.lat}" minlon="${low.lon}" maxlat="${high.lat}" maxlon="${high.lon}"/>`;
  return [
    '<?xml version="1.0"?>',
    '<osm version="0.6">',
    bounds,
    ...nodes,
    ...lines,
    '</osm>',
  ].join('\n');
}

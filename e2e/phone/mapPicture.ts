import { screenOf } from '@/map/camera';
import type { MapPicture, Xy } from '../Driver';
import { viewSize } from './native/maps';

const apart = (a: Xy, b: Xy): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

/** Reads the shapes that the native map was handed, through its own camera. */
export function mapPicture(map): MapPicture {
  const { toXy } = screenOf(map.props.read(), viewSize);
  const all = (type: string) => map.queryAll((node) => node.type === type);
  const strokes = all('Stroke').map(({ props }) => ({ ...props, path: props.path.map(toXy) }));
  const markers = all('Marker').flatMap((marker) =>
    marker
      .queryAll((node) => node.type === 'Text')
      .map((name) => [name.children[0], toXy(marker.props.position)]),
  );
  const runsThrough = (path: Xy[], spot: Xy) =>
    path
      .slice(1)
      .some((to, i) => apart(path[i]!, spot) + apart(spot, to) - apart(path[i]!, to) < 0.1);
  return {
    centre: [viewSize.width / 2, viewSize.height / 2],
    markers: Object.fromEntries(markers),
    hasTrenchAt: (spot) =>
      strokes.some(({ path, widthDp }) => widthDp > 2 && runsThrough(path, spot)),
    hasGrid: strokes.filter(({ path, widthDp }) => widthDp === 1 && path.length === 2).length >= 6,
  };
}

import uniqueId from 'lodash/uniqueId';
import type { ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import type { Linework, Lineworks } from '../Linework';
import { latLngOf } from './coordinates';

function Shapes({ linework }: { linework: Linework }): ReactElement {
  return (
    <>
      {linework.fills.map(({ rings, colour }, index) => {
        const [outer = [], ...holes] = rings.map((ring) => ring.map(latLngOf));
        return (
          <Polygon
            key={index}
            coordinates={outer}
            holes={holes}
            fillColor={colour}
            strokeColor="transparent"
          />
        );
      })}
      {linework.strokes.map(({ path, colour, widthDp, dashDp }, index) => (
        <Polyline
          key={`stroke ${index}`}
          coordinates={path.map(latLngOf)}
          strokeColor={colour}
          strokeWidth={widthDp}
          lineCap={dashDp?.length ? 'butt' : 'round'}
          lineDashPattern={dashDp?.length ? [...dashDp] : undefined}
        />
      ))}
    </>
  );
}

const versions = new WeakMap<Linework, string>();

function versionOf(linework: Linework): string {
  if (!versions.has(linework)) versions.set(linework, uniqueId());
  return versions.get(linework)!;
}

/**
 * MapKit has no z-index: an overlay that is added or changed goes on top. So a linework is made anew
 * when it changes or one beneath it does, and the phone's, which changes all the time, is last.
 */
export function Overlays({ bundled, grid, trench, phone }: Lineworks): ReactElement[] {
  const stack = [bundled, grid, trench, phone];
  return stack.map((linework, index) => {
    const key = stack
      .slice(0, index + 1)
      .map(versionOf)
      .join();
    return <Shapes key={key} linework={linework} />;
  });
}

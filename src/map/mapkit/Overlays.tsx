import uniqueId from 'lodash/uniqueId';
import { memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import type { Sheet, Sheets } from '../Sheet';
import { latLngOf } from './coordinates';

const SheetView = memo(function SheetView({ sheet }: { sheet: Sheet }): ReactElement {
  return (
    <>
      {sheet.fills.map(({ rings, colour }, index) => {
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
      {sheet.strokes.map(({ path, colour, widthDp, dashDp }, index) => (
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
});

const versions = new WeakMap<Sheet, string>();

function versionOf(sheet: Sheet): string {
  if (!versions.has(sheet)) versions.set(sheet, uniqueId());
  return versions.get(sheet)!;
}

/**
 * MapKit has no z-index: an overlay that is added or changed goes on top. So a sheet is made anew
 * when it changes or one beneath it does, and the phone's, which changes all the time, is last.
 */
export function Overlays({ sheets }: { sheets: Sheets }): ReactElement[] {
  const stack = [sheets.bundled, sheets.grid, sheets.trench, sheets.phone];
  return stack.map((sheet, index) => {
    const key = stack
      .slice(0, index + 1)
      .map(versionOf)
      .join();
    return <SheetView key={key} sheet={sheet} />;
  });
}

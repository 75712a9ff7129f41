import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import { boundsOf, type Offset } from '@/trench/geometry';
import { layoutOf, positionsOf, routeOf } from '@/trench/layout';
import { areaName } from '@/trench/names';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Position } from '@/trench/schema';
import { captionsAt, linearCaption } from './captions';
import { DxfSheet, TEXT_HEIGHT_M } from './DxfSheet';
import { inBatches } from './inBatches';
import { stationsOf } from './stations';
import { utmProjection } from './utm';
import type { UtmZone } from './utmZone';

const LINE_PITCH_M = TEXT_HEIGHT_M * 1.6;
const MARGIN_LINES = 10;

/** Where a line of text begins: just right of `spot`, and so many lines below it. */
function beside({ eastM, northM }: Offset, linesDown: number): Offset {
  return { eastM: eastM + TEXT_HEIGHT_M, northM: northM - linesDown * LINE_PITCH_M };
}

function inMillimetres({ eastM, northM }: Offset): Offset {
  return { eastM: Math.round(eastM * 1000) / 1000, northM: Math.round(northM * 1000) / 1000 };
}

/** The trench in UTM, with a layer for each type of installation. */
export async function toDxf(
  records: TrenchRecords,
  { language, zone }: { language: Language; zone: UtmZone },
  progress: Progress,
): Promise<string> {
  const stations = await stationsOf(records, progress);
  const project = utmProjection(zone);
  const positions = positionsOf(records);
  const spots = new Map<Position, Offset>();
  await inBatches(positions, partOf(progress, 0, 0.4), (batch) =>
    batch.forEach((position) => spots.set(position, inMillimetres(project(position)))),
  );
  const spotOf = (position: Position): Offset => spots.get(position)!;
  const sheet = new DxfSheet();
  const draw = (layer: string, path: readonly Position[], closed = false): Promise<void> => {
    if (path.length > 1) sheet.path(layer, path.map(spotOf), { closed });
    sheet.flush();
    return progress(0.4);
  };

  for (const { path } of layoutOf(records).lines) await draw('trench', path);
  for (const area of records.areas) {
    sheet.text(area.kind, beside(spotOf(area.corners[0]!), 1), areaName(area, language));
    await draw(area.kind, area.corners, true);
  }
  // An installation is named above its first point, one line for each that begins there.
  const linesAbove = new Map<Position, number>();
  for (const installation of records.linearInstallations) {
    const route = routeOf(records, installation);
    const [start] = route;
    if (!start) continue;
    const line = (linesAbove.get(start) ?? 0) + 1;
    linesAbove.set(start, line);
    sheet.text(
      installation.type,
      beside(spotOf(start), -line),
      linearCaption(installation, language),
    );
    await draw(installation.type, route);
  }
  await inBatches([...stations.values()], partOf(progress, 0.4, 1), (batch) => {
    for (const station of batch) {
      const spot = spotOf(station.point);
      sheet.point('points', spot);
      sheet.text('point_names', beside(spot, 0), station.point.name);
      for (const { kind } of station.installations) sheet.point(kind, spot);
      captionsAt(records, station, language).forEach(({ layer, text }, index) =>
        sheet.text(layer, beside(spot, index + 1), text),
      );
    }
    sheet.flush();
  });

  // The notes stand at opposite corners, so the drawing opens on the whole trench.
  const bounds = boundsOf(positions);
  const origin = { eastM: 0, northM: 0 };
  const southWest = bounds ? project({ lat: bounds.south, lon: bounds.west }) : origin;
  const northEast = bounds ? project({ lat: bounds.north, lon: bounds.east }) : origin;
  sheet.text('notes', beside(southWest, MARGIN_LINES), records.trench.name);
  sheet.text('notes', beside(southWest, MARGIN_LINES + 1), terms[language].notASurvey);
  sheet.text('notes', beside(northEast, -MARGIN_LINES), zone.name);
  return sheet.finish();
}

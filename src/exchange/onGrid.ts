import type { Language } from '@/i18n/language';
import { factTexts } from '@/i18n/texts';
import type { Offset } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import { areaName } from '@/trench/names';
import type { Progress } from '@/trench/Progress';
import type { Tables } from '@/trench/records';
import type { Corner, Position } from '@/trench/schema';
import { toGrid } from './coordinates/projection';
import { inBatches } from './inBatches';
import { outlineOf, type Outline, type Shaped } from './shapes';
import type { UtmZone } from './utmZone';

export interface GridOptions {
  language: Language;
  zone: UtmZone;
}

/** A trench in metres, for the formats that have no degrees. */
export interface OnGrid {
  /** Each point and corner, but for those that the zone does not reach. */
  spots: ReadonlyMap<Position, Offset>;
  outlineOf(shaped: Shaped): Outline<Corner> | undefined;
  /** Names what has been left out, if anything has. */
  warning?: string;
}

export async function onGrid(
  records: Tables,
  { language, zone }: GridOptions,
  progress: Progress,
): Promise<OnGrid> {
  const spots = new Map<Position, Offset>();
  await inBatches(positionsOf(records), progress, (batch) => {
    for (const position of batch) {
      const spot = toGrid(zone.grid, position);
      if (spot) spots.set(position, spot);
    }
  });
  const isPlaced = (position: Position): boolean => spots.has(position);
  const strays = [
    ...records.points.filter((point) => !isPlaced(point)).map(({ name }) => name),
    ...records.areas
      .filter(({ corners }) => !corners.every(isPlaced))
      .map((area) => areaName(area, language)),
  ];
  function sameSpot(one: Position, other: Position): boolean {
    const [a, b] = [spots.get(one)!, spots.get(other)!];
    return a.eastM === b.eastM && a.northM === b.northM;
  }
  return {
    spots,
    outlineOf: ({ path, closed }) => outlineOf(path().filter(isPlaced), closed, sameSpot),
    warning: strays.length > 0 ? factTexts[language].outsideZone(strays.join(', ')) : undefined,
  };
}

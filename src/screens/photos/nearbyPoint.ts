import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { photoTexts } from '@/i18n/texts/photos';
import { distanceM, nearest } from '@/trench/geometry';
import type { Point, Position } from '@/trench/schema';

/** Further than this from every point, a photo is of somewhere new. */
const NEARBY_M = 10;

export function nearbyPoint(points: readonly Point[], here?: Position): Point | undefined {
  const found = here && nearest(points, here);
  return found && found.distanceM <= NEARBY_M ? found.item : undefined;
}

/** How far it is to the chosen point, or else to the nearest. */
export function describeDistance(
  points: readonly Point[],
  chosenId: string | undefined,
  here: Position,
  language: Language,
): string | undefined {
  const closest = nearest(points, here)?.item;
  const point = points.find(({ id }) => id === chosenId) ?? closest;
  if (!point) return undefined;
  const { nearestAway, away } = photoTexts[language];
  const metres = formatNumber(distanceM(point, here), language, 0);
  return (point === closest ? nearestAway : away)(point.name, metres);
}

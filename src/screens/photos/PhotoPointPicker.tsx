import type { ReactElement } from 'react';
import { formatNumber } from '@/i18n/format';
import { photoTexts } from '@/i18n/texts';
import { distanceM, nearest } from '@/trench/geometry';
import type { TrenchRecords } from '@/trench/records';
import type { Point, Position } from '@/trench/schema';
import { useLanguage } from '@/ui/useTexts';
import { PointPicker } from '../shared/forms/PointPicker';

/** Further than this from every point, a photo is of somewhere new. */
const NEARBY_M = 10;

export function nearbyPoint(points: readonly Point[], here?: Position): Point | undefined {
  const found = here && nearest(points, here);
  return found && found.distanceM <= NEARBY_M ? found.item : undefined;
}

interface Props {
  label: string;
  records: TrenchRecords;
  here: Position | undefined;
  value: string | undefined;
  onChange(pointId: string): void;
}

/** The point that a new photo goes to, with how far it is to that point, or else to the nearest. */
export function PhotoPointPicker({ here, ...picker }: Props): ReactElement {
  const language = useLanguage();
  const { points } = picker.records;
  const closest = here && nearest(points, here)?.item;
  const point = points.find(({ id }) => id === picker.value) ?? closest;
  const wording = photoTexts[language][point === closest ? 'nearestAway' : 'away'];
  const hint =
    here && point && wording(point.name, formatNumber(distanceM(point, here), language, 0));
  return <PointPicker {...picker} hint={hint} />;
}

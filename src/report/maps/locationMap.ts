import partition from 'lodash/partition';
import type { Basemap, Place } from '@/basemap/Basemap';
import { inks, lettering } from '@/drawing/inks';
import { LabelSpace } from '@/drawing/LabelSpace';
import { circle, polyline, segment } from '@/drawing/paths';
import type { Pause } from '@/drawing/Pause';
import { framed, furniture } from '@/drawing/plan/furniture';
import { linesOnPaper } from '@/drawing/plan/planLines';
import { isOnPaper, type PlanView } from '@/drawing/plan/PlanView';
import { path, type Drawing, type Shape, type Xy } from '@/drawing/shapes';
import type { Language } from '@/i18n/language';
import { reportTexts } from '@/i18n/texts/report';
import { layoutOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import { basemapShapes } from './basemapShapes';

const RING = 9;
const placeStyle = lettering(8, 'sans', inks.pencil);

/** Where in the country the trench is: a ring round it, over the coarse national map. */
export async function locationMap(
  records: Tables,
  view: PlanView,
  map: Basemap,
  language: Language,
  pause: Pause,
): Promise<Drawing> {
  const space = new LabelSpace(view.width, view.height);
  const fixed = furniture(view, space, language);
  const [x, y]: Xy = [view.width / 2, view.height / 2];
  const trench = layoutOf(records).lines.flatMap((laid) => linesOnPaper(view, laid.path));
  const pen = { stroke: inks.blue, strokeWidth: 1.4 };
  const ticks =
    segment(x - 14, y, x - 5, y) +
    segment(x + 5, y, x + 14, y) +
    segment(x, y - 14, x, y - 5) +
    segment(x, y + 5, x, y + 14);
  space.blockAround([x, y], RING + 3);
  const isUnderRing = ({ position }: Place): boolean => {
    const at = view.toPaper(position);
    return Math.hypot(at[0] - x, at[1] - y) < RING + 5;
  };
  const [here, around] = partition(map.places, isUnderRing);
  const name = [
    { words: reportTexts[language].theTrench, style: lettering(9, 'bold', inks.blue) },
    ...here.map((place) => ({ words: place.name, style: placeStyle })),
  ];
  const shapes: Shape[] = [
    ...(await basemapShapes(map, view, pause, 0.55)),
    path(trench.map(polyline).join('') + circle([x, y], RING) + ticks, pen),
    path(circle([x, y], 1.5), { fill: inks.blue }),
    ...(space.place([x, y], name, { gaps: [20], leaderFrom: RING, leaderColor: inks.blue }) ?? []),
  ];
  for (const place of around) {
    const at = view.toPaper(place.position);
    const label = [{ words: place.name, style: placeStyle }];
    const placed = isOnPaper(view, at) && space.place(at, label, { gaps: [3, 8] });
    if (placed) shapes.push(path(circle(at, 1.4), { fill: inks.pencil }), ...placed);
  }
  return { width: view.width, height: view.height, shapes: framed([...shapes, ...fixed], view) };
}

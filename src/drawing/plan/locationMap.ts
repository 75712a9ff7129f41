import type { Basemap } from '@/basemap/Basemap';
import type { Language } from '@/i18n/language';
import { reportTexts } from '@/i18n/texts/report';
import { layoutOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import { inks, lettering } from '../inks';
import { LabelSpace } from '../LabelSpace';
import { circle, polyline, segment } from '../paths';
import type { Pause } from '../Pause';
import { path, type Drawing, type Shape, type Xy } from '../shapes';
import { basemapShapes } from './basemapShapes';
import { framed, furniture } from './furniture';
import { linesOnPaper } from './planLines';
import { isOnPaper, type PlanView } from './PlanView';

const RING = 9;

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
  const name = { words: reportTexts[language].theTrench, style: lettering(9, 'bold', inks.blue) };
  const shapes: Shape[] = [
    ...(await basemapShapes(map, view, pause, 0.55)),
    path(trench.map(polyline).join('') + circle([x, y], RING) + ticks, pen),
    path(circle([x, y], 1.5), { fill: inks.blue }),
    ...(space.place([x, y], [name], { gaps: [20], leaderFrom: RING, leaderColor: inks.blue }) ??
      []),
  ];
  for (const place of map.places) {
    const at = view.toPaper(place.position);
    const label = [{ words: place.name, style: lettering(8, 'sans', inks.pencil) }];
    const placed = isOnPaper(view, at) && space.place(at, label, { gaps: [3, 8, 18] });
    if (placed) shapes.push(path(circle(at, 1.4), { fill: inks.pencil }), ...placed);
  }
  return { width: view.width, height: view.height, shapes: framed([...shapes, ...fixed], view) };
}

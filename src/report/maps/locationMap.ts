import partition from 'lodash/partition';
import type { Place } from '@/basemap/Basemap';
import { landColour } from '@/basemap/basemapStyle';
import { inks, lettering } from '@/drawing/inks';
import { LabelSpace } from '@/drawing/LabelSpace';
import { circle, polyline, rectangle } from '@/drawing/paths';
import { framed, scaleName } from '@/drawing/plan/furniture';
import { linesOnPaper } from '@/drawing/plan/planLines';
import {
  boundsOfView,
  extentOf,
  isOnPaper,
  planView,
  scaleFor,
  type Size,
} from '@/drawing/plan/PlanView';
import { path, text, type Shape, type Xy } from '@/drawing/shapes';
import { textWidth } from '@/drawing/textWidth';
import { reportTexts } from '@/i18n/texts';
import { layoutOf, positionsOf } from '@/trench/layout';
import type { Report } from '../Report';
import { basemapShapes } from './basemapShapes';

/** The coarse data's error of some 300 m is then a millimetre. */
const FINEST = 300_000;
/** Only a stray point makes a trench this wide. The map then shows the part in Norway. */
const COARSEST = 2_000_000;
const RING = 5;
const placeStyle = lettering(6.5, 'sans', inks.pencil);

/** Where in Norway the trench is: its line and a ring, over the coarse national map. North is up. */
export async function locationMap(report: Report, size: Size): Promise<Shape[]> {
  const { records, language, background, pause } = report;
  const positions = positionsOf(records);
  let extent = extentOf(positions, 0);
  if (scaleFor(extent, size, FINEST, RING) > COARSEST)
    extent = extentOf([positions.find((position) => background.covers([position]))!], 0);
  const scale = scaleFor(extent, size, FINEST, RING);
  const view = planView(extent, scale, { ...size, leastHeight: size.height });
  const map = await background.locationMap(boundsOfView(view), () => pause());

  const space = new LabelSpace(size.width, size.height, landColour);
  const centre: Xy = [size.width / 2, size.height / 2];
  const width = textWidth(scaleName(scale), placeStyle) + 4;
  const corner = { x: size.width - width, y: size.height - 9, width, height: 9 };
  space.block(corner);
  space.blockAround(centre, RING);
  const [here, around] = partition(map.places, ({ position }: Place) => {
    const at = view.toPaper(position);
    return Math.hypot(at[0] - centre[0], at[1] - centre[1]) < RING + 4;
  });
  const name = [
    { words: reportTexts[language].theTrench, style: lettering(7, 'bold', inks.blue) },
    ...here.slice(0, 1).map((place) => ({ words: place.name, style: placeStyle })),
  ];
  await pause();
  const trench = layoutOf(records).lines.flatMap((laid) => linesOnPaper(view, laid.path));
  const shapes: Shape[] = [
    ...(await basemapShapes(map, view, pause, 0.45)),
    ...(space.place(centre, name, { gaps: [9] }) ?? []),
    path(trench.map(polyline).join('') + circle(centre, RING), {
      stroke: inks.blue,
      strokeWidth: 1.3,
    }),
    path(circle(centre, 1.3), { fill: inks.blue }),
    path(rectangle(corner), { fill: inks.paper }),
    text(scaleName(scale), [size.width - 2, size.height - 2.5], placeStyle, 'end'),
  ];
  for (const place of around) {
    const at = view.toPaper(place.position);
    const label = [{ words: place.name, style: placeStyle }];
    const placed = isOnPaper(view, at) && space.place(at, label, { gaps: [3, 7] });
    if (placed) shapes.push(...placed, path(circle(at, 1.1), { fill: inks.pencil }));
  }
  return framed(shapes, view);
}

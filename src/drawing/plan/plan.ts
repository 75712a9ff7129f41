import type { Area, Point } from '@/trench/schema';
import { inks, lettering } from '../inks';
import { LabelSpace } from '../LabelSpace';
import { polygon } from '../paths';
import { path, type Drawing, type Paint, type Pause, type Shape, type Xy } from '../shapes';
import type { Canvas, PlanSubject } from './Canvas';
import { dimensionShapes, dimensionsIn } from './dimensions';
import { framed, furniture } from './furniture';
import { areaLabels, areaShapes, cornerLabels } from './planAreas';
import { planLines, tagShapes } from './planLines';
import { accuracyCircles, crossingShapes, markerShapes } from './planPoints';
import type { PlanView } from './PlanView';
import { pointLabels } from './pointLabels';
import { spotsIn } from './spots';

/** What lies under a plan. */
export interface Ground {
  shapes: readonly Shape[];
  /** What labels are backed with. */
  colour: string;
}

export interface PlanOptions {
  view: PlanView;
  ground: Ground;
  /** The details to mark on it. */
  details?: readonly { name: string; points: Point[] }[];
  /** The line whose depths stand in a strip under it. */
  stripLineId?: string;
}

export interface Plan extends Drawing {
  /** The points that had no room for a marker or for their whole label, along the trench. */
  cramped: Point[];
  unnamedAreas: Area[];
}

const DETAIL_MARGIN = 11;
const detailPaint: Paint = { stroke: inks.pencil, strokeWidth: 0.5, dash: [5, 2, 1, 2] };

function detailMarks({ view, space }: Canvas, { details = [] }: PlanOptions): Shape[] {
  return details.flatMap(({ name, points }) => {
    const places = points.map(view.toPaper);
    const [left, right, top, bottom] = [0, 1].flatMap((axis) => {
      const values = places.map((at) => at[axis]!);
      return [Math.min(...values) - DETAIL_MARGIN, Math.max(...values) + DETAIL_MARGIN];
    }) as [number, number, number, number];
    const corners: Xy[] = [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ];
    const label = [{ words: name, style: lettering(6.5, 'bold', inks.pencil) }];
    let placed: Shape[] | undefined;
    for (const corner of corners) placed ??= space.place(corner, label, { gaps: [3, 14, 28] });
    return [path(polygon(corners), detailPaint), ...(placed ?? [])];
  });
}

/** One view of the trench. Labels take their places in the order of how much they matter. */
export async function plan(
  subject: PlanSubject,
  options: PlanOptions,
  pause: Pause,
): Promise<Plan> {
  const { view, ground, stripLineId } = options;
  const space = new LabelSpace(view.width, view.height, ground.colour);
  const canvas = { ...subject, view, space, pause };
  const fixed = furniture(view, space, subject.language);
  const areas = areaShapes(canvas);
  const { reach, band, lines, pipeTags, stretchTags } = await planLines(canvas);
  const crossings = crossingShapes(canvas, reach);
  const { inView, shown, crowded } = await spotsIn(canvas);
  const markers = markerShapes(canvas, shown);
  await pause();
  const circles = accuracyCircles(canvas, shown);
  const dimensions = await dimensionsIn(canvas, reach);
  const labels = [cornerLabels(canvas), await dimensionShapes(canvas, dimensions)];

  const named = await pointLabels(canvas, shown, stripLineId);
  labels.push(named.shapes);
  for (const point of named.cramped) crowded.add(point);
  for (const tag of stretchTags) {
    await pause();
    labels.push(tagShapes(canvas, tag));
  }
  for (const [index, tag] of pipeTags.entries()) {
    await pause();
    labels.push(tagShapes(canvas, tag, (index + 0.6) / pipeTags.length));
  }

  const names = areaLabels(canvas);
  const details = detailMarks(canvas, options);
  const drawn = [ground.shapes, areas, circles, details, band, lines, crossings].flat();
  return {
    width: view.width,
    height: view.height,
    shapes: framed([drawn, ...labels, names.shapes, markers, fixed].flat(), view),
    cramped: inView.filter((point) => crowded.has(point)),
    unnamedAreas: names.unnamed,
  };
}

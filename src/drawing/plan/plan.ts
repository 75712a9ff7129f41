import partition from 'lodash/partition';
import { inks, lettering } from '../inks';
import { LabelSpace } from '../LabelSpace';
import { polygon } from '../paths';
import { path, type Drawing, type Paint, type Shape, type Xy } from '../shapes';
import type { Strand } from '../strands';
import { dimensions } from './dimensions';
import { framed, furniture } from './furniture';
import { areaLabels, areaShapes, cornerLabels } from './planAreas';
import { planLines } from './planLines';
import { markerShapes, pointLabels } from './planPoints';
import type { PlanView } from './PlanView';
import type { Sheet } from './Sheet';
import { spotsIn } from './spots';

export interface Inset {
  name: string;
  view: PlanView;
}

export interface PlanContent extends Omit<Sheet, 'space'> {
  strands: readonly Strand[];
  /** The ground's colour, and then the street map if there is one. */
  background: readonly Shape[];
  /** The detail sheets to mark on this one. */
  insets: readonly Inset[];
}

export interface Plan extends Drawing {
  /** False where points lie too close for each to have its name. */
  allNamed: boolean;
}

const insetPaint: Paint = { stroke: inks.pencil, strokeWidth: 0.5, dash: [5, 2, 1, 2] };

function cornersOf({ view: { bounds } }: Inset, view: PlanView): Xy[] {
  const [left, top] = view.toPaper({ lat: bounds.north, lon: bounds.west });
  const [right, bottom] = view.toPaper({ lat: bounds.south, lon: bounds.east });
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

function insetShapes({ view, space }: Sheet, inset: Inset): Shape[] {
  const corners = cornersOf(inset, view);
  const label = [{ words: inset.name, style: lettering(7, 'bold', inks.pencil) }];
  let placed: Shape[] | undefined;
  for (const corner of corners) placed ??= space.place(corner, label, { gaps: [4, 14] });
  space.avoid([...corners, corners[0]!]);
  return [path(polygon(corners), insetPaint), ...(placed ?? [])];
}

/** One sheet of the plan. Labels take their places in the order of how much they matter. */
export async function plan(content: PlanContent): Promise<Plan> {
  const { records, view, language, pause } = content;
  const sheet = {
    ...content,
    space: new LabelSpace(view.width, view.height, content.background.length > 1),
  };
  const fixed = furniture(view, sheet.space, language);
  const areas = areaShapes(sheet);
  const { band, lines, tags } = await planLines(sheet, content.strands);
  const { shown, crowded } = await spotsIn(records, view, pause);
  const markers = markerShapes(sheet, shown);
  await pause();
  const insets = content.insets.flatMap((inset) => insetShapes(sheet, inset));
  const letters = cornerLabels(sheet);
  const measured = await dimensions(sheet);
  const [sought, plain] = partition(shown, ({ kinds, points }) => kinds[0] ?? points[0]!.ties);
  const callouts = await pointLabels(sheet, sought);
  const codes = await tags();
  const names = await pointLabels(sheet, plain);
  const labels = [letters, callouts.shapes, codes, names.shapes, areaLabels(sheet)].flat();
  const shapes = [content.background, band, areas, insets, lines, measured, labels, markers, fixed];
  return {
    width: view.width,
    height: view.height,
    shapes: framed(shapes.flat(), view),
    allNamed: callouts.allNamed && names.allNamed && crowded.length === 0,
  };
}

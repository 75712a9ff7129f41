import { inks, lettering } from '../inks';
import { LabelSpace } from '../LabelSpace';
import { polygon } from '../paths';
import { path, type Drawing, type Paint, type Shape } from '../shapes';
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

function insetShapes({ view, space }: Sheet, { name, view: { bounds } }: Inset): Shape[] {
  const [left, top] = view.toPaper({ lat: bounds.north, lon: bounds.west });
  const [right, bottom] = view.toPaper({ lat: bounds.south, lon: bounds.east });
  const corners = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ] as const;
  const label = [{ words: name, style: lettering(7, 'bold', inks.pencil) }];
  let placed: Shape[] | undefined;
  for (const corner of corners) placed ??= space.place(corner, label, { gaps: [3] });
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
  const letters = cornerLabels(sheet);
  const measured = await dimensions(sheet);
  const names = await pointLabels(sheet, shown);
  const labels = [...letters, ...names.shapes, ...(await tags()), ...areaLabels(sheet)];
  const insets = content.insets.flatMap((inset) => insetShapes(sheet, inset));
  const shapes = [content.background, band, areas, insets, lines, measured, labels, markers, fixed];
  return {
    width: view.width,
    height: view.height,
    shapes: framed(shapes.flat(), view),
    allNamed: names.allNamed && crowded.length === 0,
  };
}

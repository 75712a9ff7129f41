import uniq from 'lodash/uniq';
import { planSubject } from '@/drawing/plan/Canvas';
import { depthStrip } from '@/drawing/plan/depthStrip';
import { scaleName } from '@/drawing/plan/furniture';
import { plan, type Plan, type PlanOptions } from '@/drawing/plan/plan';
import { EDGE, extentOf, planView, scaleFor, shows, type PlanView } from '@/drawing/plan/PlanView';
import { detailsOf, framedPositions, type Detail } from '@/drawing/plan/planViews';
import { stripsOf } from '@/drawing/plan/strips';
import { formatNumber, joined } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts';

import { lineName } from '@/trench/names';
import { emptyTables } from '@/trench/records';
import type { Point } from '@/trench/schema';
import { body, type Block } from '../layout/Flow';
import { groundShape } from '../maps/basemapShapes';
import { bundledMap, groundOf, type CreditedGround } from '../maps/groundOf';
import type { Report } from '../Report';

/** With a street map, one plan shows at least this much round the trench. */
const STREET_MARGIN_M = 20;
const MOST_STRIP_DETAILS = 12;
export const detailFrame = { width: body.width, height: 300, leastHeight: 150 };
const stripFrame = { width: body.width, height: 330, leastHeight: 100 };
const surroundingsFrame = { width: body.width, height: 220, leastHeight: 220 };

/** The plan on page 1. */
export interface FirstPlan {
  view: PlanView;
  ground: CreditedGround;
}

export async function drawPlan(report: Report, options: PlanOptions): Promise<Plan> {
  const made = await plan(report.subject, options, () => report.pause());
  for (const area of report.unnamedAreas)
    if (!made.unnamedAreas.includes(area)) report.unnamedAreas.delete(area);
  return made;
}

export function planHeading({ flow, language }: Report, title: string, view: PlanView): void {
  flow.heading(title, reportTexts[language].scale(scaleName(view.scale)));
}

/** Without a map of its own, a closer plan has the first one's tint. */
async function closerGround(
  report: Report,
  view: PlanView,
  first: FirstPlan,
): Promise<CreditedGround> {
  const own = await groundOf(report, view);
  if (own.kind !== 'plain' || first.ground.kind !== 'plain') return own;
  return { ...first.ground, shapes: [groundShape(view, first.ground.colour)] };
}

/** The blocks stay together, over a note of what page 1 has not said. */
function addNoted(report: Report, blocks: Block[], notes: (string | false)[]): void {
  const { flow } = report;
  const note = joined(notes, ' ');
  const all = note ? [...blocks, flow.note(note)] : blocks;
  all.forEach((block, i) => (i < all.length - 1 ? flow.lead(block) : flow.add(block)));
}

const creditOf = (ground: CreditedGround, first: FirstPlan): string | false =>
  ground.kind !== 'plain' && ground.kind !== first.ground.kind && ground.note;

const span = (points: readonly Point[]): string =>
  joined(uniq([points[0]?.name, points.at(-1)?.name]), '–');

/** The strips of a long trench, each with its depths beneath. Gives the details that they need. */
export async function addStrips(report: Report, first: FirstPlan): Promise<Detail[]> {
  const { records, language, subject, pause } = report;
  const t = reportTexts[language];
  const strips = await stripsOf(records, first.view, stripFrame, () => pause());

  const details: Detail[] = [];
  const seen = new Set<Point>();
  for (const [index, strip] of strips.entries()) {
    await pause(index / strips.length);
    const { line, view, fromM, toM, stations } = strip;
    const own = new Set(stations.map(({ point }) => point));
    const ground = await closerGround(report, view, first);
    const made = await drawPlan(report, { view, ground, stripLineId: line.id });
    const cramped = made.cramped.filter(
      (point) => own.has(point) || (point.lineId !== line.id && shows(view, point, EDGE / 2)),
    );
    const fresh = cramped.filter((point) => !seen.has(point));
    const closer = details.length < MOST_STRIP_DETAILS ? detailsOf(fresh, view, detailFrame) : [];
    details.push(...closer);
    for (const point of closer.flatMap(({ points }) => points)) seen.add(point);

    const metres = [fromM, toM].map((alongM) => formatNumber(alongM, language, 0)).join('–');
    const extent = joined([span([...own]), !!report.length && t.fromStart(metres)]);
    planHeading(report, `${lineName(line, language)}: ${extent}`, view);
    const depths = depthStrip(subject, strip);
    addNoted(report, depths ? [made, depths] : [made], [
      creditOf(ground, first),
      cramped.length > 0 && (cramped.every((point) => seen.has(point)) ? t.seeCloser : t.noRoom),
    ]);
  }
  return details;
}

export async function addDetails(
  report: Report,
  first: FirstPlan,
  details: Detail[],
): Promise<void> {
  const t = reportTexts[report.language];
  for (const [index, { view, points }] of details.entries()) {
    const ground = await closerGround(report, view, first);
    const made = await drawPlan(report, { view, ground });
    planHeading(
      report,
      `${t.detail(index + 1)}: ${points.length > 4 ? span(points) : joined(points.map(({ name }) => name))}`,
      view,
    );
    const lacksRoom = made.cramped.some((point) => points.includes(point));
    addNoted(report, [made], [creditOf(ground, first), lacksRoom && t.noRoom]);
  }
}

/** Where the plan on page 1 is too close to show the streets round the trench. */
export async function addSurroundings(report: Report, { view: close }: FirstPlan): Promise<void> {
  const { records, language } = report;
  const { lines, points, areas } = records;
  const extent = extentOf(framedPositions(records), close.turnDeg);
  const margin = 2 * STREET_MARGIN_M;
  const wide = { ...extent, width: extent.width + margin, height: extent.height + margin };
  if (scaleFor(wide, close, close.scale, 0) === close.scale) return;
  const view = planView(wide, scaleFor(wide, surroundingsFrame, close.scale, 0), surroundingsFrame);
  const ground = await bundledMap(report, view);
  if (ground.kind !== 'streets') return;
  // With no readings a fitted point would get its accuracy circle back.
  const bare = planSubject(
    {
      ...emptyTables,
      lines,
      areas,
      points: points.map((point) => ({ ...point, accuracyM: undefined })),
    },
    language,
  );
  planHeading(report, reportTexts[language].surroundings, view);
  addNoted(report, [await plan(bare, { view, ground }, () => report.pause())], [ground.note]);
}

import uniq from 'lodash/uniq';
import { lettering } from '@/drawing/inks';
import { depthStrip } from '@/drawing/plan/depthStrip';
import { scaleName } from '@/drawing/plan/furniture';
import { legend, type LegendEntry } from '@/drawing/plan/legend';
import { plan, type Plan, type PlanOptions } from '@/drawing/plan/plan';
import {
  EDGE,
  extentOf,
  planView,
  scaleFor,
  shows,
  type Frame,
  type PlanView,
} from '@/drawing/plan/PlanView';
import { detailsOf, framedPositions, wholeView, type Detail } from '@/drawing/plan/planViews';
import { COARSEST_WHOLE, stripsOf } from '@/drawing/plan/strips';
import { group, text, type Shape } from '@/drawing/shapes';
import { formatNumber, joined } from '@/i18n/format';
import { contentTexts } from '@/i18n/texts/contents';
import { creditTexts } from '@/i18n/texts/credits';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { lineName } from '@/trench/names';
import type { Point, Position } from '@/trench/schema';
import { body, HEADING_ROOM, type Block, type Flow } from '../layout/Flow';
import { bundledMap, groundOf, type CreditedGround } from '../maps/groundOf';
import type { Report } from '../Report';
import { findingTable } from './whereToFind';

/** With a street map, one plan shows at least this much round the trench. */
const STREET_MARGIN_M = 20;
/** Three lines of small print under the legend. */
const NOTE_ROOM = 31;
/** The most of page 1 that is kept for the stop valves. */
const VALVE_ROOM = 130;
/** Page 1 always has this much of it, and the parts get the rest where its scale is as good. */
const LEAST_PLAN = 250;
const MOST_STRIP_DETAILS = 12;
const frames = {
  detail: { width: body.width, height: 300, leastHeight: 170 },
  strip: { width: body.width, height: 330, leastHeight: 100 },
} satisfies Record<string, Frame>;

/** The entries side by side, in as many rows as it takes. */
function legendBlock({ faces }: Flow, entries: readonly LegendEntry[]): Block {
  const style = lettering(7);
  const shapes: Shape[] = [];
  let [x, y] = [0, 9];
  for (const { sample, width, name } of entries) {
    const taken = width + 3 + faces.sans.width(name, style.size);
    if (x + taken > body.width) [x, y] = [0, y + 12];
    shapes.push(group([sample], { at: [x, y] }), text(name, [x + width + 3, y + 2.5], style));
    x += taken + 11;
  }
  return { height: y + 6, shapes };
}

function depthsNote({ records, language, subject: { usualSurface } }: Report): string {
  if (records.depths.length === 0) return '';
  const from = usualSurface && terms[language].measuredFrom[usualSurface];
  return reportTexts[language].depthsAre(
    from ? ` ${contentTexts[language].measuredFrom(from)}` : '',
  );
}

async function drawn(
  report: Report,
  options: Omit<PlanOptions, 'ground'> & { ground?: CreditedGround },
): Promise<Plan & { ground: CreditedGround }> {
  const ground = options.ground ?? (await groundOf(report, options.view));
  const made = await plan(report.subject, { ...options, ground }, () => report.pause());
  for (const area of report.unnamedAreas)
    if (!made.unnamedAreas.includes(area)) report.unnamedAreas.delete(area);
  return { ...made, ground };
}

function heading({ flow, language }: Report, title: string, { scale }: PlanView): void {
  flow.heading(title, reportTexts[language].scale(scaleName(scale)));
}

const span = (points: readonly Point[]): string =>
  joined(uniq([points[0]?.name, points.at(-1)?.name]), '–');

/** Adds a later plan, with a note only of what the first one does not say. */
function addLater(
  report: Report,
  blocks: Block[],
  ground: CreditedGround,
  first: CreditedGround,
  lacksRoom: boolean,
): void {
  const { flow, language } = report;
  const note = joined(
    [
      ground.hasStreets && !first.hasStreets && ground.note,
      lacksRoom && reportTexts[language].noRoom,
    ],
    ' ',
  );
  const all = note ? [...blocks, flow.note(note)] : blocks;
  all.forEach((block, i) => (i < all.length - 1 ? flow.lead(block) : flow.add(block)));
}

/** The strips of a long trench, each with its depths beneath. Gives the details that they need. */
async function addStrips(
  report: Report,
  whole: PlanView,
  first: CreditedGround,
): Promise<Detail[]> {
  const { records, language, subject, pause } = report;
  const t = reportTexts[language];
  const strips = await stripsOf(records, whole, frames.strip, () => pause());
  const details: Detail[] = [];
  for (const [index, strip] of strips.entries()) {
    await pause(index / strips.length);
    const { line, view, fromM, toM, stations } = strip;
    const own = new Set(stations.map(({ point }) => point));
    const made = await drawn(report, { view, stripLineId: line.id });
    const cramped = made.cramped.filter(
      (point) => own.has(point) || (point.lineId !== line.id && shows(view, point, EDGE / 2)),
    );
    const closer =
      details.length < MOST_STRIP_DETAILS ? detailsOf(cramped, view, frames.detail) : [];
    details.push(...closer);
    const depths = depthStrip(subject, strip);
    const metres = [fromM, toM].map((alongM) => formatNumber(alongM, language, 0)).join('–');
    heading(report, `${lineName(line, language)}: ${t.fromStart(metres)}`, view);
    addLater(
      report,
      depths ? [made, depths] : [made],
      made.ground,
      first,
      cramped.length > 0 && closer.length === 0,
    );
  }
  return details;
}

/** Where the plan on page 1 is too close to show the streets round the trench. */
async function addSurroundings(
  report: Report,
  positions: Position[],
  whole: PlanView,
): Promise<void> {
  const extent = extentOf(positions, whole.turnDeg);
  const [width, height] = [extent.width, extent.height].map((size) => size + 2 * STREET_MARGIN_M);
  const wide = { ...extent, width: width!, height: height! };
  if (scaleFor(wide, whole, whole.scale, 0) === whole.scale) return;
  const frame = { width: body.width, height: 220, leastHeight: 220 };
  const view = planView(wide, scaleFor(wide, frame, whole.scale, 0), frame);
  const ground = await bundledMap(report, view);
  if (!ground.hasStreets) return;
  const bare = { ...report.subject, partsAt: new Map(), depthsAt: new Map(), crossings: [] };
  heading(report, reportTexts[report.language].surroundings, view);
  report.flow.lead(
    await plan({ ...bare, records: { ...bare.records, readings: [] } }, { view, ground }, () =>
      report.pause(),
    ),
  );
  report.flow.add(report.flow.note(ground.note));
}

/** `roomWith` gives the height left for the plan beside so many rows of the table of parts. */
function firstView(
  { records }: Report,
  positions: Position[],
  roomWith: (rows: number) => number,
  { valves, all }: { valves: number; all: number },
): PlanView {
  const viewIn = (height: number, leastHeight = height): PlanView =>
    wholeView(records, positions, { width: body.width, height, leastHeight });
  const withFirst = Math.max(roomWith(valves || Math.min(all, 1)), roomWith(0) - VALVE_ROOM);
  const largest = viewIn(Math.max(LEAST_PLAN, withFirst), LEAST_PLAN);
  const withAll = roomWith(Math.min(all, 30));
  if (withAll < LEAST_PLAN) return largest;
  const filling = viewIn(withAll);
  // A long trench is read from its strips, so its parts may cost it some scale.
  return filling.scale <= largest.scale || largest.scale > COARSEST_WHOLE ? filling : largest;
}

/**
 * The rest of page 1, which is the plan with its legend and where to find the stop valve, and
 * then the closer plans that follow it.
 */
export async function plans(report: Report): Promise<void> {
  const { flow, records, language, subject, pause } = report;
  const t = reportTexts[language];
  const positions = framedPositions(records);
  if (positions.length === 0) return flow.add(flow.note(t.noPoints));
  const key = legendBlock(flow, legend(subject));
  const { table, valves, all } = findingTable(report);
  await pause();

  const view = firstView(
    report,
    positions,
    (rows) =>
      flow.room -
      HEADING_ROOM -
      key.height -
      NOTE_ROOM -
      (rows && HEADING_ROOM + table.heightOf(rows)),
    { valves, all },
  );
  const isLong = view.scale > COARSEST_WHOLE;

  let first = await drawn(report, { view });
  const { ground } = first;
  let details = isLong ? [] : detailsOf(first.cramped, view, frames.detail);
  if (details.length > 0) {
    const marks = details.map(({ points }, i) => ({ name: t.detail(i + 1), points }));
    first = await drawn(report, { view, ground, details: marks });
  }
  heading(report, t.plan, view);
  flow.lead(first);
  flow.lead(key);
  const notes = [
    depthsNote(report),
    subject.strands.length > 1 && t.sideBySide,
    first.cramped.length > 0 && (isLong || details.length > 0 ? t.seeCloser : t.noRoom),
    ground.note,
    report.inNorway && `${t.location}: ${creditTexts[language].overview}.`,
  ];
  flow.add(flow.note(joined(notes, ' ')));
  if (all > 0) {
    flow.heading(t.atPoints);
    await table.addTo(flow, () => pause());
  }

  if (isLong) details = await addStrips(report, view, ground);
  for (const [index, detail] of details.entries()) {
    const made = await drawn(report, { view: detail.view });
    heading(report, `${t.detail(index + 1)}: ${span(detail.points)}`, detail.view);
    addLater(
      report,
      [made],
      made.ground,
      ground,
      made.cramped.some((point) => detail.points.includes(point)),
    );
  }
  if (ground.hasStreets && !isLong) await addSurroundings(report, positions, view);
}

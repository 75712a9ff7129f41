import { lettering } from '@/drawing/inks';
import { legend, type LegendEntry } from '@/drawing/plan/legend';
import type { Frame, PlanView } from '@/drawing/plan/PlanView';
import { detailsOf, framedPositions, wholeViews } from '@/drawing/plan/planViews';
import { COARSEST_WHOLE } from '@/drawing/plan/strips';
import { group, text, type Shape } from '@/drawing/shapes';
import { joined } from '@/i18n/format';
import { contentTexts, creditTexts, reportTexts, terms } from '@/i18n/texts';
import { distanceM } from '@/trench/geometry';
import { body, HEADING_ROOM, type Block } from '../layout/Flow';
import { groundOf } from '../maps/groundOf';
import { typefaces } from '../pdf/Typeface';
import type { Report } from '../Report';
import {
  addDetails,
  addStrips,
  addSurroundings,
  detailFrame,
  drawPlan,
  planHeading,
} from './closerPlans';
import { findingTable } from './whereToFind';

/** Three lines of small print under the legend. */
const NOTE_ROOM = 31;
/** The most of page 1 that is kept for the stop valves. */
const VALVE_ROOM = 130;
/** Page 1 always has this much of it, and the parts get the rest where its scale is as good. */
const LEAST_PLAN = 250;

/** The entries side by side, in as many rows as it takes. */
function legendBlock(entries: readonly LegendEntry[]): Block {
  const style = lettering(7);
  const shapes: Shape[] = [];
  let [x, y] = [0, 9];
  for (const { sample, width, name } of entries) {
    const taken = width + 3 + typefaces.sans.width(name, style.size);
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
    from ? `, ${contentTexts[language].measuredFrom(from)}` : '',
  );
}

/** `roomWith` gives the height left for the plan beside so many rows of the table of parts. */
function firstView(
  viewOf: (frame: Frame) => PlanView,
  roomWith: (rows: number) => number,
  { valves, all }: { valves: number; all: number },
): PlanView {
  const viewIn = (height: number, leastHeight = height): PlanView =>
    viewOf({ width: body.width, height, leastHeight });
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
  const key = legendBlock(legend(subject));
  await pause();
  const { table, valves, all } = findingTable(report);
  await pause();

  const view = firstView(
    await wholeViews(records, positions, () => pause()),
    (rows) =>
      flow.room -
      HEADING_ROOM -
      key.height -
      NOTE_ROOM -
      (rows && HEADING_ROOM + table.heightOf(rows)),
    { valves, all },
  );
  const isLong = view.scale > COARSEST_WHOLE;

  const ground = await groundOf(report, view);
  let made = await drawPlan(report, { view, ground });
  const details = isLong ? [] : detailsOf(made.cramped, view, detailFrame);
  if (details.length > 0) {
    const marks = details.map(({ points }, i) => ({ name: t.detail(i + 1), points }));
    made = await drawPlan(report, { view, ground, details: marks });
  }
  planHeading(report, t.plan, view);
  flow.lead(made);
  flow.lead(key);
  const hasStrips =
    isLong && records.points.some((point) => distanceM(point, records.points[0]!) > 0);
  const notes = [
    depthsNote(report),
    subject.strands.length > 1 && t.sideBySide,
    hasStrips ? t.seeStrips : made.cramped.length > 0 && (details[0] ? t.seeCloser : t.noRoom),
    ground.note,
    report.inNorway && `${t.location}: ${creditTexts[language].overview}.`,
  ];
  flow.add(flow.note(joined(notes, ' ')));
  if (all > 0) {
    flow.heading(t.atPoints);
    await table.addTo(flow, () => pause());
  }

  const first = { view, ground };
  await addDetails(report, first, hasStrips ? await addStrips(report, first) : details);
  if (ground.kind === 'streets' && !isLong) await addSurroundings(report, first);
}

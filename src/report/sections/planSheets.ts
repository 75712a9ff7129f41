import sumBy from 'lodash/sumBy';
import { areaColours, landColour } from '@/basemap/basemapStyle';
import { lettering } from '@/drawing/inks';
import { scaleName } from '@/drawing/plan/furniture';
import { legend } from '@/drawing/plan/legend';
import { plan } from '@/drawing/plan/plan';
import type { PlanView } from '@/drawing/plan/PlanView';
import { closeViews, viewOfAll, withSurroundings } from '@/drawing/plan/planViews';
import { text, type Shape } from '@/drawing/shapes';
import { strandsOf } from '@/drawing/strands';
import { lines } from '@/i18n/format';
import { creditTexts } from '@/i18n/texts/credits';
import { reportTexts } from '@/i18n/texts/report';
import { boundsOf } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import { body, Flow } from '../layout/Flow';
import { legendBlocks } from '../layout/legendBlocks';
import { basemapShapes, groundShape } from '../maps/basemapShapes';
import type { Report } from '../Report';
import type { PlanBackground } from '../ReportBackground';

/** With a street map, the first sheet shows at least this much round the trench. */
const STREET_MARGIN_M = 20;
/** The heading, the legend's title and three lines of notes. */
const AROUND_DRAWING = 21 + 18 + 37;

async function backgroundOf(report: Report, view: PlanView): Promise<PlanBackground> {
  return report.inNorway
    ? report.background.plan(view.bounds, () => report.pause())
    : { level: 'none' };
}

async function drawn(
  background: PlanBackground,
  view: PlanView,
  { language, pause }: Report,
): Promise<{ shapes: Shape[]; note: string }> {
  const t = reportTexts[language];
  if (background.level === 'none') return { shapes: [], note: t.noBackground };
  if (background.level === 'street') {
    const shapes = await basemapShapes(background.map, view, pause, view.scale > 2500 ? 0.5 : 1);
    return { shapes, note: `${t.background} ${creditTexts[language].streets}` };
  }
  const ground = background.ground === 'land' ? landColour : areaColours.builtUp;
  return { shapes: [groundShape(view, ground)], note: t.coarseBackground[background.ground] };
}

/** The plan, and its details. Each fills a page, with its own legend. */
export async function planSheets(report: Report): Promise<void> {
  const { records, language, pause } = report;
  const flow = new Flow(report.flow.faces, language);
  const t = reportTexts[language];
  const key = legendBlocks(flow, legend(records, language), 4);
  const size = { width: body.width, height: body.height - AROUND_DRAWING - sumBy(key, 'height') };
  const bounds = boundsOf(positionsOf(records));
  if (!bounds) return;
  const wide = viewOfAll(bounds, size, STREET_MARGIN_M);
  const streets = await backgroundOf(report, wide);
  const close = await closeViews(records, bounds, size, pause);
  const views = streets.level === 'street' ? withSurroundings(wide, close) : close;
  await pause();
  const strands = strandsOf(records);
  const sheets = views.map((view, index) => ({ view, name: index ? t.detail(index) : t.plan }));

  for (const [index, { view, name }] of sheets.entries()) {
    await pause(index / sheets.length);
    const found =
      index === 0 && streets.level === 'street' ? streets : await backgroundOf(report, view);
    const { shapes: background, note } = await drawn(found, view, report);
    const insets = index === 0 ? sheets.slice(1) : [];
    const drawing = await plan({ records, language, view, pause, strands, background, insets });
    flow.breakPage();
    flow.heading(name, t.scale(scaleName(view.scale)));
    flow.add(drawing);
    flow.add({ height: 18, shapes: [text(t.legend, [0, 13], lettering(8, 'bold'))] });
    for (const row of key) flow.add(row);
    flow.add(
      flow.note(
        lines([note, strands.length > 1 && t.sideBySide, !drawing.allNamed && t.notAllNamed]),
      ),
    );
  }
  report.flow.insertAfterFirstPage(flow.pages);
}

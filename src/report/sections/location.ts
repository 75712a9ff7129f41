import { scaleName } from '@/drawing/plan/furniture';
import { viewOfAll } from '@/drawing/plan/planViews';
import { creditTexts } from '@/i18n/texts/credits';
import { reportTexts } from '@/i18n/texts/report';
import { boundsOf } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import { body } from '../layout/Flow';
import { locationMap } from '../maps/locationMap';
import type { Report } from '../Report';

const size = { width: body.width, height: 200 };
/** Gives 1:200 000, where the coarse data's error of some 300 m is 1.5 mm. */
const MARGIN_M = 4000;
/** Only a stray point makes a trench this wide. The map then shows the part in Norway. */
const COARSEST = 1_000_000;

export async function location(report: Report): Promise<void> {
  const { flow, records, language, background, pause } = report;
  const t = reportTexts[language];
  const positions = positionsOf(records);
  if (!report.inNorway) return flow.add(flow.note(positions[0] ? t.noLocationMap : t.noPoints));
  let view = viewOfAll(boundsOf(positions)!, size, MARGIN_M);
  if (view.scale > COARSEST) {
    const inNorway = positions.find((position) => background.covers([position]))!;
    view = viewOfAll(boundsOf([inNorway])!, size, MARGIN_M);
  }
  const map = await background.locationMap(view.bounds, () => pause());
  flow.heading(t.location, scaleName(view.scale));
  flow.lead(await locationMap(records, view, map, language, pause));
  flow.add(flow.note(`${t.locationNote} ${creditTexts[language].overview}`));
}

import { scaleName } from '@/drawing/plan/furniture';
import { locationMap } from '@/drawing/plan/locationMap';
import { viewOfAll } from '@/drawing/plan/planViews';
import { creditTexts } from '@/i18n/texts/credits';
import { reportTexts } from '@/i18n/texts/report';
import { boundsOf } from '@/trench/geometry';
import { positionsOf } from '@/trench/layout';
import { body } from '../layout/Flow';
import type { Report } from '../Report';

const size = { width: body.width, height: 200 };
/** Gives 1:200 000, where the coarse data's error of some 300 m is 1.5 mm. */
const MARGIN_M = 4000;

export async function location(report: Report): Promise<void> {
  const { flow, records, language, background, pause } = report;
  const t = reportTexts[language];
  const bounds = boundsOf(positionsOf(records));
  if (!bounds || !report.inNorway)
    return flow.add(flow.note(bounds ? t.noLocationMap : t.noPoints));
  const view = viewOfAll(bounds, size, MARGIN_M);
  const map = await background.locationMap(view.bounds, () => pause());
  flow.heading(t.location, scaleName(view.scale));
  flow.lead(await locationMap(records, view, map, language, pause));
  flow.add(flow.note(`${t.locationNote} ${creditTexts[language].overview}`));
}

import { areaColours, landColour } from '@/basemap/basemapStyle';
import { inks } from '@/drawing/inks';
import type { Ground } from '@/drawing/plan/plan';
import { boundsOfView, POINTS_PER_METRE, type PlanView } from '@/drawing/plan/PlanView';
import { group } from '@/drawing/shapes';
import { creditTexts, reportTexts } from '@/i18n/texts';
import { underlaysOf } from '@/trench/underlay';
import type { Report } from '../Report';
import { basemapShapes, groundShape } from './basemapShapes';

/** A pinned picture may be this many times wider than the paper. Beyond that it is only a blur. */
const MOST_ENLARGED = 200;
/** With more photos than this, the map's sharpest copy would not fit in an 8 MB e-mail. */
const MOST_PHOTOS_BESIDE = 24;

export interface CreditedGround extends Ground {
  /** What it is, or that there is none. */
  note: string;
  /** A plain one is the same all over. */
  kind: 'pinned' | 'streets' | 'plain';
}

async function pinnedMap(report: Report, view: PlanView): Promise<CreditedGround | undefined> {
  const underlay = underlaysOf(report.records).at(-1);
  if (!underlay || underlay.attachment.damaged) return undefined;
  const { attachment, corners, widthPx, metresPerPx, turnDeg } = underlay;
  const width = (widthPx * metresPerPx * POINTS_PER_METRE) / view.scale;
  const size = report.records.photos.length > MOST_PHOTOS_BESIDE ? 'page' : 'underlay';
  const picture = width < MOST_ENLARGED * view.width && (await report.pictureOf(attachment, size));
  if (!picture) return undefined;
  const shape = group([], {
    picture: { ...picture, pale: true },
    at: view.toPaper(corners[0]),
    turnDeg: turnDeg + view.turnDeg,
    scale: width / picture.width,
  });
  const note = reportTexts[report.language].pinnedMap(attachment.title);
  return { shapes: [shape], colour: inks.paper, note, kind: 'pinned' };
}

export async function bundledMap(report: Report, view: PlanView): Promise<CreditedGround> {
  const { language, background, pause } = report;
  const t = reportTexts[language];
  const found = report.inNorway && (await background.plan(boundsOfView(view), () => pause()));
  if (!found || found.level === 'none')
    return { shapes: [], colour: inks.paper, note: t.noBackground, kind: 'plain' };
  if (found.level === 'street') {
    const shapes = await basemapShapes(found.map, view, pause, view.scale > 2500 ? 0.5 : 1);
    const note = `${t.background} ${creditTexts[language].streets}.`;
    return { shapes, colour: landColour, note, kind: 'streets' };
  }
  const colour = found.ground === 'land' ? landColour : areaColours.builtUp;
  return { shapes: [groundShape(view, colour)], colour, note: t.noStreetMap, kind: 'plain' };
}

/** What lies under a plan: the pinned site map, or else what the bundled map has. */
export async function groundOf(report: Report, view: PlanView): Promise<CreditedGround> {
  return (await pinnedMap(report, view)) ?? bundledMap(report, view);
}

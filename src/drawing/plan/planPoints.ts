import { formatTaped } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { inks, lettering } from '../inks';
import { symbolShape } from '../installationStyle';
import type { LabelLine } from '../LabelSpace';
import { circle } from '../paths';
import { path, type Shape, type Xy } from '../shapes';
import { shortened } from '../textWidth';
import type { Sheet } from './Sheet';
import type { Spot } from './spots';

export const SYMBOL_SIZE = 6.5;
const DOT_RADIUS = 2;
const LABEL_WIDTH = 170;
const MOST_NAMES = 3;
const MOST_TIES = 3;

export function dotShape(places: readonly Xy[]): Shape {
  const dots = places.map((at) => circle(at, DOT_RADIUS)).join('');
  return path(dots, { fill: inks.paper, stroke: inks.ink, strokeWidth: 0.8 });
}

export function markerShapes({ space }: Sheet, spots: readonly Spot[]): Shape[] {
  for (const { at, kinds } of spots)
    space.blockAround(at, kinds[0] ? SYMBOL_SIZE + 1.5 : DOT_RADIUS);
  return [
    dotShape(spots.filter(({ kinds }) => !kinds[0]).map(({ at }) => at)),
    // Backwards, so that the most sought lies on top.
    ...spots
      .flatMap(({ at, kinds }) => (kinds[0] ? symbolShape(kinds[0], at, SYMBOL_SIZE) : []))
      .reverse(),
  ];
}

const line = (words: string, style: LabelLine['style']): LabelLine => ({
  words: shortened(words, style, LABEL_WIDTH),
  style,
});

/** What a marker's label may say, the fullest first. */
function labelsOf({ points, kinds }: Spot, language: Language): LabelLine[][] {
  const more = points.length > MOST_NAMES ? ` +${points.length - MOST_NAMES}` : '';
  const names =
    points
      .slice(0, MOST_NAMES)
      .map(({ name }) => name)
      .join(', ') + more;
  const bare = [line(names, lettering(7, 'mono'))];
  const ties = points.flatMap((point) => point.ties ?? []).slice(0, MOST_TIES);
  if (kinds.length + ties.length === 0) return [bare];
  const what = kinds.map((kind) => terms[language].pointKind[kind]).join(', ');
  const named = [line(`${names} ${what}`, lettering(8, 'bold'))];
  const tieLines = ties.map(({ from, distanceM }) =>
    line(reportTexts[language].tie(formatTaped(distanceM, language), from), lettering(7)),
  );
  return [[...named, ...tieLines], named, bare];
}

export interface PointLabels {
  shapes: Shape[];
  allNamed: boolean;
}

export async function pointLabels(sheet: Sheet, spots: readonly Spot[]): Promise<PointLabels> {
  const shapes: Shape[] = [];
  let allNamed = true;
  for (const spot of spots) {
    await sheet.pause();
    const placing = spot.kinds[0]
      ? { gaps: [16, 26, 38, 54, 74], leaderFrom: SYMBOL_SIZE }
      : { gaps: [9, 14, 22, 32, 44], leaderFrom: DOT_RADIUS };
    let placed: Shape[] | undefined;
    for (const label of labelsOf(spot, sheet.language)) {
      placed ??= sheet.space.place(spot.at, label, placing);
    }
    if (placed) shapes.push(...placed);
    else allNamed = false;
  }
  return { shapes, allNamed };
}

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { joined } from '@/i18n/format';
import { contentTexts, reportTexts, terms } from '@/i18n/texts';
import { pipeCode } from '@/trench/names';
import type { Depth, Point, PointInstallation } from '@/trench/schema';
import { lettering } from '../inks';

import type { LabelLine } from '../LabelSpace';
import type { Lettering, Shape } from '../shapes';
import { shortened, textWidth } from '../textWidth';
import type { Canvas, PlanSubject } from './Canvas';
import type { Spot } from './spots';

const LABEL_WIDTH = 170;
/** A part's depth follows its name on a line up to this wide, and else stands under it. */
const SHORT_LINE = 100;
const [MOST_NAMES, MOST_PARTS, MOST_DEPTHS] = [3, 3, 6];
const nameStyle = lettering(7.5, 'bold');
const depthStyle = lettering(7, 'mono');

const line = (words: string, style: Lettering): LabelLine => ({
  words: shortened(words, style, LABEL_WIDTH),
  style,
});

/** "170 cm", and how it was measured where that is not as the note under the plan says. */
export function depthFigure({ language, usualSurface }: PlanSubject, depth: Depth): string {
  const t = reportTexts[language];
  const { measuredFrom } = depth;
  const surface = measuredFrom
    ? contentTexts[language].measuredFrom(terms[language].measuredFrom[measuredFrom])
    : t.surfaceUnknown;
  const reference = depth.reference !== 'top_of_pipe' && t.shortReference[depth.reference];
  const differs = usualSurface ? measuredFrom !== usualSurface : measuredFrom === 'foundation_top';
  return joined([`${depth.depthCm} cm`, reference, differs && surface], ' ');
}

/** A line for each depth to a pipe. Pipes of one type at one depth share a line. */
function depthLines(canvas: Canvas, depths: Depth[]): LabelLine[] {
  const { records, language } = canvas;
  const pipes = records.linearInstallations;
  const places = new Map(pipes.map(({ id }, place) => [id, place]));
  const measured = sortBy(
    depths.map((depth) => ({
      place: places.get(depth.installationId ?? '') ?? pipes.length,
      words: depthFigure(canvas, depth),
      depthCm: depth.depthCm,
    })),
    // Where the label is cut short, the one that a bucket meets first must be on it.
    depths.length > MOST_DEPTHS ? 'depthCm' : 'place',
  );
  const alike = groupBy(measured, ({ place, words }) => `${pipes[place]?.type} ${words}`);
  return Object.values(alike).map((same) => {
    const { place, words } = same[0]!;
    const type = pipes[place]?.type;
    if (!type) return line(words, depthStyle);
    const own = uniq(same.map((each) => pipes[each.place]!));
    const name =
      own.length === pipes.filter((pipe) => pipe.type === type).length
        ? terms[language].linearCode[type]
        : joined(own.map((pipe) => pipeCode(records, pipe, language))) + ':';
    return { words: `${shortened(name, depthStyle, 100)} ${words}`, style: depthStyle };
  });
}

const rest = (count: number): LabelLine[] => (count > 0 ? [line(`+${count}`, depthStyle)] : []);

/** What a marker's label says, and shorter ones for want of room. */
function labelsOf(
  canvas: Canvas,
  { points, hidden, parts }: Spot,
  inStrip: boolean,
): { whole: LabelLine[]; cut: LabelLine[][] } {
  const { language, depthsAt } = canvas;
  const more = points.length > MOST_NAMES && `+${points.length - MOST_NAMES}`;
  const namesOf = (some: Point[]): string => joined(some.map(({ name }) => name));
  const near = hidden.length > 0 && hidden.length < MOST_NAMES && `(${namesOf(hidden)})`;
  const names = joined([namesOf(points.slice(0, MOST_NAMES)), more, near], ' ');
  const bare = [line(names, nameStyle)];
  const depths = points.flatMap(({ id }) => depthsAt.get(id) ?? []);
  if (parts.length + depths.length === 0) return { whole: bare, cut: [] };

  function partLines(part: PointInstallation, index: number): LabelLine[] {
    const own = depths.find(({ partId }) => partId === part.id);
    const what = joined([terms[language].pointKind[part.kind], part.owner]);
    const name = line(index === 0 ? `${names} ${what}` : what, nameStyle);
    if (!own) return [name];
    const depth = depthFigure(canvas, own);
    const both = { words: `${name.words} ${depth}`, style: nameStyle };
    return textWidth(both.words, nameStyle) < SHORT_LINE ? [both] : [name, line(depth, nameStyle)];
  }
  const head =
    parts.length > 0
      ? [...parts.slice(0, MOST_PARTS).flatMap(partLines), ...rest(parts.length - MOST_PARTS)]
      : bare;
  const toPipes = inStrip
    ? []
    : depthLines(
        canvas,
        depths.filter(({ partId }) => !partId),
      );

  return {
    whole: [...head, ...toPipes.slice(0, MOST_DEPTHS), ...rest(toPipes.length - MOST_DEPTHS)],
    cut: [...(toPipes.length > 0 ? [head] : []), ...(parts.length > 0 ? [bare] : [])],
  };
}

export interface PointLabels {
  shapes: Shape[];
  /** The points whose labels had to be cut, or left out. */
  cramped: Point[];
}

/** Those that were hemmed in choose first in the next round. A crowd gains nothing by it. */
const [MOST_ROUNDS, MOST_TO_RETRY] = [4, 8];

/** The depths along the line of `stripLineId` stand in a strip under the plan. */
export async function pointLabels(
  canvas: Canvas,
  spots: readonly Spot[],
  stripLineId: string | undefined,
): Promise<PointLabels> {
  const { space, pause } = canvas;
  const symbols = spots.filter(({ parts }) => parts[0]).map(({ at }) => at);
  let waiting = spots.map((spot) => {
    const rivals = symbols.filter((at) => at !== spot.at);
    const inStrip = spot.points.every(({ lineId }) => lineId === stripLineId);
    const placing = spot.parts[0]
      ? { gaps: [16, 26, 38, 54, 74], leaderFrom: 5.5, rivals }
      : { gaps: [12, 18, 28, 42, 60], leaderFrom: 2, rivals };
    function place(labels: LabelLine[][]): Shape[] | undefined {
      let placed: Shape[] | undefined;
      for (const label of labels) placed ??= space.place(spot.at, label, placing);
      return placed;
    }
    return { spot, place, ...labelsOf(canvas, spot, inStrip) };
  });
  const startAgain = space.checkpoint();
  for (let round = 1; ; round++) {
    const shapes: Shape[] = [];
    const hemmed: typeof waiting = [];
    for (const label of waiting) {
      await pause();
      const placed = label.place([label.whole]);
      if (!placed) hemmed.push(label);
      shapes.push(...(placed ?? label.place(label.cut) ?? []));
    }
    if (hemmed.length === 0 || hemmed.length > MOST_TO_RETRY || round === MOST_ROUNDS)
      return { shapes, cramped: hemmed.flatMap(({ spot }) => spot.points) };
    waiting = uniq([...hemmed, ...waiting]);
    startAgain();
  }
}

import { formatNumber, formatTaped, joined } from '@/i18n/format';
import { formatAccuracy } from '@/i18n/formatAccuracy';
import type { Language } from '@/i18n/language';
import { readingTexts, terms } from '@/i18n/texts';
import type { Moved } from './edits/moves';
import type { Length } from './lengths';
import { anchorName, areaName, cornerLetter } from './names';
import { isSame, onPlan, readingsAt, SHOWN_MISFIT_M } from './readings';
import type { Tables } from './records';
import type { Anchor, Area, Corner, Point, Reading } from './schema';
import { outsideOf } from './shape';
import type { Wall } from './taped';

/** "GPS ±6 m, fitted to tape", of a point or a corner. */
export function sourceText(place: Corner, language: Language): string {
  const { source = 'crosshair', accuracyM, found } = place;
  const t = readingTexts[language];
  const accuracy = accuracyM && formatAccuracy(accuracyM, language);
  return joined([
    joined([terms[language].source[source], accuracy], ' '),
    source === 'gps' && !accuracy && t.unknownAccuracy,
    found && t.fitted,
  ]);
}

/** "22 m" where it was measured, "about 44 m" where it was not, and nothing for no length. */
export function lengthText(length: Length | undefined, language: Language): string {
  if (!length) return '';
  const { lengthM, isMeasured } = length;
  const metres = formatNumber(lengthM, language, isMeasured || lengthM < 10 ? 1 : 0);
  return isMeasured ? `${metres} m` : terms[language].about(metres);
}

/** "5 points and 4 corners". */
export function movedText({ points, corners }: Moved, language: Language): string {
  const t = readingTexts[language];
  return joined(
    [points && terms[language].count.points(points), corners && t.corners(corners)],
    t.and,
  );
}

function areaOf(records: Tables, { from, toward }: Wall): Area | undefined {
  const isOne = 'areaId' in from && 'areaId' in toward && from.areaId === toward.areaId;
  return isOne ? records.areas.find(({ id }) => id === from.areaId) : undefined;
}

const shortName = (records: Tables, anchor: Anchor, language: Language): string =>
  'corner' in anchor ? cornerLetter(anchor.corner) : anchorName(records, anchor, language);

/** "House, wall A–B". */
export function wallName(records: Tables, wall: Wall, language: Language): string {
  const area = areaOf(records, wall);
  const name = area ? shortName : anchorName;
  const [from, toward] = [name(records, wall.from, language), name(records, wall.toward, language)];
  if (!area) return `${from}–${toward}`;
  const t = readingTexts[language];
  return (area.kind === 'outline' ? t.wall : t.side)(areaName(area, language), from, toward);
}

function valueText(records: Tables, reading: Reading, language: Language): string {
  const t = readingTexts[language];
  const metres = (value: number): string => `${formatTaped(value, language)} m`;
  if (reading.kind === 'distance') return metres(reading.distanceM);
  if (reading.kind === 'wall') {
    const side = reading.outM > 0 ? 'right' : 'left';
    const isClosed = (areaOf(records, reading)?.kind ?? 'existing') !== 'existing';
    const way = !isClosed ? side : side === outsideOf(records, reading) ? 'outside' : 'inside';
    return joined([
      t.alongFrom(metres(reading.alongM), shortName(records, reading.from, language)),
      reading.outM !== 0 && t.off[way](metres(Math.abs(reading.outM))),
    ]);
  }
  const { from, toward, turnDeg } = reading;
  const angle = Math.abs(turnDeg);
  const turn = t.turn[turnDeg > 0 ? 'right' : 'left'](`${formatNumber(angle, language, 1)}°`);
  if (!toward) return angle === 0 ? t.straight : turn;
  const wall = wallName(records, { from, toward }, language);
  return angle % 180 === 0
    ? t.along(wall)
    : angle === 90
      ? t.squareTo(wall)
      : t.angleTo(turn, wall);
}

/** As one would read it off the plan: to the centimetre, and to a tenth of a degree. */
function rounded(reading: Reading): Reading {
  const to = (value: number, decimals: number): number => Number(value.toFixed(decimals));
  if (reading.kind === 'distance') return { ...reading, distanceM: to(reading.distanceM, 2) };
  if (reading.kind === 'turn') return { ...reading, turnDeg: to(reading.turnDeg, 1) };
  return { ...reading, alongM: to(reading.alongM, 2), outM: to(reading.outM, 2) };
}

export interface ReadingWords {
  /** "P1 to P2", "At P2, from P1 to P3", "P1, House, wall A–B". */
  what: string;
  /** As typed: "4.20 m", "Straight on", "4.00 m along from A, 1.20 m out". */
  value: string;
  /** The plan's figure, in the same words. Only where it is more than 5 cm off. */
  onPlan?: string;
}

export function readingWords(records: Tables, reading: Reading, language: Language): ReadingWords {
  const t = readingTexts[language];
  const name = (anchor: Anchor): string => anchorName(records, anchor, language);
  const { from, to } = reading;
  function what(): string {
    if (reading.kind === 'wall') return `${name(to)}, ${wallName(records, reading, language)}`;
    if (reading.kind === 'distance') {
      const wall = { from, toward: to };
      return areaOf(records, wall)
        ? wallName(records, wall, language)
        : t.between(name(from), name(to));
    }
    if (reading.toward) return t.between(name(reading.at), name(to));
    if (!areaOf(records, { from, toward: to }))
      return t.turnAt(name(reading.at), name(from), name(to));
    return t.turnAt(
      name(reading.at),
      shortName(records, from, language),
      shortName(records, to, language),
    );
  }
  const { drawn, misfitM } = onPlan(records, reading);
  return {
    what: what(),
    value: valueText(records, reading, language),
    onPlan: misfitM > SHOWN_MISFIT_M ? valueText(records, rounded(drawn), language) : undefined,
  };
}

/**
 * On one line, with the plan's figure where that differs: "P1 to P2: 4.20 m (on the plan: 4.35 m)".
 * As told of `place`, it leaves out that name: "4.20 m from P1".
 */
export function readingText(
  records: Tables,
  reading: Reading,
  language: Language,
  place?: Anchor,
): string {
  const t = readingTexts[language];
  const name = (anchor: Anchor): string => anchorName(records, anchor, language);
  const { what, value, onPlan: figure } = readingWords(records, reading, language);
  const { from, to } = reading;
  function told(): string {
    if (!place || (reading.kind === 'turn' && reading.toward)) return `${what}: ${value}`;
    if (reading.kind === 'wall') return `${wallName(records, reading, language)}: ${value}`;
    if (reading.kind === 'turn') return t.turnHere(value, name(from), name(to));
    return t.distanceFrom(value, name(isSame(from, place) ? to : from));
  }
  return figure ? `${told()} (${t.onPlan(figure)})` : told();
}

/** What leads someone with a tape to the point: from corners first, then ties, then from points. */
export function findingTexts(records: Tables, point: Point, language: Language): string[] {
  const place = { pointId: point.id };
  const readings = readingsAt(records, place).filter(({ kind }) => kind !== 'turn');
  const isFromCorner = ({ from, to }: Reading): boolean => 'areaId' in from || 'areaId' in to;
  const text = (reading: Reading): string => readingText(records, reading, language, place);
  return [
    ...readings.filter(isFromCorner).map(text),
    ...(point.ties ?? []).map(({ from, distanceM }) =>
      readingTexts[language].distanceFrom(`${formatTaped(distanceM, language)} m`, from),
    ),
    ...readings.filter((reading) => !isFromCorner(reading)).map(text),
  ];
}

import sortBy from 'lodash/sortBy';
import { symbolShape } from '@/drawing/installationStyle';
import { partRank } from '@/drawing/plan/spots';
import { formatFixed, joined, lines } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import { holdOf } from '@/trench/fit/holds';
import { laidLine, layoutOf } from '@/trench/layout';
import { lengthOf } from '@/trench/lengths';
import { nameInTrench } from '@/trench/names';
import { findingTexts, lengthText, readingText, sourceText } from '@/trench/planWording';
import { readingsAt } from '@/trench/readings';
import type { Depth, Point, PointInstallation, Reading } from '@/trench/schema';
import { crossingText, depthBasis, pipeMeasuredTo } from '@/trench/wording';
import { Table, type Column } from '../layout/Table';
import type { Report } from '../Report';

interface Row {
  point: Point;
  /** A point with a tie has a row though nothing is at it. */
  part: PointInstallation | undefined;
  /** Only a point's first row says where it is. */
  isFirst: boolean;
}

const isValve = (part: PointInstallation | undefined): boolean => part?.kind === 'stop_valve';

/** The readings that this table gives: those from a corner to a part, and all to a stop valve. */
export function findingReadings({ records, subject }: Report, point: Point): Reading[] {
  const parts = subject.partsAt.get(point.id);
  if (!parts && !point.ties) return [];
  return readingsAt(records, { pointId: point.id }).filter(
    ({ kind, from, to }) =>
      kind !== 'turn' && (!parts || parts.some(isValve) || 'areaId' in from || 'areaId' in to),
  );
}

/** On a longer line, a tape is not run from its end. */
const MOST_POINTS_ALONG = 50;

/** "6 m along the line from P1". The first point is told from the last. */
function alongLine({ records, language }: Report, point: Point, isFixed: boolean): string {
  const { path } = laidLine(records, point.lineId)!;
  const index = path.indexOf(point);
  const way = index > 0 ? path.slice(0, index + 1) : [...path].reverse();
  const length = way[0] !== point && way.length <= MOST_POINTS_ALONG && lengthOf(records, way);
  if (!length || !(length.isMeasured || isFixed)) return '';
  return reportTexts[language].alongLine(lengthText(length, language), way[0]!.name);
}

function whereOf(report: Report, { point, part }: Row): string {
  const { records, language } = report;
  const place = { pointId: point.id };
  const wanted = findingReadings(report, point);
  const others = new Set(
    readingsAt(records, place)
      .filter((reading) => !wanted.includes(reading))
      .map((reading) => readingText(records, reading, language, place)),
  );
  const found = findingTexts(records, point, language).filter((words) => !others.has(words));
  const isFixed = holdOf(records, place) === 'fixed';
  if (isValve(part) ? found.length > 1 && isFixed : found.length > 0) return lines(found);
  const along = !isValve(part) && alongLine(report, point, isFixed);
  if (along) return along;
  const degrees = (value: number, sides: string): string =>
    `${formatFixed(Math.abs(value), language, 6)}° ${sides[value < 0 ? 1 : 0]}`;
  const { northSouth, eastWest } = reportTexts[language];
  const position = `${degrees(point.lat, northSouth)}  ${degrees(point.lon, eastWest)}`;
  return lines([...found, `${position} (${sourceText(point, language)})`]);
}

/** A part's own depths. For a stop valve with none, those of the water pipe that it sits on. */
function depthsOf({ records, language, subject }: Report, { point, part, isFirst }: Row): string {
  const here = subject.depthsAt.get(point.id) ?? [];
  const own = here.filter(({ partId }) => part && partId === part.id);
  if (own.length > 0 || !isFirst || !isValve(part)) {
    const told = (depth: Depth): string => `${depth.depthCm} cm · ${depthBasis(depth, language)}`;
    return lines(own.flatMap((depth) => [told(depth), depth.note]));
  }
  const water = here.find(({ installationId }) =>
    records.linearInstallations.some(({ id, type }) => id === installationId && type === 'water'),
  );
  if (!water) return '';
  return lines([
    `${water.depthCm} cm · ${pipeMeasuredTo(records, water, language)}`,
    depthBasis(water, language),
  ]);
}

/** Each part, and what leads to it. Stop valves come first, and `valves` counts their rows. */
export function findingTable(report: Report): { table: Table<Row>; valves: number; all: number } {
  const { records, language, subject } = report;
  const t = reportTexts[language];
  const { field } = terms[language];
  const points = layoutOf(records).points.filter(({ id, ties }) => subject.partsAt.has(id) || ties);
  const rows = sortBy(points, ({ id }) => !subject.partsAt.get(id)?.some(isValve)).flatMap(
    (point): Row[] => {
      const parts = subject.partsAt.get(point.id);
      if (!parts) return [{ point, part: undefined, isFirst: true }];
      return sortBy(parts, partRank).map((part, i) => ({ point, part, isFirst: i === 0 }));
    },
  );
  const columns: Column<Row>[] = [
    { title: field.point, face: 'mono', cell: ({ point }) => point.name },
    {
      title: t.what,
      icon: { width: 8, of: ({ part }) => part && symbolShape(part.kind, [4, 0], 4) },
      cell: ({ part }) =>
        part &&
        joined([nameInTrench(records, part, language), crossingText(part, language)], ' · '),
      note: ({ part }) => part?.note,
    },
    { title: t.where, cell: (row) => row.isFirst && whereOf(report, row) },
    { title: field.depth, cell: (row) => depthsOf(report, row) },
  ];
  const valves = rows.filter(({ part }) => isValve(part)).length;
  return { table: new Table(columns, rows), valves, all: rows.length };
}

import { toGrid } from '@/exchange/coordinates/projection';
import { dayOf, formatDate, formatFixed, formatNumber, joined } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import type { Offset } from '@/trench/geometry';
import { layoutOf } from '@/trench/layout';
import { areaName, cornerLetter, lineName } from '@/trench/names';
import { sourceText } from '@/trench/planWording';
import type { Corner } from '@/trench/schema';
import { Table, type Column } from '../layout/Table';
import type { Report } from '../Report';

interface Row {
  place: Corner;
  name: string;
  on: string | undefined;
  recordedAt?: string;
  /** A point typed far outside Norway has no place in its zone. */
  grid?: Offset;
}

/** Every point, and the corners that came from a survey or a file. */
export async function coordinates(report: Report): Promise<void> {
  const { flow, records, language, inNorway, utmZone, pause } = report;
  const { points, lines } = layoutOf(records);
  const t = reportTexts[language];
  const { field } = terms[language];
  const corners = records.areas.flatMap((area) =>
    area.corners.flatMap((place, i): Row[] =>
      place.source === 'survey' || place.importedFrom
        ? [
            {
              place,
              name: joined([cornerLetter(i), place.name], ' · '),
              on: areaName(area, language),
            },
          ]
        : [],
    ),
  );
  const named = lines.length > 1 || corners.length > 0 ? lines : [];
  const lineNames = new Map(named.map(({ line }) => [line.id, lineName(line, language)]));
  const firstDay = dayOf(records.trench.createdAt);
  const isOneDay = points.every(({ createdAt }) => dayOf(createdAt) === firstDay);
  const rows = points
    .map((point): Row => {
      const recordedAt = isOneDay ? undefined : point.createdAt;
      return { place: point, name: point.name, on: lineNames.get(point.lineId), recordedAt };
    })
    .concat(corners);
  for (const [index, row] of inNorway ? rows.entries() : []) {
    if (index % 64 === 0) await pause();
    row.grid = toGrid(utmZone.grid, row.place);
  }

  const figures = (
    title: string,
    decimals: number,
    of: (row: Row) => number | undefined,
  ): Column<Row> => ({
    title,
    figures: true,
    cell(row) {
      const value = of(row);
      return value !== undefined && formatFixed(value, language, decimals);
    },
  });
  const columns: Column<Row>[] = [
    { title: field.point, face: 'mono', cell: ({ name }) => name },
    { title: field.line, cell: ({ on }) => on },
    figures(t.north, 1, ({ grid }) => grid?.northM),
    figures(t.east, 1, ({ grid }) => grid?.eastM),
    figures(field.latitude, 6, ({ place }) => place.lat),
    figures(field.longitude, 6, ({ place }) => place.lon),
    {
      title: field.height,
      figures: true,
      cell: ({ place: { heightM } }) => heightM !== undefined && formatNumber(heightM, language, 4),
    },
    { title: field.code, cell: ({ place }) => place.code },
    {
      title: field.source,
      cell: ({ place }) =>
        joined([sourceText(place, language), place.importedFrom && t.fromFile(place.importedFrom)]),
    },
    { title: t.recorded, cell: ({ recordedAt }) => recordedAt && formatDate(recordedAt, language) },
  ];
  const hasHeights = rows.some(({ place }) => place.heightM !== undefined);
  const note = joined(
    [inNorway && t.utmNote(utmZone.name), t.degreesNote, hasHeights && t.heightNote, t.embedded],
    ' ',
  );
  await new Table(columns, rows).addUnder(t.coordinates, flow, pause, note);
}

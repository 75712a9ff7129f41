import { utmProjection } from '@/exchange/utm';
import { formatDate, formatFixed, joined } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { layoutOf } from '@/trench/layout';
import { lineName } from '@/trench/names';
import type { Point } from '@/trench/schema';
import { table, type Column } from '../layout/table';
import type { Report } from '../Report';
import { accuracyText } from '@/trench/wording';

function utmColumns({ utmZone, language }: Report): Column<Point>[] {
  const t = reportTexts[language];
  const project = utmProjection(utmZone);
  let last: { point: Point; eastM: number; northM: number } | undefined;
  function metres(point: Point, axis: 'eastM' | 'northM'): string {
    last = last?.point === point ? last : { point, ...project(point) };
    // A point typed far outside Norway has no place in this zone.
    return Number.isFinite(last[axis]) ? formatFixed(last[axis], language, 1) : '';
  }
  return [
    { title: t.north, share: 58, figures: true, cell: (point) => metres(point, 'northM') },
    { title: t.east, share: 58, figures: true, cell: (point) => metres(point, 'eastM') },
  ];
}

export async function coordinates(report: Report): Promise<void> {
  const { flow, records, language, inNorway, utmZone, pause } = report;
  const { points, lines } = layoutOf(records);
  if (points.length === 0) return;
  const t = reportTexts[language];
  const { field, source } = terms[language];
  const lineNames = new Map(lines.map(({ line }) => [line.id, lineName(line, language)]));
  const columns: Column<Point>[] = [
    { title: field.point, share: 42, face: 'mono', cell: ({ name }) => name },
    { title: field.line, share: 70, cell: ({ lineId }) => lineNames.get(lineId) },
    {
      title: field.latitude,
      share: 60,
      figures: true,
      cell: ({ lat }) => formatFixed(lat, language, 6),
    },
    {
      title: field.longitude,
      share: 63,
      figures: true,
      cell: ({ lon }) => formatFixed(lon, language, 6),
    },
    ...(inNorway ? utmColumns(report) : []),
    { title: field.source, share: 50, cell: (point) => source[point.source] },
    {
      title: field.accuracy,
      share: 56,
      figures: true,
      cell: (point) => accuracyText(point, language),
    },
    { title: t.recorded, share: 58, cell: ({ createdAt }) => formatDate(createdAt, language) },
  ];
  flow.heading(t.coordinates);
  flow.lead(flow.note(joined([t.degreesNote, inNorway && t.utmNote(utmZone.name)], ' ')));
  await table(flow, columns, points, pause);
}

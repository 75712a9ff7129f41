import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { symbolShape } from '@/drawing/installationStyle';
import { joined, lines } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { inPointOrder, layoutOf } from '@/trench/layout';
import { installationName, pointName } from '@/trench/names';
import type { Depth, PointInstallation } from '@/trench/schema';
import { table, type Column } from '../layout/table';
import type { Report } from '../Report';
import {
  accuracyText,
  depthBasis,
  pipeMeasuredTo,
  positionText,
  readingsOf,
} from '@/trench/wording';

/** Everything that leads to each installation at a point, in one row. Stop valves come first. */
export async function whereToFind({ flow, records, language, pause }: Report): Promise<void> {
  if (records.pointInstallations.length === 0) return;
  const t = reportTexts[language];
  const { field, source } = terms[language];
  const depthsAt = groupBy(records.depths, 'pointId');

  function where({ pointId }: PointInstallation): string {
    const point = layoutOf(records).pointById.get(pointId)!;
    const how = joined([source[point.source], accuracyText(point, language)], ' ');
    return lines([
      ...readingsOf(records, point, language).map(({ distance, from }) => t.tie(distance, from)),
      `${positionText(point)} (${how})`,
    ]);
  }
  function depths({ pointId }: PointInstallation): string {
    const byBasis = groupBy(depthsAt[pointId], (depth) => depthBasis(depth, language));
    const reading = (depth: Depth): string =>
      `${depth.depthCm} cm  ${pipeMeasuredTo(records, depth, language)}`;
    return lines(
      Object.entries(byBasis).flatMap(([basis, all]) => [`${basis}:`, ...all.map(reading)]),
    );
  }

  const columns: Column<PointInstallation>[] = [
    { title: field.point, share: 38, face: 'mono', cell: (row) => pointName(records, row.pointId) },
    {
      title: t.what,
      share: 137,
      icon: { width: 10, of: ({ kind }) => symbolShape(kind, [5, 0], 5) },
      cell: (row) => installationName(row, language),
      note: (row) => row.note,
    },
    { title: t.where, share: 165, cell: where },
    { title: t.depthsHere, share: 175, cell: depths },
  ];
  const rows = inPointOrder(records, records.pointInstallations);
  flow.heading(t.atPoints);
  await table(
    flow,
    columns,
    sortBy(rows, ({ kind }) => kind !== 'stop_valve'),
    pause,
  );
}

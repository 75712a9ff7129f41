import { pipeSample, SAMPLE_WIDTH } from '@/drawing/plan/legend';
import { joined } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { formatFall } from '@/trench/fall';
import { inPointOrder, laidLine } from '@/trench/layout';
import { installationName, lineName, pointName } from '@/trench/names';
import type { LinearInstallation } from '@/trench/schema';
import { table, type Column } from '../layout/table';
import type { Report } from '../Report';

export async function installations({ flow, records, language, pause }: Report): Promise<void> {
  const pipes = records.linearInstallations;
  if (pipes.length === 0) return;
  const t = reportTexts[language];
  const { field, linearCode, linearType, warningTape } = terms[language];

  function extent({ wholeLineId, fromPointId, toPointId }: LinearInstallation): string {
    const laid = laidLine(records, wholeLineId ?? '');
    if (laid && (laid.line.ring || laid.path.length < 2)) return lineName(laid.line, language);
    return joined([pointName(records, fromPointId), pointName(records, toPointId)], '–');
  }
  const columns: Column<LinearInstallation>[] = [
    {
      title: field.type,
      share: 122,
      icon: { width: SAMPLE_WIDTH, of: ({ type }) => pipeSample(type) },
      cell: ({ type }) => `${linearCode[type]}  ${linearType[type]}`,
    },
    { title: t.sizeMm, share: 46, figures: true, cell: ({ sizeMm }) => sizeMm?.toString() },
    { title: field.material, share: 66, cell: ({ material }) => material },
    // The mono face's ‰ is so narrow that it can be read as %.
    {
      title: field.fall,
      share: 44,
      face: 'sans',
      figures: true,
      cell: (pipe) => formatFall(pipe, language),
    },
    { title: field.warningTape, share: 58, cell: (pipe) => warningTape[pipe.warningTape] },
    { title: t.extent, share: 60, face: 'mono', cell: extent },
    { title: field.note, share: 119, note: ({ note }) => note },
  ];
  flow.heading(t.along);
  await table(flow, columns, pipes, pause);
}

export async function changes({ flow, records, language, pause }: Report): Promise<void> {
  const all = records.linearInstallations.flatMap((pipe) =>
    pipe.changes.map((change) => ({ ...change, pipe })),
  );
  if (all.length === 0) return;
  const { field } = terms[language];
  const columns: Column<(typeof all)[number]>[] = [
    { title: field.point, share: 44, face: 'mono', cell: (row) => pointName(records, row.pointId) },
    { title: field.installation, share: 150, cell: ({ pipe }) => installationName(pipe, language) },
    { title: field.note, share: 321, note: ({ note }) => note },
  ];
  flow.heading(field.changes);
  await table(flow, columns, inPointOrder(records, all), pause);
}

import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { layoutOf } from '@/trench/layout';
import { table, type Column } from '../layout/table';
import type { Report } from '../Report';
import { readingsOf, type Reading } from '@/trench/wording';

type Row = Reading & { name: string };

export async function ties({ flow, records, language, pause }: Report): Promise<void> {
  const rows: Row[] = [];
  for (const point of layoutOf(records).points) {
    if (!point.ties && !point.measurements) continue;
    await pause();
    rows.push(
      ...readingsOf(records, point, language).map((read) => ({ ...read, name: point.name })),
    );
  }
  if (rows.length === 0) return;
  const t = reportTexts[language];
  const { field } = terms[language];
  const columns: Column<Row>[] = [
    { title: field.point, share: 44, face: 'mono', cell: ({ name }) => name },
    { title: field.distance, share: 64, figures: true, cell: ({ distance }) => `${distance} m` },
    { title: t.from, share: 287, cell: ({ from }) => from },
    { title: t.direction, share: 120, cell: ({ turn }) => turn },
  ];
  flow.heading(t.ties);
  await table(flow, columns, rows, pause);
}

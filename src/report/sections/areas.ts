import { formatTaped, lines } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { areaName, cornerLetter } from '@/trench/names';
import type { Area } from '@/trench/schema';
import { table, type Column } from '../layout/table';
import type { Report } from '../Report';
import { positionText } from '@/trench/wording';

export async function areas({ flow, records, language, pause }: Report): Promise<void> {
  if (records.areas.length === 0) return;
  const t = reportTexts[language];
  const { field, areaKind } = terms[language];
  const metres = (value: number): string => formatTaped(value, language);
  const columns: Column<Area>[] = [
    { title: field.name, share: 90, cell: (area) => areaName(area, language) },
    { title: field.kind, share: 76, cell: ({ kind }) => areaKind[kind] },
    {
      title: t.corners,
      share: 140,
      face: 'mono',
      cell: ({ corners }) =>
        lines(corners.map((at, i) => `${cornerLetter(i)} ${positionText(at)}`)),
    },
    {
      title: t.measuredByTape,
      share: 84,
      face: 'mono',
      cell: ({ taped }) => taped && `A–B ${metres(taped.wallM)} m\nB–C ${metres(taped.depthM)} m`,
    },
    { title: field.note, share: 125, note: ({ note }) => note },
  ];
  flow.heading(t.areas);
  await table(flow, columns, records.areas, pause);
}

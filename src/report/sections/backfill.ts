import { crossSection } from '@/drawing/crossSection';
import { group } from '@/drawing/shapes';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { layersOf } from '@/trench/backfill';
import { body } from '../layout/Flow';
import { table, type Column } from '../layout/table';
import type { Report } from '../Report';

/** The drawing is made for a screen, where text is larger. */
const SHRINK = 0.8;
const TALLEST = 520;

export async function backfill({ flow, records, language, pause }: Report): Promise<void> {
  const layers = layersOf(records).map((layer, index) => ({ ...layer, number: index + 1 }));
  if (layers.length === 0) return;
  const { field, section, warningTape, crossSection: title } = terms[language];
  const drawing = crossSection(records, language);
  const scale = Math.min(SHRINK, TALLEST / drawing.height);
  const at = [(body.width - drawing.width * scale) / 2, 0] as const;
  const columns: Column<(typeof layers)[number]>[] = [
    { title: field.layer, share: 36, figures: true, cell: ({ number }) => String(number) },
    { title: field.material, share: 170, cell: ({ material }) => material },
    { title: field.thickness, share: 58, figures: true, cell: (row) => `${row.thicknessCm} cm` },
    {
      title: field.warningTape,
      share: 66,
      cell: (row) => warningTape[row.warningTape ? 'yes' : 'no'],
    },
    { title: field.compaction, share: 185, note: ({ compaction }) => compaction },
  ];
  flow.heading(`${section.backfill}: ${title.toLowerCase()}`);
  flow.lead(flow.note(reportTexts[language].sectionNote));
  flow.lead({ height: drawing.height * scale + 4, shapes: [group(drawing.shapes, { at, scale })] });
  await table(flow, columns, layers.reverse(), pause);
}

import chunk from 'lodash/chunk';
import { crossSection } from '@/drawing/crossSection';
import { lettering } from '@/drawing/inks';
import { group, type Shape } from '@/drawing/shapes';
import { joined, lines } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import { stretchExtent, stretchName, type Stretch } from '@/trench/backfill';
import type { BackfillLayer } from '@/trench/schema';
import { body, LEADING, noteStyle, textLines } from '../layout/Flow';
import { Table, type Column } from '../layout/Table';
import { wrap } from '../layout/wrap';
import type { Report } from '../Report';

const GUTTER = 13;
/** The drawing is made for a screen, where text is larger. */
const SHRINK = 0.69;
const TALLEST = 560;
/** Smaller than this, its text is hard to read, so the layers stand in a table too. */
const LEGIBLE = 0.55;
/** More about compaction than this goes in the table. */
const MOST_NOTE_LINES = 7;
const titleStyle = lettering(8.5, 'bold');

interface Row {
  section: number;
  number: number;
  layer: BackfillLayer;
  isLegible: boolean;
}

/** A cross-section for each stretch, two to a row, and then what the drawings do not say. */
export async function backfill({ flow, records, language, subject, pause }: Report): Promise<void> {
  const { stretches } = subject;
  const isDivided = records.backfillStretches.length > 0;
  if (records.backfillLayers.length === 0 && !isDivided) return;
  const t = reportTexts[language];
  const { field, section, warningTape } = terms[language];
  const width = stretches.length > 1 ? (body.width - GUTTER) / 2 : body.width;
  const titleOf = (stretch: Stretch, index: number): string =>
    joined([
      t.section(index + 1, stretchName(records, stretch, language)),
      stretchExtent(stretch),
      stretch.layers.length === 0 && t.noLayers,
    ]);

  flow.heading(`${section.backfill}: ${terms[language].crossSection.toLowerCase()}`, t.sectionNote);
  const rows: Row[] = [];
  for (const pair of chunk([...stretches.entries()], 2)) {
    await pause();
    const shapes: Shape[] = [];
    let height = 0;
    for (const [side, [index, stretch]] of pair.entries()) {
      const x = side * (width + GUTTER);
      const title = isDivided
        ? wrap(titleOf(stretch, index).replace(/\s+/g, ' '), titleStyle, width).slice(0, 6)
        : [];
      const top = title.length * titleStyle.size * LEADING + 2;
      const drawing = crossSection(records, language, stretch, width / SHRINK);
      const scale = Math.min(SHRINK, TALLEST / drawing.height);
      shapes.push(
        ...textLines(title, x, 2, titleStyle),
        group(drawing.shapes, { at: [x, top], scale }),
      );

      const own = stretch.layers.map((layer, i) => ({
        section: index + 1,
        number: i + 1,
        layer,
        isLegible: scale >= LEGIBLE,
      }));
      const told = own.filter(({ layer, isLegible }) => layer.compaction || !isLegible).reverse();
      const compaction = told.map(({ number, layer }) =>
        t.compactionOf(number, layer.compaction ?? ''),
      );
      const notes = told.length > 0 ? wrap(lines(compaction), noteStyle, width) : [];
      const bottom = top + drawing.height * scale;
      const isNoted = scale >= LEGIBLE && notes.length <= MOST_NOTE_LINES;
      if (isNoted) shapes.push(...textLines(notes, x, bottom, noteStyle));
      else rows.push(...told);
      height = Math.max(
        height,
        bottom + (isNoted ? notes.length : 0) * noteStyle.size * LEADING + 4,
      );
    }
    flow.addToSection({ height, shapes });
  }

  if (rows.length === 0) return;
  const columns: Column<Row>[] = [
    { title: t.sectionNo, figures: true, cell: (row) => isDivided && String(row.section) },
    { title: field.layer, cell: ({ number, layer }) => `${number} ${layer.material}` },
    {
      title: field.thickness,
      figures: true,
      cell: ({ layer, isLegible }) => !isLegible && `${layer.thicknessCm} cm`,
    },
    {
      title: field.warningTape,
      cell: ({ layer, isLegible }) => !isLegible && warningTape[layer.warningTape ? 'yes' : 'no'],
    },
    { title: field.compaction, note: ({ layer }) => layer.compaction },
  ];
  const table = new Table(columns, rows);
  if (table.heightOf(3) + 6 > flow.room) flow.carryOn();
  await table.addTo(flow, pause);
}

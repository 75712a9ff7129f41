import { inks, lettering } from '@/drawing/inks';
import { rectangle } from '@/drawing/paths';
import { path, text } from '@/drawing/shapes';
import { formatDate, joined } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { layoutOf, trenchLengthM } from '@/trench/layout';
import { body, LEADING, textLines, type Block, type Flow } from '../layout/Flow';
import { wrap } from '../layout/wrap';
import type { Report } from '../Report';
import { positionText } from '@/trench/wording';

type Fact = [label: string, value: string | undefined];

const PAD = 6;
/** A cell cannot go on over a page break, so past this its line breaks become spaces. */
const MOST_LINES = 15;
const labelStyle = lettering(7, 'sans', inks.pencil);
const valueStyle = lettering(9.5, 'bold');

function factRow(flow: Flow, facts: readonly Fact[]): Block {
  const width = body.width / facts.length;
  const linesOf = (value: string): string[] => wrap(flow.faces, value, valueStyle, width - 2 * PAD);
  const values = facts.map(([, value = '']) =>
    linesOf(linesOf(value).length > MOST_LINES ? value.replace(/\s+/g, ' ') : value),
  );
  const height = 18 + Math.max(...values.map((lines) => lines.length)) * valueStyle.size * LEADING;
  const shapes = facts.flatMap(([label], i) => [
    path(rectangle({ x: i * width, y: 0, width, height }), { stroke: inks.ink, strokeWidth: 0.5 }),
    text(label, [i * width + PAD, 11], labelStyle),
    ...textLines(values[i]!, i * width + PAD, 14, valueStyle),
  ]);
  return { height, shapes };
}

function banner({ flow, records: { trench }, language }: Report): Block {
  const style = lettering(20, 'bold', inks.paper);
  const name = wrap(flow.faces, trench.name.replace(/\s+/g, ' '), style, body.width - 24);
  const height = 36 + name.length * style.size * LEADING;
  const { purpose, example } = terms[language];
  const small = lettering(9.5, 'sans', inks.paper);
  const title = joined([reportTexts[language].title, trench.example && example], ' · ');
  const shapes = [
    path(rectangle({ x: 0, y: 0, width: body.width, height }), {
      fill: inks.blue,
      stroke: inks.blue,
      strokeWidth: 0.5,
    }),
    text(title, [12, 19], { ...small, face: 'bold' }),
    text(purpose[trench.purpose], [body.width - 12, 19], small, 'end'),
    ...textLines(name, 12, 26, style),
  ];
  return { height, shapes, bookmark: reportTexts[language].title };
}

/** The job, the property, the firm and the dates. A fact that was not given is left out. */
export async function titleBlock(report: Report): Promise<void> {
  const { flow, records, language } = report;
  const { trench } = records;
  const { field, status, about } = terms[language];
  const t = reportTexts[language];
  const date = (time?: string): string | undefined => time && formatDate(time, language);
  const [first] = layoutOf(records).points;
  await report.pause();
  const lengthM = Math.round(trenchLengthM(records));
  const rows: Fact[][] = [
    [
      [field.address, trench.address],
      [field.propertyNo, trench.propertyNo],
      [field.jobRef, trench.jobRef],
    ],
    [
      [field.firm, trench.firm?.name],
      [field.orgNo, trench.firm?.orgNo],
      [field.phone, trench.firm?.phone],
    ],
    [
      [field.recordedBy, trench.firm?.recordedBy],
      [t.length, lengthM > 0 ? about(String(lengthM)) : undefined],
      [`${t.position}, ${first?.name}`, first && positionText(first)],
    ],
    [
      [t.started, date(trench.createdAt)],
      [t.lastEdited, date(trench.updatedAt)],
      [field.status, joined([status[trench.status], date(trench.closedAt)], ' ')],
    ],
  ];
  flow.add(banner(report));
  for (const row of rows) {
    const given = row.filter(([, value]) => value?.trim());
    if (given.length > 0) flow.add(factRow(flow, given));
  }
  flow.add({ height: 3, shapes: [] });
  flow.add(flow.note(t.embedded));
}

export async function siteNote({ flow, records: { trench }, language }: Report): Promise<void> {
  if (!trench.note?.trim()) return;
  flow.heading(terms[language].field.siteNote);
  flow.paragraph(trench.note);
}

import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';
import { inks, lettering } from '@/drawing/inks';
import { rectangle, segment } from '@/drawing/paths';
import { group, path, text, type Shape } from '@/drawing/shapes';
import { formatDate, formatDay, joined } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';

import { lengthText } from '@/trench/planWording';
import { body, LEADING, noteStyle, textLines, type Block } from '../layout/Flow';
import { wrap } from '../layout/wrap';
import { locationMap } from '../maps/locationMap';
import type { Report } from '../Report';

type Fact = [label: string, value: string | undefined | false];

const PAD = 5;
const INSET = { width: 130, leastHeight: 80, mostHeight: 150 };
const LOGO_WIDTH = INSET.width;
/** The first fact in a row is the long one: the address, the firm, the e-mail. */
const FIRST_SHARE = 1.5;
/** A longer text has a section of its own, as the block cannot go on over a page break. */
const SHORT_NOTE_CHARS = 260;
const labelStyle = lettering(6.3, 'sans', inks.pencil);
const valueStyle = lettering(8.5, 'bold');
const pen = { stroke: inks.ink, strokeWidth: 0.5 };

function factRow(facts: Fact[], width: number, least: number, style = valueStyle): Block {
  const shares = facts.map((_, i) => (i === 0 && facts.length === 3 ? FIRST_SHARE : 1));
  const widths = shares.map((share) => (share * width) / sum(shares));
  const values = facts.map(([, value], i) =>
    wrap((value || '').replace(/\s+/g, ' '), style, widths[i]! - 2 * PAD),
  );
  const lines = Math.max(...values.map(({ length }) => length));
  const height = Math.max(least, 11.5 + lines * style.size * LEADING);
  const shapes = facts.flatMap(([label], i) => {
    const x = sum(widths.slice(0, i));
    return [
      path(rectangle({ x, y: 0, width: widths[i]!, height }), pen),
      text(label, [x + PAD, 8.5], labelStyle),
      ...textLines(values[i]!, x + PAD, 10, style),
    ];
  });
  return { height, shapes };
}

function banner({ records: { trench }, language, logo }: Report): Block {
  const width = body.width - (logo ? LOGO_WIDTH : 0);
  const style = lettering(trench.name.length > 36 ? 13 : 17, 'bold', inks.paper);
  const name = wrap(trench.name.replace(/\s+/g, ' '), style, width - 18);
  const height = 23 + name.length * style.size * LEADING;
  const { purpose, example } = terms[language];
  const { title } = reportTexts[language];
  const kind = [
    title,
    trench.purpose !== 'other' && purpose[trench.purpose],
    trench.example && example,
  ];
  const shapes: Shape[] = [
    path(rectangle({ x: 0, y: 0, width, height }), { fill: inks.blue }),
    path(rectangle({ x: 0, y: 0, width: body.width, height }), pen),
    text(joined(kind, ' · '), [9, 14], lettering(8.5, 'sans', inks.paper)),
    ...textLines(name, 9, 18, style),
  ];
  if (logo) {
    const scale = Math.min((LOGO_WIDTH - 12) / logo.width, (height - 8) / logo.height);
    const at = [
      width + (LOGO_WIDTH - logo.width * scale) / 2,
      (height - logo.height * scale) / 2,
    ] as const;
    shapes.push(group([], { picture: logo, at, scale }));
  }
  return { height, shapes, bookmark: title };
}

function factsOf({ records, language, length }: Report): Fact[][] {
  const { trench } = records;
  const { firm = {}, filledOn } = trench;
  const { field, status } = terms[language];
  const t = reportTexts[language];
  const rows: Fact[][] = [
    [
      [field.address, trench.address],
      [field.propertyNo, trench.propertyNo],
      [field.caseNo, trench.caseNo],
    ],
    [
      [field.firm, firm.name],
      [field.orgNo, firm.orgNo],
      [field.recordedBy, firm.recordedBy],
    ],
    [
      [field.email, firm.email],
      [field.phone, firm.phone],
      [field.jobRef, trench.jobRef],
    ],
    [
      [t.length, lengthText(length, language)],
      [t.started, formatDate(trench.createdAt, language)],
      filledOn
        ? [field.filledOn, formatDay(filledOn, language)]
        : [field.status, status[trench.status]],
      [t.lastEdited, formatDate(trench.updatedAt, language)],
    ],
  ];
  const given = rows.map((row) => row.filter(([, value]) => value && value.trim()));
  const filled = given.filter((row) => row.length > 0);
  return filled.length > 1 ? filled : chunk(filled[0], 2);
}

function notesOf({ records: { trench }, language }: Report): [label: string, text: string][] {
  const { field } = terms[language];
  const colleagues = (trench.alsoRecordedBy ?? []).map(({ recordedBy, name }) =>
    joined([recordedBy, (!recordedBy || name !== trench.firm?.name) && name]),
  );
  const notes: [string, string][] = [
    [reportTexts[language].alsoRecordedBy, joined(uniq(colleagues), '; ')],
    [field.revisionNote, trench.revisionNote ?? ''],
    [field.siteNote, trench.note ?? ''],
  ];
  return notes.filter(([, words]) => words.trim());
}

const isShort = ([, words]: [string, string]): boolean =>
  words.length <= SHORT_NOTE_CHARS && !words.trim().includes('\n');

/** It claims nothing: what a signature means is for those who ask for one. */
function signatureLine({ language }: Report): Block {
  const t = reportTexts[language];
  const lines = [
    [t.place, 0, 140],
    [t.signedOn, 152, 242],
    [t.signature, 254, body.width],
  ] as const;
  const shapes = lines.flatMap(([label, from, to]) => [
    path(segment(from, 27, to, 27), pen),
    text(label, [from, 35.5], noteStyle),
  ]);
  return { height: 34, shapes };
}

/** The job, the property, the firm, the dates and where in Norway. What was not given is left out. */
export async function titleBlock(report: Report): Promise<void> {
  const { flow, inNorway } = report;
  const facts = factsOf(report);
  const width = body.width - (inNorway ? INSET.width : 0);
  const least = inNorway ? INSET.leastHeight / facts.length : 0;
  const rows = facts.map((row) => factRow(row, width, least));
  if (inNorway) {
    const height = Math.min(INSET.mostHeight, sum(rows.map((row) => row.height)));
    const inset = await locationMap(report, { width: INSET.width, height });
    rows[0] = { ...rows[0]!, shapes: [...rows[0]!.shapes, group(inset, { at: [width, 0] })] };
  }
  const notes = notesOf(report).filter(isShort);
  flow.add(banner(report));
  for (const row of rows) flow.add(row);
  if (notes.length > 0) flow.add(factRow(notes, body.width, 0, lettering(8)));
  flow.addAtFoot(signatureLine(report));
}

/** The notes that the title block had no room for. */
export async function longNotes(report: Report): Promise<void> {
  for (const [label, words] of notesOf(report).filter((note) => !isShort(note))) {
    report.flow.heading(label);
    report.flow.paragraph(words);
  }
}

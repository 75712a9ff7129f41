import { inks, lettering } from '@/drawing/inks';
import { rectangle, segment } from '@/drawing/paths';
import { path, text, type Shape } from '@/drawing/shapes';
import { formatDate, joined } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import { notASurvey } from '@/trench/notASurvey';
import type { ReportContent } from '../Report';
import { firstLine } from './wrap';

const border = { x: 28, y: 26, width: 539, height: 774 };
const STRIP_TOP = 770;
const PAD = 6;
const labelStyle = lettering(6.5, 'sans', inks.pencil);
const valueStyle = lettering(8.5, 'bold');

/** The border, title strip and footer of every page. Gives the shapes for one page number. */
export function pageFrame(
  { records, language, now }: ReportContent,
  pageCount: number,
): (pageNumber: number) => Shape[] {
  const t = reportTexts[language];
  const { field, example } = terms[language];
  const { trench } = records;
  const footer = notASurvey(records, language);
  const firm = trench.firm?.name;
  const filedUnder = [
    { label: field.caseNo, value: trench.caseNo },
    { label: field.propertyNo, value: trench.propertyNo },
  ].find(({ value }) => value);
  const cells = [
    {
      label: joined([t.title, trench.example && example]),
      value: trench.name,
      width: 388 - (firm ? 130 : 0) - (filedUnder ? 85 : 0),
    },
    ...(firm ? [{ label: field.firm, value: firm, width: 130 }] : []),
    ...(filedUnder ? [{ label: filedUnder.label, value: filedUnder.value!, width: 85 }] : []),
    { label: t.date, value: formatDate(now, language), width: 66 },
    { label: '', value: '', width: 85 },
  ];
  const [right, bottom] = [border.x + border.width, border.y + border.height];
  const shapes: Shape[] = [
    path(rectangle(border) + segment(border.x, STRIP_TOP, right, STRIP_TOP), { stroke: inks.ink }),
    text(footer, [border.x + border.width / 2, bottom + 13], lettering(7), 'middle'),
  ];
  let x = border.x;
  let valueX = x;
  for (const { label, value, width } of cells) {
    valueX = x + PAD;
    shapes.push(
      path(segment(x, STRIP_TOP, x, bottom), { stroke: inks.ink, strokeWidth: 0.5 }),
      text(label, [valueX, STRIP_TOP + 10], labelStyle),
      text(firstLine(value, valueStyle, width - PAD), [valueX, STRIP_TOP + 23], valueStyle),
    );
    x += width;
  }
  return (pageNumber) => [
    ...shapes,
    text(t.page(pageNumber, pageCount), [valueX, STRIP_TOP + 23], valueStyle),
  ];
}

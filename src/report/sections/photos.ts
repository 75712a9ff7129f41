import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { inks, lettering } from '@/drawing/inks';
import { markShapes } from '@/drawing/markShapes';
import { rectangle } from '@/drawing/paths';
import { group, path, text, type Box, type Picture, type Shape } from '@/drawing/shapes';
import { joined } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import { inPointOrder } from '@/trench/layout';
import { pointName } from '@/trench/names';
import { describePhoto } from '@/trench/photoWording';
import type { Photo } from '@/trench/schema';
import { body, LEADING, noteStyle, textLines, type Block } from '../layout/Flow';
import { GUTTER, pagesOf, rowsOf, type Fitted, type PhotoRow } from '../layout/photoRows';
import { Table, type Column } from '../layout/Table';
import { firstLine, wrap } from '../layout/wrap';
import type { Report } from '../Report';

/** A third of the page. Words under a narrower picture still get this. */
const NARROWEST = (body.width - 2 * GUTTER) / 3;
/** The title, the date and the gap to the next row. */
const WORDS_HEIGHT = 29;
/** A longer caption stands in a table after the photos. */
const CAPTION_LINES = 4;
const titleStyle = lettering(8, 'bold');
const captionStyle = lettering(7.8);
const CAPTION_LINE = captionStyle.size * LEADING;

interface Shown extends Fitted {
  number: number;
  photo: Photo;
  picture: Picture | undefined;
  /** What stands under it. */
  caption: string;
}

function pictureShapes({ language }: Report, { photo, picture }: Shown, box: Box): Shape[] {
  const edge = path(rectangle(box), { stroke: inks.ink, strokeWidth: 0.5 });
  if (!picture) {
    const t = reportTexts[language];
    const words = photo.damaged ? t.fileDamaged : t.fileUnreadable;
    return [edge, text(words, [box.x + box.width / 2, box.height / 2], noteStyle, 'middle')];
  }
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  const own = { x: box.x + (box.width - width) / 2, y: (box.height - height) / 2, width, height };
  const marks =
    photo.marks?.length && group(markShapes(photo.marks, own), { clip: rectangle(own) });
  return [group([], { picture, at: [own.x, own.y], scale }), ...(marks ? [marks] : []), edge];
}

function rowBlock(report: Report, { items, height }: PhotoRow<Shown>): Block {
  const { records, language, subject } = report;
  const widthOf = ({ aspect }: Shown): number => aspect * height;
  const spare = (body.width - sumBy(items, widthOf) - (items.length - 1) * GUTTER) / items.length;
  const shapes: Shape[] = [];
  let [x, lines] = [spare / 2, 0];
  for (const item of items) {
    const { number, photo } = item;
    const width = widthOf(item);
    const room = Math.min(
      Math.max(width, NARROWEST),
      width + spare / 2 + (item === items.at(-1) ? 0 : spare / 2),
    );
    const kinds = uniq(
      subject.partsAt.get(photo.pointId)?.map(({ kind }) => terms[language].pointKind[kind]),
    );
    const title = joined([`${number}.`, pointName(records, photo.pointId), joined(kinds)], ' ');
    const caption = item.caption ? wrap(item.caption, captionStyle, room) : [];
    shapes.push(
      ...pictureShapes(report, item, { x, y: 0, width, height }),
      text(firstLine(title, titleStyle, room), [x, height + 10], titleStyle),
      text(
        firstLine(describePhoto(photo, language), noteStyle, room + noteStyle.size),
        [x, height + 19.5],
        noteStyle,
      ),
      ...textLines(caption, x, height + 21.5, captionStyle),
    );
    x += width + spare + GUTTER;
    lines = Math.max(lines, caption.length);
  }
  return { height: height + WORDS_HEIGHT + lines * CAPTION_LINE - 0.01, shapes };
}

/** The photos by point, as large as their pages allow. Each goes to the file as it is read. */
export async function photos(report: Report): Promise<void> {
  const { flow, records, language, pause } = report;
  const t = reportTexts[language];
  const { section, field } = terms[language];
  const ordered = inPointOrder(records, sortBy(records.photos, 'takenAt'));
  const shown: Shown[] = [];
  for (const photo of ordered) {
    await pause((0.9 * shown.length) / ordered.length);
    const picture = photo.damaged ? undefined : await report.pictureOf(photo, 'report');
    const aspect = picture ? clamp(picture.width / picture.height, 0.7, 3) : 4 / 3;
    const narrowest = NARROWEST * Math.min(1, aspect);
    const lines = photo.caption ? wrap(photo.caption, captionStyle, narrowest).length : 0;
    const isLong = lines > CAPTION_LINES;
    const caption = isLong ? t.captionBelow : (photo.caption ?? '');
    const words = WORDS_HEIGHT + (isLong ? 1 : lines) * CAPTION_LINE;
    shown.push({ number: shown.length + 1, photo, picture, aspect, words, caption });
  }

  for (const [index, page] of pagesOf(shown).entries()) {
    await pause();
    if (index > 0) flow.carryOn();
    else {
      flow.breakPage();
      flow.heading(section.photos);
    }
    for (const row of rowsOf(page, flow.roomOnNewPage)) flow.addToSection(rowBlock(report, row));
  }
  const columns: Column<Shown>[] = [
    { title: t.number, figures: true, cell: ({ number }) => String(number) },
    { title: field.caption, cell: ({ photo }) => photo.caption },
  ];
  const long = shown.filter(({ photo, caption }) => caption && caption !== photo.caption);
  await new Table(columns, long).addUnder(t.captions, flow, () => pause());
}

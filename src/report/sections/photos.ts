import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { inks, lettering } from '@/drawing/inks';
import { rectangle } from '@/drawing/paths';
import { path, text, type Shape } from '@/drawing/shapes';
import { formatDateTime, joined } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { inPointOrder } from '@/trench/layout';
import { pointName } from '@/trench/names';
import type { Photo, PointInstallation } from '@/trench/schema';
import { body, LEADING, noteStyle, textLines, type Block } from '../layout/Flow';
import { firstLine, wrap } from '../layout/wrap';
import type { Picture } from '../pdf/PdfFile';
import type { Report } from '../Report';

const GUTTER = 13;
const WIDTH = (body.width - GUTTER) / 2;
const TALLEST = 252;
const MISSING = { width: WIDTH, height: 60 };
const TITLE_HEIGHT = 15;
/** A photo with a longer caption gets a row of its own, with the caption across the page. */
const CAPTION_LINES = 8;
const titleStyle = lettering(8.5, 'bold');
const dateStyle = lettering(7.5, 'mono', inks.pencil);
const captionStyle = lettering(8);

interface Shown {
  photo: Photo;
  title: string;
  picture: Picture | undefined;
  caption: string[];
}

function rowOf({ language }: Report, row: readonly Shown[]): Block {
  const shapes: Shape[] = [];
  const pictures: Block['pictures'] = [];
  let height = 0;
  for (const [index, { photo, title, picture, caption }] of row.entries()) {
    const x = index * (WIDTH + GUTTER);
    const size = picture ?? MISSING;
    const scale = Math.min(WIDTH / size.width, TALLEST / size.height);
    const box = { x, y: TITLE_HEIGHT, width: size.width * scale, height: size.height * scale };
    const under = box.y + box.height + 2;
    if (picture) pictures.push({ picture, box });
    else
      shapes.push(
        text(reportTexts[language].photoMissing, [x + WIDTH / 2, 48], noteStyle, 'middle'),
      );
    shapes.push(
      text(title, [x, 11], titleStyle),
      text(
        formatDateTime(photo.takenAt, language),
        [x + Math.max(box.width, 225), 11],
        dateStyle,
        'end',
      ),
      path(rectangle(box), { stroke: inks.ink, strokeWidth: 0.5 }),
      ...textLines(caption, x, under, captionStyle),
    );
    height = Math.max(height, under + caption.length * captionStyle.size * LEADING + 6);
  }
  return { height, shapes, pictures };
}

/** The photos by point, two to a row. Each is written to the file as soon as it is read. */
export async function photos(report: Report): Promise<void> {
  const { flow, records, language, pause } = report;
  if (records.photos.length === 0) return;
  const { section, pointKind } = terms[language];
  const installationsAt: Record<string, PointInstallation[]> = groupBy(
    records.pointInstallations,
    'pointId',
  );
  function titleOf({ pointId }: Photo): string {
    const kinds = uniq(installationsAt[pointId]?.map(({ kind }) => pointKind[kind]));
    return firstLine(
      flow.faces,
      joined([pointName(records, pointId), joined(kinds)], ' '),
      titleStyle,
      148,
    );
  }

  const rows = chunk(inPointOrder(records, sortBy(records.photos, 'takenAt')), 2);
  flow.heading(section.photos);
  for (const [index, row] of rows.entries()) {
    const shown: Shown[] = [];
    for (const photo of row) {
      await pause(index / rows.length);
      const caption = photo.caption ? wrap(flow.faces, photo.caption, captionStyle, WIDTH) : [];
      shown.push({ photo, title: titleOf(photo), picture: await report.pictureOf(photo), caption });
    }
    if (shown.every(({ caption }) => caption.length <= CAPTION_LINES))
      flow.addToSection(rowOf(report, shown));
    else {
      for (const one of shown) {
        flow.addToSection(rowOf(report, [{ ...one, caption: [] }]));
        if (one.photo.caption) flow.paragraph(one.photo.caption, captionStyle);
      }
    }
  }
}

import { inks } from '@/drawing/inks';
import { rectangle } from '@/drawing/paths';
import { group, path, type Picture } from '@/drawing/shapes';
import { joined } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import type { Attachment } from '@/trench/schema';
import { body } from '../layout/Flow';
import { Table, type Column } from '../layout/Table';
import type { Report } from '../Report';

/** A wide picture is turned on its side where that makes it this much larger. */
const WORTH_TURNING = 1.2;

/** Writes it to the file, the first time. Nothing for a PDF, or a picture that cannot be read. */
async function pictureIn(report: Report, attachment: Attachment): Promise<Picture | undefined> {
  await report.pause();
  const isSound = attachment.mimeType.startsWith('image/') && !attachment.damaged;
  return isSound ? report.pictureOf(attachment, 'page') : undefined;
}

export async function attachmentList(report: Report): Promise<void> {
  const { flow, records, language, pause } = report;
  const t = reportTexts[language];
  const { field, section, attachmentKind } = terms[language];
  async function whereIs(attachment: Attachment): Promise<string> {
    if (attachment.damaged) return t.fileDamaged;
    if (await pictureIn(report, attachment)) return t.printedAtEnd;
    return attachment.mimeType.startsWith('image/') ? t.fileUnreadable : t.keptApart;
  }
  const rows: (Attachment & { number: number; where: string })[] = [];
  for (const attachment of records.attachments)
    rows.push({ ...attachment, number: rows.length + 1, where: await whereIs(attachment) });
  const columns: Column<(typeof rows)[number]>[] = [
    { title: t.number, figures: true, cell: ({ number }) => String(number) },
    { title: field.title, cell: ({ title }) => title },
    { title: field.kind, cell: ({ kind }) => attachmentKind[kind] },
    { title: t.where, cell: ({ where }) => where },
  ];
  await new Table(columns, rows).addUnder(section.attachments, flow, () => pause());
}

/** Each attached picture on a page of its own. */
export async function attachedPictures(report: Report): Promise<void> {
  const { flow, records, language } = report;
  for (const [index, attachment] of records.attachments.entries()) {
    const picture = await pictureIn(report, attachment);
    if (!picture) continue;
    flow.breakPage();
    const title = joined([reportTexts[language].attachment(index + 1), attachment.title], ': ');
    flow.heading(title, terms[language].attachmentKind[attachment.kind]);
    const room = flow.roomOnNewPage;
    const upright = Math.min(body.width / picture.width, room / picture.height);
    const onSide = Math.min(body.width / picture.height, room / picture.width);
    const isTurned = onSide > upright * WORTH_TURNING;
    const scale = isTurned ? onSide : upright;
    const [across, down] = isTurned
      ? [picture.height, picture.width]
      : [picture.width, picture.height];
    const box = {
      x: (body.width - across * scale) / 2,
      y: 0,
      width: across * scale,
      height: down * scale,
    };
    const placing = isTurned
      ? { at: [box.x, box.height] as const, turnDeg: -90 }
      : { at: [box.x, 0] as const };
    const edge = path(rectangle(box), { stroke: inks.ink, strokeWidth: 0.5 });
    flow.add({ height: room, shapes: [group([], { picture, scale, ...placing }), edge] });
  }
}

import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import type { Attachment } from '@/trench/schema';
import { table, type Column } from '../layout/table';
import type { Report } from '../Report';

export async function attachments({ flow, records, language, pause }: Report): Promise<void> {
  if (records.attachments.length === 0) return;
  const t = reportTexts[language];
  const { field, section, attachmentKind } = terms[language];
  const columns: Column<Attachment>[] = [
    { title: field.title, share: 335, cell: ({ title }) => title },
    { title: field.kind, share: 120, cell: ({ kind }) => attachmentKind[kind] },
    {
      title: t.format,
      share: 60,
      cell: ({ mimeType }) => mimeType.split('/').pop()?.toUpperCase(),
    },
  ];
  flow.heading(section.attachments);
  flow.lead(flow.note(t.attachmentsNote));
  await table(flow, columns, records.attachments, pause);
}

import { PDF_TYPE } from '@/actions/attachments';
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { attachmentTexts } from '@/i18n/texts';
import type { Attachment } from '@/trench/schema';

/** "PDF, 1.4 MB". */
export function describeFile({ mimeType, sizeBytes }: Attachment, language: Language): string {
  const megabytes = formatNumber(Math.max(0.1, sizeBytes / 1_000_000), language, 1);
  return `${mimeType === PDF_TYPE ? 'PDF' : attachmentTexts[language].picture}, ${megabytes} MB`;
}

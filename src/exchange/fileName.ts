import { dayOf } from '@/i18n/format';
import type { Trench } from '@/trench/schema';

/** What Windows, a ZIP path or a `file://` address cannot hold, what cannot be seen, and emoji. */
const UNSAFE =
  /[\u0000-\u001f\u007f-\u009f<>:"/\\|?*[\]{}^`#%\u200b-\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufe0f]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
/** A name may have 255 bytes, a letter takes up to three, and a date and an extension follow. */
const MOST_LETTERS = 72;

/** The user's text as part of a file name on any system. It may come out empty. */
export function safeName(text: string): string {
  return text
    .normalize('NFC')
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '')
    .slice(0, MOST_LETTERS)
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE, '$1_');
}

/** "Storgata 1 2027-01-06.csv". The date is that of the last edit, in the device's time zone. */
export function exportFileName(
  { name, updatedAt }: Pick<Trench, 'name' | 'updatedAt'>,
  extension: string,
): string {
  return `${safeName(name)} ${dayOf(updatedAt)}.${extension}`.trim();
}

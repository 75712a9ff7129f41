import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts';
import type { Progress } from '@/trench/Progress';
import type { Tables } from '@/trench/records';
import type { StoredFile } from '@/trench/schema';
import { safeName } from './fileName';
import { stationsOf } from './stations';

const extensions: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

/** Gives each name once. Windows and macOS take two names that differ only in case for one. */
function uniqueNames(): (nameWith: (number: number) => string) => string {
  const taken = new Set<string>();
  const lastNumbers = new Map<string, number>();
  return (nameWith) => {
    let number = lastNumbers.get(nameWith(1)) ?? 1;
    while (taken.has(nameWith(number).toLowerCase())) number++;
    lastNumbers.set(nameWith(1), number);
    taken.add(nameWith(number).toLowerCase());
    return nameWith(number);
  };
}

/** Each photo's and attachment's path in the hand-over ZIP. */
export async function handoverNames(
  records: Tables,
  language: Language,
  progress: Progress,
): Promise<Map<StoredFile, string>> {
  const { section, pointKind, attachmentKind } = terms[language];
  const unique = uniqueNames();
  const names = new Map<StoredFile, string>();
  // "Photos/P7 stop valve 1.jpg": the point, what is installed there, and a count.
  for (const { point, installations, photos } of (await stationsOf(records, progress)).values()) {
    if (photos.length === 0) continue;
    const kinds = new Set(installations.map(({ kind }) => pointKind[kind].toLowerCase()));
    const stem = `${section.photos}/${safeName(`${point.name} ${[...kinds].join(', ')}`)}`;
    for (const photo of photos)
      names.set(
        photo,
        unique((number) => `${stem} ${number}.jpg`),
      );
  }
  // "Attachments/Site plan.pdf", and then "Attachments/Site plan 2.pdf".
  for (const file of records.attachments) {
    const title = safeName(file.title.replace(/\.(pdf|jpe?g|png|heic|webp)$/i, ''));
    const stem = `${section.attachments}/${title || attachmentKind[file.kind]}`;
    const extension = extensions[file.mimeType] ?? '';
    names.set(
      file,
      unique((number) => `${stem}${number > 1 ? ` ${number}` : ''}${extension}`),
    );
  }
  return names;
}

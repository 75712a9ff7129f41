import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import type { Attachment, StoredFile } from '@/trench/schema';
import { safeName } from './fileName';
import type { Station } from './stations';

export interface NamedFile {
  name: string;
  file: StoredFile;
}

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

/** "Photos/P7 stop valve 1.jpg": the point, what is installed there, and a count. */
export function namedPhotos(stations: Iterable<Station>, language: Language): NamedFile[] {
  const { section, pointKind } = terms[language];
  const unique = uniqueNames();
  const named: NamedFile[] = [];
  for (const { point, installations, photos } of stations) {
    if (photos.length === 0) continue;
    const kinds = new Set(installations.map(({ kind }) => pointKind[kind].toLowerCase()));
    const stem = safeName(`${point.name} ${[...kinds].join(', ')}`);
    for (const file of photos) {
      named.push({ file, name: unique((number) => `${section.photos}/${stem} ${number}.jpg`) });
    }
  }
  return named;
}

/** "Attachments/Site plan.pdf", and then "Attachments/Site plan 2.pdf". */
export function namedAttachments(files: readonly Attachment[], language: Language): NamedFile[] {
  const { section, attachmentKind } = terms[language];
  const unique = uniqueNames();
  return files.map((file) => {
    const title = safeName(file.title.replace(/\.(pdf|jpe?g|png|heic|webp)$/i, ''));
    const stem = `${section.attachments}/${title || attachmentKind[file.kind]}`;
    const extension = extensions[file.mimeType] ?? '';
    return {
      file,
      name: unique((number) => `${stem}${number > 1 ? ` ${number}` : ''}${extension}`),
    };
  });
}

import { formatDate, formatDateTime, joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { photoTexts, terms } from '@/i18n/texts';
import type { Photo } from './schema';

/** "14 May 2026 13:30", or "Added 6 Jan 2027" for a picture that had no date of its own. */
export function describePhotoDate({ takenAt, undated }: Photo, language: Language): string {
  if (undated) return photoTexts[language].addedOn(formatDate(takenAt, language));
  // A picture that gave only its day has that day's midnight.
  return formatDateTime(takenAt, language).replace(' 00:00', '');
}

/** "Covered · 14 May 2026 13:30". */
export function describePhoto(photo: Photo, language: Language): string {
  const stage = photo.stage && terms[language].stage[photo.stage];
  return joined([stage, describePhotoDate(photo, language)], ' · ');
}

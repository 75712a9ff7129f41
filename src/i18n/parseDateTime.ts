import { dayOf, formatDate, formatDateTime } from './format';
import { languages, say, type Words } from './language';
import { dateTexts } from './texts';

/** What was typed, or why it is refused. */
export type ParsedDate = { value: string; problem?: undefined } | { problem: Words };

const EXAMPLE = '2026-05-14T13:30';
const EARLIEST_YEAR = 1900;
/** A camera's clock may be set to another time zone. */
const AHEAD_MS = 24 * 3600_000;

const NAME = '[a-zæøå]{3,}';
const dayForms = [
  '(?<year>\\d{4})[./: -](?<month>\\d\\d?)[./: -](?<day>\\d\\d?)',
  `(?<day>\\d\\d?)[./ -]+(?<month>\\d\\d?|${NAME})[./ -]+(?<year>\\d{4})`,
  // No dashes here, as 27-01-06 could begin with its year.
  `(?<day>\\d\\d?)[./ ]+(?<month>\\d\\d?|${NAME})[./ -]+(?<year>\\d\\d)`,
  `(?<month>${NAME})[. ]+(?<day>\\d\\d?)[. ]+(?<year>\\d{4})`,
  '(?<day>\\d\\d)(?<month>0\\d|1[0-2])(?<year>(?:19|20)?\\d\\d)',
  '(?<year>20\\d\\d)(?<month>\\d\\d)(?<day>\\d\\d)',
].map((form) => new RegExp(`^(?:[a-zæøå]+\\.? )??${form}\\.?$`));
const dayThenTime =
  /^(.+?)(?:[ t]| - | at | kl\.? ?| klokk(?:a|en) )(\d\d?)[:.]?(\d\d)(?:[:.](\d\d)(?:\.\d+)?)? ?([ap]\.?m\.?|z|[+-]\d\d:\d\d)?$/;

/** Pasted dates bring odd spaces, direction marks and dashes with them. */
const tidied = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/g, '$1')
    .replace(/[\s,]+/g, ' ')
    .trim();

function monthNumber(month: string): number {
  const named = languages.map((language) =>
    dateTexts[language].months.split(' ').findIndex((name) => name.startsWith(month)),
  );
  return Number(month) || Math.max(...named) + 1;
}

const refused = (pick: Parameters<typeof say<typeof dateTexts.en>>[1]): ParsedDate => ({
  problem: say(dateTexts, pick),
});

/** Nothing when the text has no date's form at all. */
function readDay(text: string): ParsedDate | undefined {
  const parts = dayForms.map((form) => form.exec(text)?.groups).find(Boolean);
  if (!parts) return undefined;
  const year = Number(parts.year!.padStart(4, '20'));
  const [month, day] = [monthNumber(parts.month!), Number(parts.day)];
  if (year < EARLIEST_YEAR) return refused((t) => t.tooEarly(EARLIEST_YEAR));
  const noon = new Date(year, month - 1, day, 12);
  // `Date` turns 31 February into March.
  const exists = noon.getMonth() === month - 1 && noon.getDate() === day;
  return exists ? { value: dayOf(noon.toISOString()) } : refused((t) => t.noSuchDay);
}

/** A day that has come, typed in either language, as 2026-05-14. */
export function parseDay(text: string, now: string): ParsedDate {
  const typed = tidied(text);
  const day = readDay(typed) ?? readDay(dayThenTime.exec(typed)?.[1] ?? '');
  if (!day) return refused((t, language) => t.notADay(formatDate(EXAMPLE, language)));
  if (day.problem || day.value <= dayOf(now)) return day;
  return refused((t, language) => t.toCome(formatDate(`${day.value}T12:00`, language)));
}

/** A moment that has come, typed in either language and in local time unless it says otherwise. */
export function parseDateTime(text: string, now: string): ParsedDate {
  const [, date = '', hours, minutes, seconds = '00', suffix = ''] =
    dayThenTime.exec(tidied(text)) ?? [];
  const day = readDay(date);
  if (!day) return refused((t, language) => t.notATime(formatDateTime(EXAMPLE, language)));
  if (day.problem) return day;
  const half = ['a', 'p'].indexOf(suffix.charAt(0));
  const hour = half < 0 ? Number(hours) : (Number(hours) % 12) + 12 * half;
  const zone = half < 0 ? suffix.toUpperCase() : '';
  const ms = Date.parse(
    `${day.value}T${String(hour).padStart(2, '0')}:${minutes}:${seconds}${zone}`,
  );
  if (Number.isNaN(ms) || Number(hours) > (half < 0 ? 23 : 12)) return refused((t) => t.noSuchTime);
  const value = new Date(ms).toISOString();
  if (ms <= Date.parse(now) + AHEAD_MS) return { value };
  return refused((t, language) => t.toCome(formatDate(value, language)));
}

import { months } from './format';

const dayFirst = /^(?<day>\d\d?)[./\s-]+(?<month>\d\d?|[a-z]{3,})[./\s-]+(?<year>\d{4})$/i;
const yearFirst = /^(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)$/;
const dateThenTime = /^(.+?)[\s,T]+(?:kl\.?\s*)?(\d\d?)[:.](\d\d)$/;

/** Reads a local time as `formatDateTime` writes it in either language, or with the year first. */
export function parseDateTime(text: string): string | undefined {
  const [, date = '', hour, minute] = dateThenTime.exec(text.trim()) ?? [];
  const { year, month, day } = (dayFirst.exec(date) ?? yearFirst.exec(date))?.groups ?? {};
  if (!month) return undefined;
  const named = months.findIndex((name) => month.toLowerCase().startsWith(name.toLowerCase()));
  const monthIndex = named < 0 ? Number(month) - 1 : named;
  const time = new Date(Number(year), monthIndex, Number(day), Number(hour), Number(minute));
  // `Date` turns 31 February into March, and 10:75 into 11:15.
  const exact =
    time.getFullYear() === Number(year) &&
    time.getMonth() === monthIndex &&
    time.getDate() === Number(day) &&
    time.getMinutes() === Number(minute);
  return exact ? time.toISOString() : undefined;
}

import type { Language } from './language';
import { twoDigits } from './phrasing';
import { conventions } from './texts';

type Parts = readonly (string | number | boolean | undefined)[];

/** Leaves out the parts that are empty. */
export const joined = (parts: Parts, between = ', '): string => parts.filter(Boolean).join(between);
export const lines = (parts: Parts): string => joined(parts, '\n');

const withDecimalSign = (digits: string, language: Language): string =>
  digits.replace('.', conventions[language].decimalSign);

/** Up to `maxDecimals` decimals, with no trailing zeros and no grouping, so it can be typed back. */
export function formatNumber(value: number, language: Language, maxDecimals = 3): string {
  if (Number.isInteger(value)) return String(value);
  return withDecimalSign(String(Number(value.toFixed(maxDecimals))), language);
}

export function formatFixed(value: number, language: Language, decimals: number): string {
  return withDecimalSign(value.toFixed(decimals), language);
}

/** A tape reading in metres: to the centimetre, or to the millimetre where it was read so. */
export function formatTaped(metres: number, language: Language): string {
  return withDecimalSign(metres.toFixed(3).replace(/0$/, ''), language);
}

/** In the device's time zone: "6 Jan 2027" or "06.01.2027". */
export function formatDate(isoTime: string, language: Language): string {
  const date = new Date(isoTime);
  return conventions[language].date(date.getDate(), date.getMonth() + 1, date.getFullYear());
}

/** The day that a moment falls on in the device's time zone, as 2027-01-06. */
export function dayOf(isoTime: string): string {
  const date = new Date(isoTime);
  const year = String(date.getFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** A day such as 2027-01-06, which no time zone moves. */
export const formatDay = (day: string, language: Language): string =>
  formatDate(`${day}T12:00:00`, language);

export function formatDateTime(isoTime: string, language: Language): string {
  const date = new Date(isoTime);
  const time = `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
  return `${formatDate(isoTime, language)} ${time}`;
}

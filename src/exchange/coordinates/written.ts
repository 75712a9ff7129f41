import type { Pair } from './systems';

/** Two coordinates as a person wrote them. */
export interface Written {
  pair: Pair;
  /** Words or compass letters have told the axes apart, so north is first. */
  labelled: boolean;
  heightM?: number;
}

const north = 'lat(?:itude)?|bredde(?:grad)?|north(?:ing)?|nord|south|sør|[ns]';
const east = 'lo?ng?(?:itude)?|lengde(?:grad)?|east(?:ing)?|øst|west|vest|[eøwv]';
const whole = (words: string): string => `(?<![a-zæøå])(?:${words})(?![a-zæøå])`;

const tokens = RegExp(`[-+]?\\d+(?:\\.\\d+)?|${whole(`${north}|${east}`)}`, 'gi');
const isNorth = (label: string): boolean => RegExp(`^(?:${north})$`, 'i').test(label);
const isNumber = (token: string): boolean => /\d/.test(token);
/** X is north to a Norwegian surveyor and east to a GIS, so it tells nothing. */
const filler = RegExp(
  `${whole('[xym]|deg|grader')}|[\\s,;:=/|()[\\]{}°º˚'′’´"″”]|\\.(?!\\d)`,
  'gi',
);
const labelledHeight = RegExp(
  `${whole('[hz]|height|høyde|elev(?:ation)?|alt(?:itude)?')}[\\s:=]*(-?\\d+(?:\\.\\d+)?)|(-?\\d+(?:\\.\\d+)?) ?moh`,
  'i',
);
/** "Coordinates:" or "Stop valve P3:", but not the "N:" of a first coordinate. */
const caption = RegExp(
  `^(?:(?!\\d[.,]\\d|\\d{5})[^:=°])*(?<!${whole(`${north}|${east}|[xy]`)}\\.?\\s?):`,
  'i',
);
const axisWords = RegExp(whole('lat(?:itude)?|lo?ng?(?:itude)?'), 'gi');

/** Decimal points, no spaces inside a number, and a minus only where it is a sign. */
function tidied(text: string): string {
  return text
    .replace(/[−–—‐‑]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/(?<![\d.])(\d+),(\d+)(?!\d|\.\d)/g, (both: string, a: string, b: string) =>
      a.length > 4 && b.length > 4 && b.length < 8 ? both : `${a}.${b}`,
    )
    .replace(/(?<![\d.])\d( \d{3}){2}(?!\d)/g, (digits) => digits.replace(/ /g, ''))
    .replace(/(?<![\d.])(\d{3}) (\d{3})(?!\d)/g, '$1$2')
    .replace(/(?<=[\d°'′"″]|[\d°'′"″] ?[nseøwv])(?:-| - )(?!$)/gi, ' ')
    .replace(/- (?=\d)/g, '-');
}

/** Degrees, then perhaps minutes and seconds, of which only the last may have decimals. */
function valueOf(tokensOfOne: readonly string[]): number {
  const parts = tokensOfOne.filter(isNumber);
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(Number(part)));
  const malformed = parts.length > 3 || /\.| -/.test(parts.slice(0, -1).join(' '));
  if (malformed || minutes >= 60 || seconds >= 60) return NaN;
  const negative = tokensOfOne.some((token) => /^[-swv]/i.test(token));
  return (negative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function tokensOf(text: string): string[] {
  return text.replace(tokens, ' ').replace(filler, '') ? [] : (text.match(tokens) ?? []);
}

/** One angle, such as 59°54'27"N. */
export function angleIn(text: string): number | undefined {
  const degrees = valueOf(tokensOf(tidied(text)));
  return Number.isNaN(degrees) ? undefined : degrees;
}

/** Where the second coordinate begins, with its own labels. */
function divideAt(found: string[]): number {
  const numbers = found.flatMap((token, index) => (isNumber(token) ? index : []));
  const gaps = numbers.filter((index, i) => i > 0 && index > numbers[i - 1]! + 1);
  const second = gaps.length === 1 ? gaps[0] : numbers[numbers.length / 2];
  if (second === undefined) return 0;
  const labelsBetween = second - numbers[numbers.indexOf(second) - 1]! - 1;
  // A label between them goes with the second when the first has its own in front, or it is a word
  // that only ever stands in front.
  const leads = numbers[0]! > 0 || /^[lb]|ing$/i.test(found[second - 1]!);
  return labelsBetween > 0 && leads ? second - 1 : second;
}

/** Reads degrees, minutes and seconds, or metres, with English or Norwegian labels or none. */
export function readWritten(typed: string): Written | undefined {
  const text = tidied(typed.replace(caption, (words) => words.match(axisWords)?.join(' ') ?? ''));
  const [, before, after] = labelledHeight.exec(text) ?? [];
  const found = tokensOf(text.replace(labelledHeight, ' '));
  const [a = '', b = '', ...more] = found.filter(isNumber);
  const complete = (number: string): boolean => number.includes('.') || Number(number) > 360;
  const endsInHeight = more.length === 1 && complete(a) && complete(b) && isNumber(found.at(-1)!);
  const height = endsInHeight ? found.pop() : (before ?? after);

  // In "Lon, lat: 10.7, 59.9" the first label is enough.
  if (found.findIndex(isNumber) === 2 && isNorth(found[0]!) !== isNorth(found[1]!))
    found.splice(1, 1);
  const at = divideAt(found);
  const halves = [found.slice(0, at), found.slice(at)] as const;
  const [first, second] = halves.map((half) => [
    ...new Set(half.filter((token) => !isNumber(token)).map(isNorth)),
  ]) as [boolean[], boolean[]];
  const labelled = first.length + second.length > 0;
  if (first.length > 1 || second.length > 1 || (labelled && first[0] === second[0])) return;
  const [one, other] = [valueOf(halves[0]), valueOf(halves[1])];
  const pair: Pair = first[0] === false || second[0] ? [other, one] : [one, other];
  if (Number.isNaN(one + other)) return undefined;
  return { pair, labelled, heightM: height === undefined ? undefined : Number(height) };
}

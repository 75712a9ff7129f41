/** Pasted text brings direction marks, and some keyboards write digits and units in full width. */
const plain = (text: string): string =>
  text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[º˚]/g, '°')
    .replace(/[\uff01-\uff5e\u339c\u339d]/g, (wide) => wide.normalize('NFKC'))
    .trim();

/** A file has tens of thousands of numbers, and nearly all need no tidying. */
const TIDY = /^-?\d+(?:\.\d+)?$/;

/**
 * Reads a number as people type it: a decimal comma or point, spaces around it or between
 * thousands, and any kind of minus. Anything else is not a number, a blank included.
 */
export function parseDecimal(text: string): number | undefined {
  // Adding zero turns -0 into 0.
  if (TIDY.test(text)) return Number(text) + 0;
  const digits = plain(text)
    .replace(/^[−–—-]\s*/, '-')
    .replace(/(\d)\s(?=\d{3}(?!\d))/g, '$1')
    .replace(/\s*[.,]\s*/, '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) + 0 : undefined;
}

const millimetresIn = { mm: 1, cm: 10, m: 1000 };
type LengthUnit = keyof typeof millimetresIn;

/** The unit of a field. A fall is read in whichever of its own units stands beside it. */
export type Unit = LengthUnit | '°' | '%' | '‰' | '1:n';

const unitWords: [Unit, RegExp][] = [
  ['mm', /(mm|millimet(er|re)s?)\.?$/i],
  ['cm', /(cm|centimet(er|re)s?)\.?$/i],
  ['m', /(m|met(er|re)s?)\.?$/i],
  ['°', /(°|deg(rees?)?|grad(er)?|gr)\.?$/i],
];
const DIAMETER = /^(ø|⌀|∅|dn|od|dy|d)\s*/i;
const METRES_AND_CENTIMETRES = /^(\d+)\s*m\s*(\d\d)\s*(cm)?$/i;

const isLength = (unit: Unit): unit is LengthUnit => unit in millimetresIn;

export interface Measure {
  /** In the unit asked for. */
  value: number;
  /** Whether the text said what it counts. */
  hasUnit: boolean;
}

/** Reads "120cm", "1,2 m", "1 m 20", "Ø110" or "45°". A bare number is in `unit`. */
export function parseMeasure(text: string, unit: Unit): Measure | undefined {
  if (TIDY.test(text)) return { value: parseDecimal(text)!, hasUnit: false };
  const typed = plain(text).replace(METRES_AND_CENTIMETRES, '$1.$2 m');
  const [typedUnit, word] = unitWords.find(([, each]) => each.test(typed)) ?? [];
  const digits = typed.replace(word ?? '', '').replace(unit === 'mm' ? DIAMETER : '', '');
  const number = parseDecimal(digits);
  if (number === undefined) return undefined;
  if (!typedUnit) return { value: number, hasUnit: false };
  if (!isLength(unit) || !isLength(typedUnit)) {
    return unit === typedUnit ? { value: number, hasUnit: true } : undefined;
  }
  // "1.000 mm" could be one or a thousand.
  if (typedUnit !== 'm' && /[.,]\s*\d{3}/.test(digits)) return undefined;
  const value = (number * millimetresIn[typedUnit]) / millimetresIn[unit];
  return { value: Number(value.toPrecision(12)), hasUnit: true };
}

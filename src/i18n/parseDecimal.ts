/**
 * Reads a number as people type it: a decimal comma or point, spaces around it or between
 * thousands, and any kind of minus. Anything else is not a number, a blank included.
 */
export function parseDecimal(text: string): number | undefined {
  const digits = text
    .trim()
    .replace(/^[−–—-]\s*/, '-')
    .replace(/(\d)\s(?=\d{3}(?!\d))/g, '$1')
    .replace(/\s*[.,]\s*/, '.');
  // Adding zero turns -0 into 0.
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) + 0 : undefined;
}

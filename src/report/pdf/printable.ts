const PLAIN = /^[\x20-\x7E\xA0-\xAC\xAE-\xFF]*$/;
const INVISIBLE =
  /[\0-\x09\x0B-\x1F\x7F-\x9F\xAD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]/g;

/**
 * Text as the page can show it: composed letters, `\n` for any line break, and one replacement
 * character for each run of emoji.
 */
export function printable(text: string): string {
  if (PLAIN.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, '\n')
    .replace(/[\t\u2000-\u200A\u202F]/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/[\uD800-\uDFFF]+/g, '\uFFFD');
}

import type { Face } from '@/drawing/shapes';
import prepared from '../../../assets/fonts/report.json';

/** Written by `tools/reportFonts.ts`. Glyph 0 is the missing-glyph box, and `characters` follow it. */
type Prepared = (typeof prepared)[Face];

const PLAIN = /^[\x20-\x7E\xA0-\xAC\xAE-\xFF–·]*$/;
const INVISIBLE =
  /[\0-\x09\x0B-\x1F\x7F-\x9F\xAD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]/g;
const UNPRINTABLE = '\uFFFD';

/** Signs that the fonts lack, after the sign that they look like. Unicode itself knows ㎜ and ℃. */
const lookAlikes = Object.entries({
  Ø: '⌀∅⊘⦰',
  '-': '‒⁃﹘➖',
  '—': '―─',
  "'": 'ʹʻʼʽˈ‛',
  '"': 'ʺ‟〃',
  '×': '✕✖⨯╳',
  '·': '∙⋅・',
  '•': '●◦▪■‣',
  '~': '∼〜',
  '≈': '≃≅',
  '≤': '⩽≦',
  '≥': '⩾≧',
  '→': '➔➜➝➞➡⇒⟶⮕',
  '←': '⬅⇐⟵',
  '↑': '⬆',
  '↓': '⬇',
  '✓': '✔☑✅',
  '/': '∕',
  '*': '∗',
  '°': '∘',
  Δ: '△',
});

/**
 * One of the report's fonts, for measuring text and telling what it can print. Latin, Sami, Greek
 * and Cyrillic need no shaping, so each character is one glyph.
 */
export class Typeface {
  readonly prepared: Prepared;
  /** In ems, by UTF-16 unit. */
  private readonly advances: number[] = [];

  constructor(face: Face) {
    this.prepared = prepared[face];
  }

  /** Text as the page can show it: composed letters, `\n` for any line break, and look-alikes. */
  printable(text: string): string {
    if (PLAIN.test(text)) return text;
    return text
      .normalize('NFC')
      .replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, '\n')
      .replace(/[\t\u2000-\u200A\u202F]/g, ' ')
      .replace(INVISIBLE, '')
      .replace(/[\uD800-\uDFFF]+|[^\0-\xFF]/g, (sign) => this.standIn(sign) ?? UNPRINTABLE);
  }

  /** The characters of the text that `printable` has nothing for. */
  lacks(text: string): string[] {
    if (PLAIN.test(text)) return [];
    return [...text.normalize('NFC')].filter(
      (sign) => sign !== UNPRINTABLE && this.printable(sign) === UNPRINTABLE,
    );
  }

  width(text: string, size: number): number {
    const { advances } = this;
    let sum = 0;
    for (let i = 0; i < text.length; i++)
      sum += advances[text.charCodeAt(i)] ??= this.emsOf(text[i]!);
    return sum * size;
  }

  glyphOf(character: string): number {
    const { characters } = this.prepared;
    return characters.indexOf(character) + 1 || characters.indexOf(UNPRINTABLE) + 1;
  }

  private emsOf(character: string): number {
    const { advances, metrics } = this.prepared;
    return advances[this.glyphOf(character)]! / metrics.unitsPerEm;
  }

  private standIn(sign: string): string | undefined {
    const alike = lookAlikes.find(([, signs]) => signs.includes(sign))?.[0];
    return [sign, alike, sign.normalize('NFKC')].find((candidate) =>
      candidate?.split('').every((unit) => this.prepared.characters.includes(unit)),
    );
  }
}

export const typefaces: Record<Face, Typeface> = {
  sans: new Typeface('sans'),
  bold: new Typeface('bold'),
  mono: new Typeface('mono'),
};

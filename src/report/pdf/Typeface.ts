import { create, registerFormat } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import type { Face } from '@/drawing/shapes';
import type { AssetName, Assets } from '@/storage/Assets';

registerFormat(TTFFont);

/** The part of a fontkit font that is used here. */
interface Font {
  unitsPerEm: number;
  hasGlyphForCodePoint(codePoint: number): boolean;
  glyphForCodePoint(codePoint: number): { advanceWidth: number };
}

export type Typefaces = Record<Face, Typeface>;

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

/** One of the report's fonts, for measuring text and telling what it can print. */
export class Typeface {
  readonly font: Font;
  /** In ems, by UTF-16 unit. */
  private readonly advances: number[] = [];

  /** Each of these changes to the font spares work that is slow without a JIT, and of no use. */
  constructor(bytes: Uint8Array, name: string) {
    // Latin, Sami, Greek and Cyrillic need no shaping: one glyph for one character.
    const layout = (character: string): object => {
      const glyph = this.glyphOf(character.charCodeAt(0));
      // The subsetter copies an outline as it is, but would first decode every point of it.
      return { glyphs: [Object.assign(glyph, { _decodeSimple() {} })], positions: [{}] };
    };
    this.font = Object.create(create(bytes), {
      layout: { value: layout },
      // All that pdfkit asks of two long tables of names.
      postscriptName: { value: name },
      post: { value: { italicAngle: 0, isFixedPitch: name.includes('Mono') } },
    }) as Font;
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
    for (let i = 0; i < text.length; i++) {
      const unit = text.charCodeAt(i);
      sum += advances[unit] ??= this.glyphOf(unit).advanceWidth / this.font.unitsPerEm;
    }
    return sum * size;
  }

  private standIn(sign: string): string | undefined {
    const alike = lookAlikes.find(([, signs]) => signs.includes(sign))?.[0];
    return [sign, alike, sign.normalize('NFKC')].find((candidate) =>
      candidate?.split('').every((unit) => this.font.hasGlyphForCodePoint(unit.charCodeAt(0))),
    );
  }

  private glyphOf(unit: number): { advanceWidth: number } {
    const has = this.font.hasGlyphForCodePoint(unit);
    return this.font.glyphForCodePoint(has ? unit : UNPRINTABLE.charCodeAt(0));
  }
}

let loaded: Typefaces | undefined;

/** They are parsed once, and kept. */
export async function loadTypefaces(assets: Assets): Promise<Typefaces> {
  async function load(asset: AssetName, name: string): Promise<Typeface> {
    const source = (await assets.open(asset))!;
    return new Typeface(await source.read(0, source.size).finally(() => source.close()), name);
  }
  loaded ??= {
    sans: await load('sans', 'IBMPlexSans'),
    bold: await load('sansBold', 'IBMPlexSans-SemiBold'),
    mono: await load('mono', 'IBMPlexMono'),
  };
  return loaded;
}

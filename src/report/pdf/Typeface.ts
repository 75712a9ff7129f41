import type { Face } from '@/drawing/shapes';
import type { AssetName, Assets } from '@/storage/Assets';
import { TrueType } from './TrueType';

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

export const hexOf = (unit: number): string => unit.toString(16).padStart(4, '0');

/** Measures and encodes text in one face of one document, with one glyph for each character. */
export class Typeface {
  readonly name: string;
  readonly font: TrueType;
  /** Each glyph that has been used, with the UTF-16 unit that it stands for. */
  readonly used = new Map<number, number>();
  private readonly codes: string[] = [];
  private readonly advances: number[] = [];

  constructor(name: string, font: TrueType) {
    this.name = name;
    this.font = font;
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
      sum += advances[unit] ??= this.font.advanceOf(this.glyphOf(unit));
    }
    return (sum * size) / 1000;
  }

  /** Glyph numbers in hexadecimal, so no text can ever be taken for a PDF operator. */
  encode(text: string): string {
    const { codes } = this;
    let hex = '';
    for (let i = 0; i < text.length; i++) {
      const unit = text.charCodeAt(i);
      hex += codes[unit] ??= this.take(unit);
    }
    return hex;
  }

  private standIn(sign: string): string | undefined {
    const alike = lookAlikes.find(([, signs]) => signs.includes(sign))?.[0];
    return [sign, alike, sign.normalize('NFKC')].find((candidate) =>
      candidate?.split('').every((unit) => this.font.glyphOf(unit.charCodeAt(0))),
    );
  }

  private glyphOf(unit: number): number {
    return this.font.glyphOf(unit) || this.font.glyphOf(UNPRINTABLE.charCodeAt(0));
  }

  private take(unit: number): string {
    const glyph = this.glyphOf(unit);
    // A no-break space has the glyph of a space, and must not make every space one when copied.
    this.used.set(glyph, Math.min(unit, this.used.get(glyph) ?? unit));
    return hexOf(glyph);
  }
}

export async function loadTypefaces(assets: Assets): Promise<Typefaces> {
  async function load(asset: AssetName, name: string): Promise<Typeface> {
    const source = (await assets.open(asset))!;
    const bytes = await source.read(0, source.size).finally(() => source.close());
    return new Typeface(name, new TrueType(bytes));
  }
  const [sans, bold, mono] = await Promise.all([
    load('sans', 'IBMPlexSans'),
    load('sansBold', 'IBMPlexSans-SemiBold'),
    load('mono', 'IBMPlexMono'),
  ]);
  return { sans, bold, mono };
}

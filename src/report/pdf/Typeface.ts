import { create, registerFormat } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import type { Face } from '@/drawing/shapes';
import type { Assets } from '@/storage/Assets';

registerFormat(TTFFont);

interface Glyph {
  advanceWidth: number;
}

/** The part of a fontkit font that is used here. */
export interface Font {
  hasGlyphForCodePoint(codePoint: number): boolean;
  glyphForCodePoint(codePoint: number): Glyph;
}

/** pdfkit's own object for a font in a document. It subsets the font and maps it back to text. */
export interface EmbeddedFont {
  id: string;
  ref(): unknown;
  finalize(): void;
  encode(text: string): [glyphIds: string[], positions: Glyph[]];
}

/**
 * Latin, Sami, Greek and Cyrillic need no shaping, and shaping is most of a PDF's time on a phone.
 * So pdfkit gets a font whose layout is one glyph for one character.
 */
async function unshapedFont(assets: Assets, face: Face): Promise<Font> {
  const source = (await assets.open(face === 'bold' ? 'sansBold' : face))!;
  const bytes = await source.read(0, source.size).finally(() => source.close());
  const font = create(bytes) as unknown as Font;
  function layout(character: string): object {
    const codePoint = [character, '\uFFFD', '?']
      .map((candidate) => candidate.codePointAt(0)!)
      .find((candidate) => font.hasGlyphForCodePoint(candidate))!;
    return { glyphs: [font.glyphForCodePoint(codePoint)], positions: [{}] };
  }
  return Object.assign(font, { layout });
}

const parsedFonts = new Map<Face, Font>();

export async function loadFont(assets: Assets, face: Face): Promise<Font> {
  if (!parsedFonts.has(face)) parsedFonts.set(face, await unshapedFont(assets, face));
  return parsedFonts.get(face)!;
}

/** Measures and encodes text in one face of one document. */
export class Typeface {
  readonly font: EmbeddedFont;
  /** By UTF-16 unit: `printable` leaves no pair of surrogates. */
  private readonly codes: string[] = [];
  private readonly advances: number[] = [];

  constructor(font: EmbeddedFont) {
    this.font = font;
  }

  width(text: string, size: number): number {
    const { advances } = this;
    let sum = 0;
    for (let i = 0; i < text.length; i++) {
      const unit = text.charCodeAt(i);
      if (advances[unit] === undefined) this.learn(unit);
      sum += advances[unit]!;
    }
    return (sum * size) / 1000;
  }

  /** Glyph ids in hexadecimal, so no text can ever be taken for a PDF operator. */
  encode(text: string): string {
    const { codes } = this;
    let hex = '';
    for (let i = 0; i < text.length; i++) {
      const unit = text.charCodeAt(i);
      if (codes[unit] === undefined) this.learn(unit);
      hex += codes[unit];
    }
    return hex;
  }

  private learn(unit: number): void {
    const [[code], [position]] = this.font.encode(String.fromCharCode(unit));
    this.codes[unit] = code!;
    this.advances[unit] = position!.advanceWidth;
  }
}

export type Typefaces = Record<Face, Typeface>;

import type { ByteSource } from '@/storage/Files';
import type { Typeface } from './Typeface';

/** pdfkit's own object for a font in a document. It writes the widths and the way back to text. */
interface KitFont {
  ref(): PDFKit.PDFKitReference;
  encode(text: string): unknown;
  finalize(): void;
}

/** A typeface in one document, which embeds the smallest prepared program that has its text. */
export class PdfFont {
  readonly ref: PDFKit.PDFKitReference;
  private readonly typeface: Typeface;
  private readonly font: KitFont;
  /** By UTF-16 unit: printable text has no pair of surrogates. */
  private readonly codes: string[] = [];
  private lastGlyph = 0;
  private program?: Uint8Array;

  constructor(document: PDFKit.PDFDocument, typeface: Typeface) {
    const { metrics, advances } = typeface.prepared;
    // What pdfkit asks of a fontkit font.
    document.font({
      ...metrics,
      getGlyph: (id: number) => ({ advanceWidth: advances[id] }),
      layout(text: string) {
        const glyphs = text.split('').map((character) => {
          const id = typeface.glyphOf(character);
          return { id, advanceWidth: advances[id], codePoints: [character.charCodeAt(0)] };
        });
        return { glyphs, positions: [] };
      },
      createSubset: () => ({ includeGlyph: (id: number) => id, encode: () => this.program }),
    } as never);
    this.typeface = typeface;
    this.font = (document as unknown as { _font: KitFont })._font;
    this.ref = this.font.ref();
  }

  /** Glyph numbers in hexadecimal, so no text can ever be taken for a PDF operator. */
  encode(text: string): string {
    const { codes } = this;
    let hex = '';
    for (let i = 0; i < text.length; i++)
      hex += codes[text.charCodeAt(i)] ??= this.codeOf(text[i]!);
    return hex;
  }

  async embed(programs: ByteSource): Promise<void> {
    const { characters, programs: sizes } = this.typeface.prepared;
    const { offset, length } = sizes.find(({ lastGlyph }) => lastGlyph >= this.lastGlyph)!;
    this.program = await programs.read(offset, length);
    // pdfkit's tables can have no gaps, so it is shown every glyph up to the last.
    this.font.encode(characters.slice(0, this.lastGlyph));
    this.font.finalize();
  }

  private codeOf(character: string): string {
    const glyph = this.typeface.glyphOf(character);
    this.lastGlyph = Math.max(this.lastGlyph, glyph);
    return glyph.toString(16).padStart(4, '0');
  }
}

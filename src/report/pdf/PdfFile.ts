import chunk from 'lodash/chunk';
import type { Pause, Picture, Shape } from '@/drawing/shapes';
import type { ByteSink } from '@/storage/Files';
import { pageContent } from './pageContent';
import { hexOf, type Typeface, type Typefaces } from './Typeface';

export interface Page {
  shapes: Shape[];
  /** The headings on this page, for the reader's bookmarks. */
  bookmarks: string[];
}

export interface PdfInfo {
  title: string;
  author: string;
  creator: string;
  language: string;
  date: Date;
}

export interface EmbeddedFile {
  name: string;
  mimeType: string;
  text: string;
}

const A4 = { width: 595.28, height: 841.89 };
/** Smaller pieces are joined before they are written: each write is a call into the platform. */
const WRITE_BYTES = 1 << 19;
/** The objects that pages name, which can only be written after them. */
const [PAGES, FONTS] = [1, 2];
const colourSpaces: Record<number, string> = { 1: 'Gray', 3: 'RGB', 4: 'CMYK' };
const utf8 = new TextEncoder();

const ref = (object: number): string => `${object} 0 R`;
const textString = (text: string): string =>
  `<feff${text.replace(/[^]/g, (unit) => hexOf(unit.charCodeAt(0)))}>`;

/** Where the JPEG's frame header is, which has its size and its number of colours. */
function frameOf(jpeg: Uint8Array): DataView | undefined {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  for (let at = 2; at + 10 < jpeg.length && jpeg[at] === 0xff; at += 2 + view.getUint16(at + 2)) {
    if (jpeg[at + 1]! >= 0xc0 && jpeg[at + 1]! <= 0xc2)
      return new DataView(jpeg.buffer, jpeg.byteOffset + at + 5, 5);
  }
  return undefined;
}

/**
 * Writes a PDF to a sink as it is made, and so never holds more than one photo. Nothing is
 * deflated: a phone does under 2 MB a second, and the photos, most of the file, gain nothing by it.
 */
export class PdfFile {
  private readonly sink: ByteSink;
  private readonly faces: Typefaces;
  private readonly buffer = new Uint8Array(WRITE_BYTES);
  private buffered = 0;
  private readonly full: Uint8Array[] = [];
  private length = 0;
  /** Where each object begins, by its number. */
  private readonly starts = [0, 0, 0];
  private readonly pages: number[] = [];
  private readonly bookmarks: { title: string; page: number }[] = [];
  private readonly attached: string[] = [];

  constructor(sink: ByteSink, faces: Typefaces) {
    this.sink = sink;
    this.faces = faces;
    // The letters beyond ASCII tell mail programs that the file is binary.
    this.put('%PDF-1.7\n%æøå\n');
  }

  /** Nothing when the bytes are no JPEG. */
  async addPicture(jpeg: Uint8Array): Promise<Picture | undefined> {
    const frame = frameOf(jpeg);
    const colours = frame && colourSpaces[frame.getUint8(4)];
    if (!colours) return undefined;
    const [height, width] = [frame.getUint16(0), frame.getUint16(2)];
    if (width * height === 0) return undefined;
    const id = this.stream(
      `/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/Device${colours}/BitsPerComponent 8/Filter/DCTDecode`,
      jpeg,
    );
    await this.drain();
    return { id, width, height };
  }

  async addPage({ shapes, bookmarks }: Page, pause: Pause): Promise<void> {
    const { operators, pictures } = await pageContent(shapes, this.faces, pause);
    const content = this.stream('', utf8.encode(`1 0 0 -1 0 ${A4.height} cm\n${operators}`));
    const named = [...pictures].map((id) => `/I${id} ${ref(id)}`).join('');
    const page = this.object(
      `<</Type/Page/Parent ${ref(PAGES)}/MediaBox[0 0 ${A4.width} ${A4.height}]/Contents ${ref(content)}` +
        `/Resources<</Font ${ref(FONTS)}/XObject<<${named}>>/ExtGState<</Pale<</ca 0.6>>>>>>>>`,
    );
    this.pages.push(page);
    for (const title of bookmarks) this.bookmarks.push({ title, page });
    await this.drain();
  }

  /** Readers want the files in the order of their names. */
  async attach({ name, mimeType, text }: EmbeddedFile): Promise<void> {
    const bytes = utf8.encode(text);
    const type = mimeType.replace('/', '#2F');
    const file = this.stream(
      `/Type/EmbeddedFile/Subtype/${type}/Params<</Size ${bytes.length}>>`,
      bytes,
    );
    const title = textString(name);
    const entry = this.object(`<</Type/Filespec/F${title}/UF${title}/EF<</F ${ref(file)}>>>>`);
    this.attached.push(`${title} ${ref(entry)}`);
    await this.drain();
  }

  async close({ title, author, creator, language, date }: PdfInfo): Promise<void> {
    const fonts = Object.entries(this.faces).map(([face, type]) => `/${face} ${this.font(type)}`);
    this.object(`<<${fonts.join('')}>>`, FONTS);
    const kids = this.pages.map(ref).join(' ');
    this.object(`<</Type/Pages/Count ${this.pages.length}/Kids[${kids}]>>`, PAGES);
    const catalogue = this.object(
      `<</Type/Catalog/Pages ${ref(PAGES)}/Outlines ${this.outline()}/Lang(${language})` +
        `/Names<</EmbeddedFiles<</Names[${this.attached.join(' ')}]>>>>` +
        '/ViewerPreferences<</DisplayDocTitle true/PrintScaling/None>>>>',
    );
    const info = this.object(
      `<</Title${textString(title)}/Author${textString(author)}/Creator${textString(creator)}` +
        `/CreationDate(D:${date.toISOString().replace(/\D/g, '').slice(0, 14)}Z)>>`,
    );
    const { starts, length } = this;
    const table = starts.slice(1).map((start) => `${String(start).padStart(10, '0')} 00000 n \n`);
    this.put(
      `xref\n0 ${starts.length}\n0000000000 65535 f \n${table.join('')}trailer\n` +
        `<</Size ${starts.length}/Root ${ref(catalogue)}/Info ${ref(info)}>>\nstartxref\n${length}\n%%EOF\n`,
    );
    this.full.push(this.buffer.slice(0, this.buffered));
    await this.drain();
  }

  private font({ name, font, used }: Typeface): string {
    const bytes = font.subset(used.keys());
    const file = this.stream(`/Length1 ${bytes.length}`, bytes);
    const { box, ascent, descent } = font.metrics;
    const descriptor = this.object(
      `<</Type/FontDescriptor/FontName/TRENCH+${name}/Flags 4/FontBBox[${box.join(' ')}]/ItalicAngle 0` +
        `/Ascent ${ascent}/Descent ${descent}/CapHeight 698/StemV 80/FontFile2 ${ref(file)}>>`,
    );
    const glyphs = [...used];
    const widths = glyphs.map(([glyph]) => `${glyph}[${font.advanceOf(glyph)}]`).join('');
    const letters = chunk(glyphs, 100).map((part) => {
      const pairs = part.map(([glyph, unit]) => `<${hexOf(glyph)}> <${hexOf(unit)}>\n`);
      return `${part.length} beginbfchar\n${pairs.join('')}endbfchar\n`;
    });
    const toText = utf8.encode(
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap\n' +
        '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def\n' +
        '/CMapName /Adobe-Identity-UCS def /CMapType 2 def\n' +
        `1 begincodespacerange <0000> <ffff> endcodespacerange\n${letters.join('')}` +
        'endcmap CMapName currentdict /CMap defineresource pop end end',
    );
    const inner = this.object(
      `<</Type/Font/Subtype/CIDFontType2/BaseFont/TRENCH+${name}/FontDescriptor ${ref(descriptor)}` +
        `/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>/CIDToGIDMap/Identity/W[${widths}]>>`,
    );
    return ref(
      this.object(
        `<</Type/Font/Subtype/Type0/BaseFont/TRENCH+${name}/Encoding/Identity-H` +
          `/DescendantFonts[${ref(inner)}]/ToUnicode ${ref(this.stream('', toText))}>>`,
      ),
    );
  }

  /** There is always a bookmark, for the title. */
  private outline(): string {
    const root = this.starts.length;
    const [first, last] = [root + 1, root + this.bookmarks.length];
    this.object(`<</Type/Outlines/First ${ref(first)}/Last ${ref(last)}/Count ${last - root}>>`);
    this.bookmarks.forEach(({ title, page }, index) => {
      const own = first + index;
      const before = own > first ? `/Prev ${ref(own - 1)}` : '';
      const after = own < last ? `/Next ${ref(own + 1)}` : '';
      this.object(
        `<</Title${textString(title)}/Parent ${ref(root)}/Dest[${ref(page)}/Fit]${before}${after}>>`,
      );
    });
    return ref(root);
  }

  private object(content: string, number = this.starts.length): number {
    this.starts[number] = this.length;
    this.put(`${number} 0 obj\n${content}\nendobj\n`);
    return number;
  }

  private stream(entries: string, bytes: Uint8Array): number {
    const number = this.starts.push(this.length) - 1;
    this.put(`${number} 0 obj\n<<${entries}/Length ${bytes.length}>>\nstream\n`);
    this.put(bytes);
    this.put('\nendstream\nendobj\n');
    return number;
  }

  private put(piece: string | Uint8Array): void {
    const bytes = typeof piece === 'string' ? utf8.encode(piece) : piece;
    if (this.buffered + bytes.length > WRITE_BYTES) {
      this.full.push(this.buffer.slice(0, this.buffered));
      this.buffered = 0;
    }
    if (bytes.length > WRITE_BYTES) this.full.push(bytes);
    else {
      this.buffer.set(bytes, this.buffered);
      this.buffered += bytes.length;
    }
    this.length += bytes.length;
  }

  private async drain(): Promise<void> {
    for (const bytes of this.full.splice(0)) await this.sink.write(bytes);
  }
}

import PDFDocument from 'pdfkit';
import type { Pause } from '@/drawing/Pause';
import type { Box, Face, Shape } from '@/drawing/shapes';
import type { Assets } from '@/storage/Assets';
import type { ByteSink } from '@/storage/Files';
import { release } from '@/storage/release';
import { pageContent } from './pageContent';
import { loadFont, Typeface, type EmbeddedFont, type Typefaces } from './Typeface';

/** A JPEG that is already in the file. Its size is in pixels. */
export interface Picture {
  width: number;
  height: number;
}

export interface Page {
  shapes: Shape[];
  pictures: { picture: Picture; box: Box }[];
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

/** What pdfkit has beyond its published types. Its version is pinned. */
interface Kit extends PDFKit.PDFDocument {
  _font: EmbeddedFont;
  openImage(bytes: Uint8Array): Picture & { embed(document: Kit): void };
  addNamedEmbeddedFile(name: string, ref: unknown): void;
}

/** Smaller chunks are joined before they are written: each write is a call into the platform. */
const WRITE_BYTES = 1 << 16;
const utf8 = new TextEncoder();

/** Writes a PDF to a sink as it is made, and so never holds more than one photo. */
export class PdfFile {
  readonly faces = {} as Typefaces;
  private readonly document: Kit;
  private readonly sink: ByteSink;
  private readonly buffer = new Uint8Array(WRITE_BYTES);
  private buffered = 0;
  private chunks: Uint8Array[] = [];

  private constructor(sink: ByteSink, info: PdfInfo) {
    this.sink = sink;
    this.document = new PDFDocument({
      size: 'A4',
      pdfVersion: '1.7',
      autoFirstPage: false,
      font: '',
      // A phone deflates under 2 MB a second, and the photos, most of the file, gain nothing by it.
      compress: false,
      lang: info.language,
      displayTitle: true,
      info: {
        Title: info.title,
        Author: info.author,
        Creator: info.creator,
        CreationDate: info.date,
      },
    }) as Kit;
    this.document.on('data', (chunk: Uint8Array) => this.chunks.push(chunk));
  }

  static async open(sink: ByteSink, assets: Assets, info: PdfInfo, pause: Pause): Promise<PdfFile> {
    const pdf = new PdfFile(sink, info);
    for (const face of ['sans', 'bold', 'mono'] satisfies Face[]) {
      await pause();
      pdf.document.font((await loadFont(assets, face)) as never);
      pdf.faces[face] = new Typeface(pdf.document._font);
    }
    return pdf;
  }

  /** Uses up `jpeg`, which must have its buffer to itself. */
  async addPicture(jpeg: Uint8Array): Promise<Picture> {
    const picture = this.document.openImage(jpeg);
    picture.embed(this.document);
    release(jpeg);
    await this.drain();
    return picture;
  }

  async addPage({ shapes, pictures, bookmarks }: Page, pause: Pause): Promise<void> {
    const { document, faces } = this;
    document.addPage();
    for (const { font } of Object.values(faces)) document.page.fonts[font.id] = font.ref();
    for (const title of bookmarks) document.outline.addItem(title);
    for (const { picture, box } of pictures) document.image(picture as never, box.x, box.y, box);
    const content = await pageContent(shapes, faces, pause);
    document.addContent(utf8.encode(content) as never);
    await this.drain();
  }

  /** pdfkit's `file` would take an MD5 of the data in JavaScript, seconds for a large trench. */
  async attach({ name, mimeType, text }: EmbeddedFile): Promise<void> {
    const bytes = utf8.encode(text);
    const Subtype = mimeType.replace('/', '#2F');
    const stream = this.document.ref({
      Type: 'EmbeddedFile',
      Subtype,
      Params: { Size: bytes.length },
    });
    stream.end(bytes);
    // pdfkit writes a boxed string as text, and a plain one as a name.
    const fileName = Object(name);
    const spec = this.document.ref({
      Type: 'Filespec',
      F: fileName,
      UF: fileName,
      EF: { F: stream },
    });
    spec.end(undefined);
    this.document.addNamedEmbeddedFile(name, spec);
    await this.drain();
  }

  async close(pause: Pause): Promise<void> {
    for (const { font } of Object.values(this.faces)) {
      await pause();
      font.finalize();
    }
    await pause();
    const ended = new Promise((resolve) => this.document.on('end', resolve));
    this.document.end();
    await ended;
    await this.drain();
    await this.flush();
  }

  private async drain(): Promise<void> {
    // pdfkit hands its bytes over in a microtask.
    await new Promise<void>((resolve) => queueMicrotask(resolve));
    const { chunks } = this;
    this.chunks = [];
    for (const chunk of chunks) {
      if (this.buffered + chunk.length > WRITE_BYTES) await this.flush();
      if (chunk.length > WRITE_BYTES) {
        await this.sink.write(chunk);
        release(chunk);
      } else {
        this.buffer.set(chunk, this.buffered);
        this.buffered += chunk.length;
      }
    }
  }

  private async flush(): Promise<void> {
    if (this.buffered > 0) await this.sink.write(this.buffer.slice(0, this.buffered));
    this.buffered = 0;
  }
}

import PDFDocument from 'pdfkit';
import type { Face, Pause, Picture, Shape } from '@/drawing/shapes';
import type { Assets } from '@/storage/Assets';
import type { ByteSink } from '@/storage/Files';
import { pageContent } from './pageContent';
import { PdfFont } from './PdfFont';
import { typefaces } from './Typeface';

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

interface KitImage {
  width: number;
  height: number;
  obj: unknown;
  embed(document: Kit): void;
}

/** What pdfkit has beyond its published types. Its version is pinned. */
interface Kit extends PDFKit.PDFDocument {
  openImage(bytes: Uint8Array): KitImage;
  addNamedEmbeddedFile(name: string, ref: unknown): void;
}

/** Smaller chunks are joined before they are written: each write is a call into the platform. */
const WRITE_BYTES = 1 << 16;
const utf8 = new TextEncoder();

/** Writes a PDF to a sink as it is made, and so never holds more than one photo. */
export class PdfFile {
  private readonly fonts = {} as Record<Face, PdfFont>;
  private readonly images: KitImage[] = [];
  /** Fades what is drawn with it. */
  private readonly pale: PDFKit.PDFKitReference;
  private readonly document: Kit;
  private readonly sink: ByteSink;
  private readonly buffer = new Uint8Array(WRITE_BYTES);
  private buffered = 0;
  private chunks: Uint8Array[] = [];

  constructor(sink: ByteSink, info: PdfInfo) {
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
    this.pale = this.document.ref({ Type: 'ExtGState', ca: 0.6 });
    this.pale.end(undefined);
    for (const face of Object.keys(typefaces) as Face[])
      this.fonts[face] = new PdfFont(this.document, typefaces[face]);
  }

  /** Nothing when the bytes are no JPEG. */
  async addPicture(jpeg: Uint8Array): Promise<Picture | undefined> {
    let image: KitImage;
    try {
      image = this.document.openImage(jpeg);
    } catch {
      return undefined;
    }
    const { width, height } = image;
    if (jpeg[0] !== 0xff || !(width * height > 0)) return undefined;
    image.embed(this.document);
    await this.drain();
    return { id: this.images.push(image) - 1, width, height };
  }

  async addPage({ shapes, bookmarks }: Page, pause: Pause): Promise<void> {
    const { document } = this;
    const { operators, pictures } = await pageContent(shapes, this.fonts, pause);
    const { page } = document.addPage();
    for (const [face, font] of Object.entries(this.fonts)) page.fonts[face] = font.ref;
    for (const id of pictures) page.xobjects[`I${id}`] = this.images[id]!.obj;
    page.ext_gstates.Pale = this.pale;
    for (const title of bookmarks) document.outline.addItem(title);
    document.addContent(utf8.encode(operators) as never);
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

  async close(assets: Assets, pause: Pause): Promise<void> {
    const programs = (await assets.open('reportFonts'))!;
    try {
      for (const font of Object.values(this.fonts)) {
        await pause();
        await font.embed(programs);
      }
    } finally {
      await programs.close();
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
      if (chunk.length > WRITE_BYTES) await this.sink.write(chunk);
      else {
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

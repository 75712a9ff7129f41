import { inks, lettering } from '@/drawing/inks';
import { segment } from '@/drawing/paths';
import { group, path, text, type Lettering, type Shape } from '@/drawing/shapes';
import type { Language } from '@/i18n/language';
import { reportTexts } from '@/i18n/texts/report';
import type { Page } from '../pdf/PdfFile';
import type { Typefaces } from '../pdf/Typeface';
import { firstLine, wrap } from './wrap';

/** The part of an A4 page that content may fill, in points. */
export const body = { x: 40, y: 38, width: 515, height: 722 };
export const LEADING = 1.3;
export const noteStyle = lettering(7.5, 'sans', inks.pencil);

const SECTION_GAP = 16;
const KEPT_TOGETHER = 5;

/** A piece of a page that is never split. Its shapes start at 0,0. */
export interface Block {
  height: number;
  shapes: readonly Shape[];
  pictures?: Page['pictures'];
  bookmark?: string;
}

/** Lines of text from `top` down. */
export function textLines(
  lines: readonly string[],
  x: number,
  top: number,
  style: Lettering,
): Shape[] {
  return lines.map((line, i) => text(line, [x, top + style.size * (1 + i * LEADING)], style));
}

/** Stacks blocks on pages. A page begins with its first block, so none is blank. */
export class Flow {
  readonly pages: Page[] = [];
  readonly faces: Typefaces;
  private readonly continued: (title: string) => string;
  private title = '';
  private used = Infinity;
  /** A heading and its notes, which wait to go on the same page as what follows. */
  private leading: Block[] = [];

  constructor(faces: Typefaces, language: Language) {
    this.faces = faces;
    this.continued = reportTexts[language].continued;
  }

  /** The height left on this page for the next block. */
  get room(): number {
    return this.roomOnNewPage - this.used - (this.leading.length > 0 ? SECTION_GAP : 0);
  }

  get roomOnNewPage(): number {
    return this.leading.reduce((left, { height }) => left - height, body.height);
  }

  breakPage(): void {
    this.used = Infinity;
  }

  /** Puts whole pages right after the first, even where a table runs on from it. */
  insertAfterFirstPage(pages: readonly Page[]): void {
    if (this.pages.length === 1) this.breakPage();
    this.pages.splice(1, 0, ...pages);
  }

  add(block: Block): void {
    if (block.height > this.room) {
      this.pages.push({ shapes: [], pictures: [], bookmarks: [] });
      this.used = 0;
    } else if (this.leading.length > 0) this.used += SECTION_GAP;
    for (const lead of this.leading.splice(0)) this.put(lead);
    this.put(block);
  }

  /** As `add`, and a new page repeats the heading. */
  addToSection(block: Block): void {
    if (block.height > this.room && this.leading.length === 0) this.carryOn();
    this.add(block);
  }

  /** The first few stay on one page, with whatever leads them. */
  addTogether(blocks: readonly Block[]): void {
    const last = Math.min(blocks.length, KEPT_TOGETHER) - 1;
    blocks.forEach((block, i) => (i < last ? this.lead(block) : this.add(block)));
  }

  /** Goes on the page together with the next block. */
  lead(block: Block): void {
    this.leading.push(block);
  }

  heading(title: string, aside = ''): void {
    this.title = title;
    this.lead({ ...this.headingBlock(title, aside), bookmark: title });
  }

  /** Starts a new page that says which section it carries on. */
  carryOn(): void {
    this.breakPage();
    this.lead(this.headingBlock(this.continued(this.title), ''));
  }

  private headingBlock(title: string, aside: string): Block {
    const style = lettering(11, 'bold', inks.blue);
    const shapes = [
      text(firstLine(this.faces, title, style, body.width - 150), [0, 11], style),
      text(aside, [body.width, 11], lettering(9, 'mono'), 'end'),
      path(segment(0, 16, body.width, 16), { stroke: inks.ink, strokeWidth: 0.8 }),
    ];
    return { height: 21, shapes };
  }

  /** A few lines of the report's own, in small print. */
  note(words: string): Block {
    const lines = wrap(this.faces, words, noteStyle, body.width);
    const height = lines.length * noteStyle.size * LEADING + 6;
    return { height, shapes: textLines(lines, 0, 2, noteStyle) };
  }

  /** Text of any length. */
  paragraph(words: string, style = lettering(9)): void {
    for (const line of wrap(this.faces, words, style, body.width)) {
      this.addToSection({ height: style.size * LEADING, shapes: textLines([line], 0, 0, style) });
    }
  }

  private put({ height, shapes, pictures = [], bookmark }: Block): void {
    const page = this.pages[this.pages.length - 1]!;
    const top = body.y + this.used;
    page.shapes.push(group(shapes, { at: [body.x, top] }));
    for (const { picture, box } of pictures) {
      page.pictures.push({ picture, box: { ...box, x: box.x + body.x, y: box.y + top } });
    }
    if (bookmark) page.bookmarks.push(bookmark);
    this.used += height;
  }
}

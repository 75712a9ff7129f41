import { inks, lettering } from '@/drawing/inks';
import { group, text, type Lettering, type Shape } from '@/drawing/shapes';
import type { Language } from '@/i18n/language';
import { reportTexts } from '@/i18n/texts';
import type { Page } from '../pdf/PdfFile';
import { typefaces } from '../pdf/Typeface';
import { firstLine, wrap } from './wrap';

/** The part of an A4 page that content may fill, in points. */
export const body = { x: 40, y: 38, width: 515, height: 722 };
export const LEADING = 1.3;
export const noteStyle = lettering(7, 'sans', inks.pencil);

const SECTION_GAP = 11;
/** What a heading takes, with the gap above it. */
export const HEADING_ROOM = SECTION_GAP + 16;

/** A piece of a page that is never split. Its shapes start at 0,0. */
export interface Block {
  height: number;
  shapes: readonly Shape[];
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
  private readonly continued: (title: string) => string;
  private title = '';
  private used = Infinity;
  private foot = 0;
  /** A heading and its notes, which wait to go on the same page as what follows. */
  private leading: Block[] = [];

  constructor(language: Language) {
    this.continued = reportTexts[language].continued;
  }

  /** The height left on this page for the next block. */
  get room(): number {
    return this.roomOnNewPage - this.used - this.foot - (this.leading.length > 0 ? SECTION_GAP : 0);
  }

  get roomOnNewPage(): number {
    return this.leading.reduce((left, { height }) => left - height, body.height);
  }

  breakPage(): void {
    this.used = Infinity;
  }

  /** Puts the block at the foot of this page, under whatever is added later. */
  addAtFoot(block: Block): void {
    if (block.height > this.room) return this.add(block);
    this.foot = block.height;
    this.pages
      .at(-1)!
      .shapes.push(group(block.shapes, { at: [body.x, body.y + body.height - this.foot] }));
  }

  add(block: Block): void {
    if (block.height > this.room) {
      this.pages.push({ shapes: [], bookmarks: [] });
      this.used = this.foot = 0;
    } else if (this.leading.length > 0) this.used += SECTION_GAP;
    for (const lead of this.leading.splice(0)) this.put(lead);
    this.put(block);
  }

  /** As `add`, and a new page repeats the heading. */
  addToSection(block: Block): void {
    if (block.height > this.room && this.leading.length === 0) this.carryOn();
    this.add(block);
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
    const style = lettering(10.5, 'bold', inks.blue);
    const shapes = [
      text(firstLine(title, style, body.width - typefaces.sans.width(aside, 9)), [0, 11], style),
      text(aside, [body.width, 11], lettering(8), 'end'),
    ];
    return { height: HEADING_ROOM - SECTION_GAP, shapes };
  }

  /** A few lines of the report's own, in small print. */
  note(words: string): Block {
    const lines = wrap(words, noteStyle, body.width);
    const height = lines.length * noteStyle.size * LEADING + 3;
    return { height, shapes: textLines(lines, 0, 1, noteStyle) };
  }

  /** Text of any length. */
  paragraph(words: string, style = lettering(8.5)): void {
    for (const line of wrap(words, style, body.width)) {
      this.addToSection({ height: style.size * LEADING, shapes: textLines([line], 0, 0, style) });
    }
  }

  private put({ height, shapes, bookmark }: Block): void {
    const page = this.pages[this.pages.length - 1]!;
    const top = body.y + this.used;
    page.shapes.push(group(shapes, { at: [body.x, top] }));
    if (bookmark) page.bookmarks.push(bookmark);
    this.used += height;
  }
}

/** What a PDF reader needs of a font. The rest is for setting text, which the app does itself. */
const EMBEDDED_TABLES = ['cvt ', 'fpgm', 'glyf', 'head', 'hhea', 'hmtx', 'loca', 'maxp', 'prep'];

const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const padded = (length: number): number => (length + 3) & ~3;

/**
 * One of the three bundled fonts, read in place. It knows only what they use: a format 4 character
 * map and 1,000 units to the em.
 */
export class TrueType {
  private readonly tables = new Map<string, Uint8Array>();
  private readonly characterMap: DataView;

  constructor(bytes: Uint8Array) {
    const file = viewOf(bytes);
    for (let at = 12; at < 12 + 16 * file.getUint16(4); at += 16) {
      const start = file.getUint32(at + 8);
      const table = bytes.subarray(start, start + file.getUint32(at + 12));
      this.tables.set(String.fromCharCode(...bytes.subarray(at, at + 4)), table);
    }
    const maps = this.table('cmap');
    let entry = 4;
    while (maps.getUint16(maps.getUint32(entry + 4)) !== 4) entry += 8;
    this.characterMap = viewOf(this.tables.get('cmap')!.subarray(maps.getUint32(entry + 4)));
  }

  /** The box round all glyphs, and how far letters reach above and below the line. */
  get metrics(): { box: number[]; ascent: number; descent: number } {
    const [head, hhea] = [this.table('head'), this.table('hhea')];
    const box = [36, 38, 40, 42].map((at) => head.getInt16(at));
    return { box, ascent: hhea.getInt16(4), descent: hhea.getInt16(6) };
  }

  /** 0 when the font lacks this UTF-16 unit. */
  glyphOf(unit: number): number {
    const map = this.characterMap;
    const column = map.getUint16(6);
    let end = 14;
    while (map.getUint16(end) < unit) end += 2;
    const start = map.getUint16(end + column + 2);
    if (start > unit) return 0;
    const delta = map.getUint16(end + 2 * column + 2);
    const pointer = end + 3 * column + 2;
    const offset = map.getUint16(pointer);
    if (offset === 0) return (unit + delta) & 0xffff;
    const listed = map.getUint16(pointer + offset + 2 * (unit - start));
    return listed && (listed + delta) & 0xffff;
  }

  advanceOf(glyph: number): number {
    const last = this.table('hhea').getUint16(34) - 1;
    return this.table('hmtx').getUint16(4 * Math.min(glyph, last));
  }

  /** The font with the outlines of these glyphs alone. Every glyph keeps its number. */
  subset(glyphs: Iterable<number>): Uint8Array {
    const kept = new Set([0, ...glyphs]);
    for (const glyph of kept) for (const part of this.partsOf(glyph)) kept.add(part);
    const count = this.table('maxp').getUint16(4);
    const glyf = new Uint8Array(this.tables.get('glyf')!.length);
    const loca = new Uint8Array(4 * (count + 1));
    const starts = viewOf(loca);
    let length = 0;
    for (let glyph = 0; glyph < count; glyph++) {
      if (kept.has(glyph)) {
        const outline = this.outlineOf(glyph);
        glyf.set(outline, length);
        length += outline.length;
      }
      starts.setUint32(4 * glyph + 4, length);
    }
    const head = Uint8Array.from(this.tables.get('head')!);
    viewOf(head).setUint16(50, 1);
    const changed: Record<string, Uint8Array> = { head, loca, glyf: glyf.subarray(0, length) };
    return fontFile(
      EMBEDDED_TABLES.filter((tag) => this.tables.has(tag)).map((tag) => [
        tag,
        changed[tag] ?? this.tables.get(tag)!,
      ]),
    );
  }

  private table(tag: string): DataView {
    return viewOf(this.tables.get(tag)!);
  }

  private outlineOf(glyph: number): Uint8Array {
    const loca = this.table('loca');
    const isLong = this.table('head').getUint16(50) === 1;
    const startOf = (n: number): number =>
      isLong ? loca.getUint32(4 * n) : 2 * loca.getUint16(2 * n);
    return this.tables.get('glyf')!.subarray(startOf(glyph), startOf(glyph + 1));
  }

  /** The glyphs that a composed one, such as å, is made of. */
  private partsOf(glyph: number): number[] {
    const outline = viewOf(this.outlineOf(glyph));
    if (outline.byteLength === 0 || outline.getInt16(0) >= 0) return [];
    const parts: number[] = [];
    for (let at = 10, more = true; more;) {
      const flags = outline.getUint16(at);
      parts.push(outline.getUint16(at + 2));
      const scaleBytes = flags & 0x08 ? 2 : flags & 0x40 ? 4 : flags & 0x80 ? 8 : 0;
      at += (flags & 0x01 ? 8 : 6) + scaleBytes;
      more = (flags & 0x20) !== 0;
    }
    return parts;
  }
}

function fontFile(tables: [tag: string, bytes: Uint8Array][]): Uint8Array {
  let start = 12 + 16 * tables.length;
  const bytes = new Uint8Array(tables.reduce((sum, [, { length }]) => sum + padded(length), start));
  const file = viewOf(bytes);
  const depth = Math.floor(Math.log2(tables.length));
  [1, 0, tables.length, 16 << depth, depth, 16 * tables.length - (16 << depth)].forEach((word, i) =>
    file.setUint16(2 * i, word),
  );
  tables.forEach(([tag, table], index) => {
    const entry = 12 + 16 * index;
    bytes.set(new TextEncoder().encode(tag), entry);
    bytes.set(table, start);
    let checksum = 0;
    for (let at = start; at < start + table.length; at += 4) checksum += file.getUint32(at);
    file.setUint32(entry + 4, checksum);
    file.setUint32(entry + 8, start);
    file.setUint32(entry + 12, table.length);
    start += padded(table.length);
  });
  return bytes;
}

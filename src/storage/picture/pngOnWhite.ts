import { Inflate } from 'pako';

/** Deflate can grow a thousandfold, and the screen waits while one piece is worked on. */
const PIECE_BYTES = 1024;
const RGBA = 6;
const BMP_HEADER_BYTES = 54;

function* piecesOf(png: Uint8Array, view: DataView): Generator<[Uint8Array, number]> {
  for (let at = 8; at + 8 <= png.length; at += 12 + view.getUint32(at)) {
    if (String.fromCharCode(...png.subarray(at + 4, at + 8)) !== 'IDAT') continue;
    const end = at + 8 + view.getUint32(at);
    for (let from = at + 8; from < end; from += PIECE_BYTES) {
      yield [png.subarray(from, Math.min(end, from + PIECE_BYTES)), from / png.length];
    }
  }
}

/** Both rows begin with one pixel of zeros, which is what lies left of the picture. */
function unfilter(filter: number, row: Uint8Array, above: Uint8Array, step: number): void {
  const { length } = row;
  if (filter === 1) for (let i = step; i < length; i++) row[i]! += row[i - step]!;
  if (filter === 2) for (let i = step; i < length; i++) row[i]! += above[i]!;
  if (filter === 3)
    for (let i = step; i < length; i++) row[i]! += (row[i - step]! + above[i]!) >> 1;
  if (filter !== 4) return;
  for (let i = step; i < length; i++) {
    const left = row[i - step]!;
    const up = above[i]!;
    const corner = above[i - step]!;
    if (up === corner) row[i]! += left;
    else {
      const toLeft = Math.abs(up - corner);
      const toUp = Math.abs(left - corner);
      const toCorner = Math.abs(left + up - 2 * corner);
      row[i]! += toLeft <= toUp && toLeft <= toCorner ? left : toUp <= toCorner ? up : corner;
    }
  }
}

/** Of 24 bits a pixel, with the top row first. */
function bmpHeader(width: number, height: number, rowBytes: number): Uint8Array {
  const header = new DataView(new ArrayBuffer(BMP_HEADER_BYTES));
  header.setUint16(0, 0x424d);
  const fields = [BMP_HEADER_BYTES + rowBytes * height, 0, BMP_HEADER_BYTES, 40, width, -height];
  for (const [index, value] of fields.entries()) header.setInt32(2 + 4 * index, value, true);
  header.setUint16(26, 1, true);
  header.setUint16(28, 24, true);
  return new Uint8Array(header.buffer);
}

/**
 * Lays a PNG from Android's own encoder on white, and writes it as a BMP, some rows at a time.
 * Gives whether anything in it was transparent.
 */
export async function pngOnWhite(
  png: Uint8Array,
  write: (bytes: Uint8Array, fraction: number) => Promise<void>,
): Promise<boolean> {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  if (png[25] !== RGBA) return false;
  const [width, height, sampleBytes] = [view.getUint32(16), view.getUint32(20), png[24]! / 8];
  const step = 4 * sampleBytes;
  const rowBytes = Math.ceil((width * 3) / 4) * 4;
  let row = new Uint8Array((width + 1) * step);
  let above = new Uint8Array(row.length);
  // A row's filter comes just before its pixels.
  let filled = step - 1;
  let done: Uint8Array[] = [];
  let wasClear = false;

  function finishRow(): void {
    const filter = row[step - 1]!;
    row[step - 1] = 0;
    unfilter(filter, row, above, step);
    const pixels = row;
    const bgr = new Uint8Array(rowBytes).fill(255);
    for (let from = step, to = 0; from < pixels.length; from += step, to += 3) {
      const alpha = pixels[from + 3 * sampleBytes]!;
      if (alpha < 255) wasClear = true;
      if (alpha === 0) continue;
      bgr[to] = 255 - ((255 - pixels[from + 2 * sampleBytes]!) * alpha) / 255;
      bgr[to + 1] = 255 - ((255 - pixels[from + sampleBytes]!) * alpha) / 255;
      bgr[to + 2] = 255 - ((255 - pixels[from]!) * alpha) / 255;
    }
    done.push(bgr);
    [row, above, filled] = [above, row, step - 1];
  }

  const inflater = new Inflate();
  inflater.onData = (bytes) => {
    for (let at = 0; at < bytes.length;) {
      const part = bytes.subarray(at, at + row.length - filled);
      row.set(part, filled);
      at += part.length;
      filled += part.length;
      if (filled === row.length) finishRow();
    }
  };
  async function push(piece: Uint8Array, fraction: number): Promise<void> {
    if (!inflater.push(piece, fraction === 1)) throw new Error(inflater.msg);
    for (const bgr of done) await write(bgr, fraction);
    done = [];
  }

  await write(bmpHeader(width, height, rowBytes), 0);
  for (const [piece, fraction] of piecesOf(png, view)) await push(piece, fraction);
  await push(new Uint8Array(), 1);
  return wasClear;
}

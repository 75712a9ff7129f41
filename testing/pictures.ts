import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const COLOURS = { red: [220, 0, 0], green: [0, 160, 0], blue: [0, 0, 220], white: [255, 255, 255] };
export const UPRIGHT = ['red', 'green', 'blue', 'white'];

/** Four coloured quarters, as a camera held at `orientation` stores them, with its position. */
export async function cameraJpeg({ width = 160, height = 120, orientation = 1, exif = {} } = {}) {
  const raw = { width: 2, height: 2, channels: 3 } as const;
  const quarters = sharp(Buffer.from(UPRIGHT.flatMap((name) => COLOURS[name])), { raw });
  const upright = await quarters
    .resize(width, height, { kernel: 'nearest', fit: 'fill' })
    .png()
    .toBuffer();
  const turnDeg = { 1: 0, 3: 180, 6: 270, 8: 90 }[orientation];
  return sharp(upright)
    .rotate(turnDeg)
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Make: 'Secret camera' },
      IFD2: exif,
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 54/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}

/** A small PNG whose header claims this size. */
export async function pngClaiming(width: number, height: number) {
  const png = await sharp(await cameraJpeg())
    .png()
    .toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  return png;
}

/** The colours of a picture's quarters in reading order, ignoring any orientation it declares. */
export async function quartersOf(bytes: Uint8Array) {
  const pixels = await sharp(bytes).resize(8, 8, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [9, 14, 49, 54].map((at) =>
    UPRIGHT.find((name) =>
      COLOURS[name].every((level, i) => Math.abs(level - pixels[at * 3 + i]) < 40),
    ),
  );
}

/** What an independent reader finds in a picture beside its pixels. */
export async function metadataOf(bytes: Uint8Array) {
  const found = await sharp(bytes).metadata();
  return ['exif', 'xmp', 'iptc', 'icc', 'orientation'].filter((kind) => found[kind]);
}

export function fileIn(folder: string, name: string, bytes: Uint8Array | string) {
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, name), bytes);
  return path.join(folder, name);
}

/** A BMP of 24 bits a pixel, which sharp cannot read, as its raw pixels. */
export function pixelsOfBmp(bmp: Buffer) {
  const [start, width, signedHeight] = [10, 18, 22].map((at) => bmp.readInt32LE(at));
  const height = Math.abs(signedHeight);
  const rowBytes = (width * 3 + 3) & ~3;
  const data = Buffer.alloc(width * height * 3).map((_, i) => {
    const [x, y] = [Math.floor(i / 3) % width, Math.floor(i / 3 / width)];
    return bmp[start + (signedHeight < 0 ? y : height - 1 - y) * rowBytes + x * 3 + 2 - (i % 3)];
  });
  return { data, info: { width, height, channels: 3 as const } };
}

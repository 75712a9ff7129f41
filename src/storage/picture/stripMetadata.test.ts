import * as fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { cameraJpeg, metadataOf } from '~testing/pictures';
import { stripMetadata } from './stripMetadata';

const segment = (marker, body) =>
  Buffer.from([0xff, marker, (body.length + 2) >> 8, (body.length + 2) & 0xff, ...body]);
const pixels = (jpeg) => sharp(jpeg, { ignoreIcc: true }).raw().toBuffer();
const original = await cameraJpeg();
const progressive = await sharp(original).jpeg({ progressive: true }).toBuffer();

describe('stripMetadata', () => {
  it("removes a camera's metadata and changes no pixel", async () => {
    expect(await metadataOf(original)).toEqual(['exif', 'icc', 'orientation']);
    const stripped = stripMetadata(original);
    expect(await metadataOf(stripped)).toEqual([]);
    expect((await pixels(stripped)).equals(await pixels(original))).toBe(true);
  });

  it('removes any application segment or comment, also between scans, and all after the image', () => {
    const clean = Buffer.from(stripMetadata(progressive));
    const places = [2, clean.lastIndexOf(Buffer.from([0xff, 0xda])), clean.length - 2];
    const markers = fc.oneof(fc.integer({ min: 0xe0, max: 0xef }), fc.constant(0xfe));
    // An embedded thumbnail has markers of its own, which must not be taken for the picture's.
    const bodies = fc.oneof(fc.uint8Array(), fc.constant(original));
    const property = fc.property(
      fc.constantFrom(...places),
      markers,
      bodies,
      bodies,
      (at, marker, body, tail) => {
        const parts = [clean.subarray(0, at), segment(marker, body), clean.subarray(at), tail];
        return clean.equals(stripMetadata(Buffer.concat(parts)));
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('keeps restart markers and fill bytes from ending a scan', () => {
    const scan = [...segment(0xda, [1]), 7, 0xff, 0, 0xff, 0xd3, 9];
    const jpeg = Uint8Array.from([0xff, 0xd8, ...scan, 0xff, 0xff, 0xd9]);
    expect([...stripMetadata(jpeg)]).toEqual([0xff, 0xd8, ...scan, 0xff, 0xd9]);
  });

  it('refuses a JPEG cut short at any byte, and what is no JPEG', () => {
    for (let length = 0; length < original.length; length++) {
      expect(() => stripMetadata(original.subarray(0, length))).toThrow('incomplete');
    }
    expect(() => stripMetadata(Buffer.from('\x89PNG', 'latin1'))).toThrow('incomplete');
  });
});

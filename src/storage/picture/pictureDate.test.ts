import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { cameraJpeg } from '~testing/pictures';
import { pictureDate } from './pictureDate';

const DateTimeOriginal = '2026:06:30 23:15:07';
const dateOf = async (exif) => pictureDate(await cameraJpeg({ exif }));

describe('pictureDate', () => {
  it('uses the offset that the camera wrote', async () => {
    expect(await dateOf({ DateTimeOriginal, OffsetTimeOriginal: '+02:00' })).toBe(
      '2026-06-30T21:15:07.000Z',
    );
  });

  it("reads a time without an offset in the device's zone", async () => {
    expect(await dateOf({ DateTimeOriginal })).toBe(new Date(2026, 5, 30, 23, 15, 7).toISOString());
  });

  it.each(['png', 'webp', 'avif'])('reads the date of a %s picture', async (format) => {
    const jpeg = await cameraJpeg({ exif: { DateTimeOriginal, OffsetTimeOriginal: '-04:00' } });
    const picture = await sharp(jpeg).keepExif().toFormat(format).toBuffer();
    expect(await pictureDate(picture)).toBe('2026-07-01T03:15:07.000Z');
  });

  it.each(['0000:00:00 00:00:00', '1970:01:01 00:00:03', '2026:13:45 10:00:00', 'yesterday'])(
    'takes "%s" for no date',
    async (written) => expect(await dateOf({ DateTimeOriginal: written })).toBeUndefined(),
  );

  it('finds none in a picture without one, or in other bytes', async () => {
    expect(await dateOf({})).toBeUndefined();
    expect(await pictureDate(Buffer.from('not a picture'))).toBeUndefined();
  });
});

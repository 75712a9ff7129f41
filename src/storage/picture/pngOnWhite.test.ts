import sharp from 'sharp';
import { expect, it } from 'vitest';
import { pixelsOfBmp } from '~testing/pictures';
import { pngOnWhite } from './pngOnWhite';

const [width, height] = [133, 90];

/** Ramps, noise and flat rows, so that the encoder uses each of its filters. */
const drawing = sharp(
  Buffer.from({ length: width * height * 4 }).map((_, i) => {
    const [x, y] = [(i >> 2) % width, Math.floor((i >> 2) / width)];
    return [x * 2 + i, y * 9, (x * y + i) % 251, i * i * 31, x + y][(y >> 2) % 5];
  }),
  { raw: { width, height, channels: 4 } },
);

it.each(['srgb', 'rgb16'])('lays a PNG in %s on white as another library does', async (space) => {
  const png = await drawing
    .clone()
    .toColourspace(space)
    .png({ adaptiveFiltering: true })
    .toBuffer();
  const written = [];
  expect(await pngOnWhite(png, async (bytes) => void written.push(bytes))).toBe(true);
  const { data, info } = pixelsOfBmp(Buffer.concat(written));
  const expected = await drawing.clone().flatten({ background: 'white' }).raw().toBuffer();
  expect([info.width, info.height, data.length]).toEqual([width, height, expected.length]);
  expect(data.filter((level, i) => Math.abs(level - expected[i]) > 2)).toHaveLength(0);
});

it('says when nothing was transparent', async () => {
  const opaque = await drawing.clone().removeAlpha().png().toBuffer();
  for (const png of [opaque, await sharp(opaque).ensureAlpha().png().toBuffer()]) {
    expect(await pngOnWhite(png, async () => undefined)).toBe(false);
  }
});

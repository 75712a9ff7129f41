import type { Locator } from '@playwright/test';
import range from 'lodash/range';
import sharp from 'sharp';
import type { MapPicture } from '../Driver';

/** Reads the pixels, since WebGL leaves nothing else to look at. */
export async function mapPicture(map: Locator): Promise<MapPicture> {
  const markers = await map.evaluate((view) => {
    const { left, top } = view.getBoundingClientRect();
    const entries = [...view.querySelectorAll('[data-testid^="map-point-"]')].map((marker) => {
      const { x, y, width, height } = marker.getBoundingClientRect();
      const name = marker.getAttribute('data-testid')!.replace('map-point-', '');
      return [name, [x + width / 2 - left, y + height / 2 - top]];
    });
    return Object.fromEntries(entries);
  });
  const clip = (await map.boundingBox())!;
  const picture = sharp(await map.page().screenshot({ clip }));
  const { data, info } = await picture.greyscale().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const light = (x: number, y: number) => data[Math.round(y) * width + Math.round(x)]!;
  const isThinLine = (x: number, y: number) =>
    light(x, y) < Math.min(light(x - 2, y), light(x + 2, y)) - 10;
  const gridColumns = range(2, width - 2).filter(
    (x) => range(height).filter((y) => isThinLine(x, y)).length > height / 3,
  );
  return {
    centre: [clip.width / 2, clip.height / 2],
    markers,
    hasTrenchAt: ([x, y]) => light(x, y) < 60,
    hasGrid: gridColumns.length >= 3,
  };
}

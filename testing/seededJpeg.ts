import { encode } from 'jpeg-js';
import { seededRandom } from './seededRandom';

/** Grainy bands of an earthy colour, which compress about as a photo of soil does. */
export function seededJpeg(seed: number, width = 320, height = 240): Uint8Array {
  const random = seededRandom(seed);
  const colour = [120, 95, 70].map((level) => level + random() * 50);
  const data = new Uint8ClampedArray(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const shade = 35 * Math.sin(((at % width) + at / width) / (width / 20)) + random() * 24;
    for (let channel = 0; channel < 3; channel++) data[at * 4 + channel] = colour[channel] + shade;
  }
  return encode({ data, width, height }, 80).data;
}

/** Draws the example trench's pictures into assets/example. Run: node tools/example/drawPictures.mjs */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { drainPipe, picture, pipeColours, rule, stones, trenchFloor, tube } from './site.mjs';

const { water, sewer, stormwater } = pipeColours;
const [BRASS, STEEL, CONCRETE] = ['#C9A043', '#AEB6BD', '#A9A79F'];

const bedded = (seed) =>
  trenchFloor(120, 660, seed) + drainPipe(405, sewer, 640) + drainPipe(555, stormwater, 210);
const waterPipe = tube('M-20 258C300 236 620 280 1044 250', 28, water);

const stopValve = `
  ${trenchFloor(90, 700, 2)}${drainPipe(650, sewer, 760)}
  ${tube('M-20 440C200 452 300 430 500 430S840 420 1044 446', 44, water)}
  ${tube('M372 432h256', 56, BRASS)}${tube('M340 433h52', 78, BRASS)}${tube('M608 430h52', 78, BRASS)}
  ${tube('M470 431h60', 100, '#1B4E9B', 'round')}
  ${tube('M500 420L548 130', 30, STEEL)}${tube('M502 408L524 275', 50, '#2B2D31')}
  ${tube('M545 148L550 118', 58, '#2B2D31')}
  <ellipse cx="552" cy="108" rx="58" ry="30" fill="#14376E"/>
  <ellipse cx="553" cy="99" rx="58" ry="30" fill="#2A66C4"/>
  <ellipse cx="553" cy="99" rx="38" ry="18" fill="none" stroke="#14376E" stroke-width="4"/>
  ${rule(250, 530, 505, -2)}`;

const wallEntry = `
  ${bedded(4)}${waterPipe}${tube('M690 263Q780 264 900 258', 58, '#3A3D42')}
  <rect x="800" width="240" height="768" opacity=".5" filter="url(#soft)"/>
  <rect x="830" width="200" height="768" fill="${CONCRETE}"/>
  ${stones({ box: [838, 0, 190, 768], count: 900, radius: 1.3, seed: 9, hue: 45, lightness: 70 })}
  <rect x="812" width="22" height="768" fill="#1D1E21"/>
  ${Array.from({ length: 39 }, (_, i) => `<circle cx="812" cy="${i * 20}" r="6" fill="#2E3035"/>`).join('')}
  ${rule(470, 130, 520, 90)}`;

const pictures = {
  pipes: bedded(1) + waterPipe + rule(450, 130, 520, 88),
  'stop-valve': stopValve,
  crossing: `${bedded(3)}${waterPipe}
    <path d="M470 90C500 300 590 480 610 700" fill="none" stroke="#000" stroke-width="26" opacity=".4" filter="url(#shadow)"/>
    ${tube('M420 60C440 280 530 480 560 720', 24, '#6F747A')}
    ${stones({ box: [385, 35, 70, 50], count: 40, radius: 13, seed: 5, hue: 28, saturation: 30, lightness: 25 })}
    ${stones({ box: [520, 695, 80, 50], count: 40, radius: 13, seed: 6, hue: 28, saturation: 30, lightness: 40 })}`,
  'wall-entry': wallEntry,
};

for (const [name, body] of Object.entries(pictures)) {
  const file = fileURLToPath(new URL(`../../assets/example/${name}.jpg`, import.meta.url));
  await sharp(Buffer.from(picture(body)))
    .jpeg({ quality: 62, optimiseCoding: true })
    .toFile(file);
}

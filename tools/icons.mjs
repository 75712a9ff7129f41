// npm run icons: draws the app's icon, a trench in section with its pipe and depth, in every size.
import sharp from 'sharp';
import { colour } from '../src/ui/tokens.ts';
import { inProject } from './project.mjs';

/** Centred on 0,0 and about 760 wide. */
const mark = (line, pipe) => `
  <g fill="none" stroke="${line}" stroke-linejoin="miter">
    <path d="M-380 -250H-215L-165 290H165L215 -250H380" stroke-width="40"/>
    <path d="M-335 -240l-40 70M-265 -240l-40 70M295 -240l-40 70M365 -240l-40 70" stroke-width="18"/>
    <path d="M-75 -250H75M0 -190V-30" stroke-width="22"/>
    <path d="M0 -240l42 80h-84zM0 40l42 -80h-84z" fill="${line}" stroke="none"/>
    <circle cy="145" r="74" stroke="${pipe}" stroke-width="52"/>
  </g>`;

const onBlue = mark(colour.paper, colour.marker);

/** Android and maskable icons are cut to a shape, so their mark keeps to the middle. */
const icons = {
  'assets/icons/icon.png': { size: 1024, ground: colour.blue, drawing: onBlue, scale: 1.05 },
  'assets/icons/foreground.png': { size: 1024, drawing: onBlue, scale: 0.66 },
  'assets/icons/monochrome.png': { size: 1024, drawing: mark('#000', '#000'), scale: 0.66 },
  'assets/icons/splash.png': { size: 1024, drawing: mark(colour.ink, colour.blue), scale: 1 },
  'public/icon-192.png': { size: 192, ground: colour.blue, drawing: onBlue, scale: 1.05 },
  'public/icon-512.png': { size: 512, ground: colour.blue, drawing: onBlue, scale: 1.05 },
  'public/icon-maskable.png': { size: 512, ground: colour.blue, drawing: onBlue, scale: 0.85 },
};

for (const [file, { size, ground, drawing, scale }] of Object.entries(icons)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
    viewBox="-512 -512 1024 1024"><g transform="scale(${scale}) translate(0 -20)">${drawing}</g></svg>`;
  const picture = sharp(Buffer.from(svg));
  await (ground ? picture.flatten({ background: ground }) : picture).png().toFile(inProject(file));
}

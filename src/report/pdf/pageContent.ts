import { hundredths } from '@/drawing/paths';
import type {
  Face,
  GroupShape,
  PathShape,
  Pause,
  Picture,
  Shape,
  TextShape,
} from '@/drawing/shapes';
import type { PdfFont } from './PdfFont';
import { typefaces } from './Typeface';

type Fonts = Record<Face, PdfFont>;

const rgbs: Record<string, string> = {};
const rgb = (color: string): string =>
  (rgbs[color] ??= [1, 3, 5]
    .map((at) => (parseInt(color.slice(at, at + 2), 16) / 255).toFixed(3))
    .join(' '));

/** SVG names a step before its numbers, and PDF after them. */
function pathSteps(d: string): string {
  const subpaths = d.split('M');
  let steps = '';
  for (let i = 1; i < subpaths.length; i++) {
    const subpath = subpaths[i]!;
    const isClosed = subpath.endsWith('Z');
    const runs = (isClosed ? subpath.slice(0, -1) : subpath).split('C');
    for (let j = 0; j < runs.length; j++) {
      const run = runs[j]!;
      const step = j === 0 ? ' m ' : ' c ';
      const end = run.indexOf('L');
      steps +=
        end < 0
          ? run + step
          : `${run.slice(0, end)}${step}${run.slice(end + 1).replaceAll('L', ' l ')} l `;
    }
    if (isClosed) steps += 'h ';
  }
  return steps;
}

function pathContent({ d, fill, stroke, strokeWidth = 1, dash }: PathShape): string {
  if (!d) return '';
  const pen = stroke
    ? `${rgb(stroke)} RG ${strokeWidth} w [${dash ? dash.map(hundredths).join(' ') : ''}] 0 d `
    : '';
  const brush = fill ? `${rgb(fill)} rg ` : '';
  return `${pen}${brush}${pathSteps(d)}${fill ? (stroke ? 'B' : 'f') : 'S'}\n`;
}

function groupStart({ at, turnDeg, scale = 1, clip }: GroupShape): string {
  const turn = ((turnDeg ?? 0) * Math.PI) / 180;
  const cos = turn ? (scale * Math.cos(turn)).toFixed(5) : scale === 1 ? 1 : scale.toFixed(5);
  const sin = turn ? Number((scale * Math.sin(turn)).toFixed(5)) : 0;
  const move = at ? `${hundredths(at[0])} ${hundredths(at[1])}` : '0 0';
  return `q ${cos} ${sin} ${-sin} ${cos} ${move} cm ${clip ? `${pathSteps(clip)}W n` : ''}\n`;
}

function pictureContent({ id, width, height, pale }: Picture): string {
  return `q ${pale ? '/Pale gs ' : ''}${width} 0 0 ${-height} 0 ${height} cm /I${id} Do Q\n`;
}

function textContent(
  { text, x, y, size, face: asked, color, anchor }: TextShape,
  fonts: Fonts,
): string {
  // The mono face has no Greek.
  const face = asked === 'mono' && typefaces.mono.lacks(text).length > 0 ? 'sans' : asked;
  const typeface = typefaces[face];
  const words = typeface.printable(text);
  const share = anchor === 'end' ? 1 : anchor === 'middle' ? 0.5 : 0;
  const left = share ? x - share * typeface.width(words, size) : x;
  const place = `1 0 0 -1 ${hundredths(left)} ${hundredths(y)} Tm`;
  return `BT ${rgb(color)} rg /${face} ${size} Tf ${place} <${fonts[face].encode(words)}> Tj ET\n`;
}

const SHAPES_BETWEEN_PAUSES = 100;
const LONG_PATH = 10_000;

/**
 * Shapes as PDF operators, for a page whose y runs down, and the pictures among them. pdfkit's own
 * drawing calls make a buffer for every operator, which is too slow without a JIT.
 */
export async function pageContent(
  shapes: readonly Shape[],
  fonts: Fonts,
  pause: Pause,
): Promise<{ operators: string; pictures: Set<number> }> {
  const pictures = new Set<number>();
  // Round corners, so that a sharp bend in a line throws no spike.
  let content = '1 j\n';
  const todo: (Shape | 'endOfGroup')[] = [...shapes].reverse();
  for (let count = 0, shape; (shape = todo.pop()); count++) {
    if (count % SHAPES_BETWEEN_PAUSES === 0) await pause();
    if (shape === 'endOfGroup') content += 'Q\n';
    else if (shape.kind === 'text') content += textContent(shape, fonts);
    else if (shape.kind === 'path') {
      if (shape.d.length > LONG_PATH) await pause();
      content += pathContent(shape);
    } else {
      content += groupStart(shape);
      if (shape.picture) {
        pictures.add(shape.picture.id);
        content += pictureContent(shape.picture);
      }
      todo.push('endOfGroup');
      for (let i = shape.shapes.length; i-- > 0;) todo.push(shape.shapes[i]!);
    }
  }
  return { operators: content, pictures };
}

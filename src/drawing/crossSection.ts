import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import { pipesIn, stretchesOf, type Stretch } from '@/trench/backfill';
import { type Tables } from '@/trench/records';
import type { BackfillLayer, LinearInstallation } from '@/trench/schema';
import { hatching } from './hatching';
import { inks, lettering } from './inks';
import { linearStyles } from './installationStyle';
import { circle, polygon, polyline, rectangle, segment } from './paths';
import { group, path, text, type Drawing, type Shape, type Xy } from './shapes';
import { shortened, textWidth } from './textWidth';

const WIDTH = 340;
const GROUND_Y = 14;
const CENTRE_X = 100;
const [TOP_HALF, BOTTOM_HALF] = [88, 66];
const LABEL_X = 204;
const PIPES_IN_ROW = 4;
const PIPE_ROW_HEIGHT = 46;
const TAPE_HEIGHT = 20;

/** A layer's place in the drawing. A trench with no layers yet is one empty band. */
interface Band {
  layer: BackfillLayer | undefined;
  number: number;
  pipes: readonly LinearInstallation[];
  tape: boolean;
  top: number;
  bottom: number;
}

/** Bottom first. Nobody records which layer the pipes lie in, so they rest on the lowest fill. */
function bandsOf(records: Tables, stretch: Stretch): Band[] {
  const recorded = stretch.layers;
  const layers: Band['layer'][] = recorded.length > 0 ? recorded : [undefined];
  const fills = layers.filter((layer) => layer?.thicknessCm !== 0);
  const pipeIndex = Math.max(0, layers.indexOf(fills[1] ?? fills[0]));
  const allPipes = pipesIn(records, stretch);
  const tapeOverPipes =
    !recorded.some((layer) => layer.warningTape) &&
    records.linearInstallations.some((pipe) => pipe.warningTape === 'yes');
  const bands: Band[] = [];
  for (let index = layers.length - 1, top = GROUND_Y; index >= 0; index--) {
    const layer = layers[index];
    const pipes = index === pipeIndex ? allPipes : [];
    const tape = !!layer?.warningTape || (index === pipeIndex && tapeOverPipes);
    const content = Math.ceil(pipes.length / PIPES_IN_ROW) * PIPE_ROW_HEIGHT + +tape * TAPE_HEIGHT;
    const own = layer ? Math.min(72, 6.5 * Math.sqrt(layer.thicknessCm)) : 110;
    const bottom = top + Math.max(layer?.thicknessCm === 0 ? 16 : 30, own, content + 6);
    bands.unshift({ layer, number: index + 1, pipes, tape, top, bottom });
    top = bottom;
  }
  return bands;
}

function tag(words: string, [x, y]: Xy, size: number, fill: string): Shape[] {
  const style = lettering(size, 'bold');
  const width = textWidth(words, style) + 6;
  const box = { x: x - width / 2, y: y - size * 0.65, width, height: size * 1.3 };
  return [path(rectangle(box), { fill }), text(words, [x, y + size * 0.35], style, 'middle')];
}

function pipeShapes({ pipes, bottom }: Band, language: Language): Shape[] {
  return pipes.flatMap(({ type, sizeMm }, index) => {
    const row = Math.floor(index / PIPES_IN_ROW);
    const inRow = Math.min(PIPES_IN_ROW, pipes.length - row * PIPES_IN_ROW);
    const x = CENTRE_X + ((index % PIPES_IN_ROW) - (inRow - 1) / 2) * (inRow < 4 ? 42 : 32);
    const radius = Math.min(13, Math.max(4, Math.sqrt(sizeMm ?? 64)));
    const y = bottom - row * PIPE_ROW_HEIGHT - radius - 2;
    const name = terms[language].linearCode[type] + (sizeMm && inRow < 4 ? ` ${sizeMm}` : '');
    const paint = { stroke: linearStyles[type].color, strokeWidth: 2.5, fill: inks.paper };
    return [path(circle([x, y], radius), paint), ...tag(name, [x, y - radius - 9], 9, inks.paper)];
  });
}

function tapeShapes({ top }: Band, language: Language): Shape[] {
  const box = { x: CENTRE_X - 50, y: top + 6, width: 100, height: 13 };
  return [
    path(rectangle(box), { fill: inks.marker, stroke: inks.ink, strokeWidth: 0.7 }),
    ...tag(terms[language].field.warningTape, [CENTRE_X, top + 12.5], 9, inks.marker),
  ];
}

function fillShapes({ layer, top, bottom }: Band): Shape[] {
  if (!layer) return [];
  const box = { x: CENTRE_X - TOP_HALF, y: top, width: 2 * TOP_HALF, height: bottom - top };
  const across = (y: number): string => segment(box.x, y, box.x + box.width, y);
  if (layer.thicknessCm === 0) {
    return [path(across((top + bottom) / 2), { stroke: inks.ink, strokeWidth: 2, dash: [6, 3] })];
  }
  const hatch = path(hatching(layer.material, box), { stroke: inks.pencil, strokeWidth: 0.6 });
  return [
    group([hatch], { clip: rectangle(box) }),
    path(across(top) + across(bottom), { stroke: inks.ink, strokeWidth: 0.8 }),
  ];
}

function labelShapes({ layer, number, top, bottom }: Band, wallX: number): Shape[] {
  if (!layer) return [];
  const y = (top + bottom) / 2;
  const style = lettering(11);
  const name = shortened(layer.material, style, WIDTH - LABEL_X - 17);
  const thick = layer.thicknessCm > 0;
  const baseline = thick ? y - 2 : y + 4;
  return [
    path(segment(wallX, y, LABEL_X - 4, y), { stroke: inks.pencil, strokeWidth: 0.6 }),
    text(String(number), [LABEL_X, y + 4], lettering(11, 'bold', inks.blue)),
    text(name, [LABEL_X + 16, baseline], style),
    ...(thick
      ? [text(`${layer.thicknessCm} cm`, [LABEL_X + 16, y + 10], lettering(10, 'mono'))]
      : []),
  ];
}

/** The backfill, the pipes and the warning tape, as a schematic section. */
export function crossSection(
  records: Tables,
  language: Language,
  stretch: Stretch = stretchesOf(records)[0]!,
): Drawing {
  const bands = bandsOf(records, stretch);
  const floorY = bands[0]!.bottom;
  const walls: Xy[] = [
    [CENTRE_X - TOP_HALF, GROUND_Y],
    [CENTRE_X - BOTTOM_HALF, floorY],
    [CENTRE_X + BOTTOM_HALF, floorY],
    [CENTRE_X + TOP_HALF, GROUND_Y],
  ];
  const wallX = (y: number): number =>
    CENTRE_X + TOP_HALF - ((TOP_HALF - BOTTOM_HALF) * (y - GROUND_Y)) / (floorY - GROUND_Y);
  const ground = polyline([[0, GROUND_Y], ...walls, [2 * CENTRE_X, GROUND_Y]]);
  const shapes = [
    group(bands.flatMap(fillShapes), { clip: polygon(walls) }),
    path(ground, { stroke: inks.ink, strokeWidth: 2 }),
    ...bands.flatMap((band) => [
      ...pipeShapes(band, language),
      ...(band.tape ? tapeShapes(band, language) : []),
      ...labelShapes(band, wallX((band.top + band.bottom) / 2)),
    ]),
    text(terms[language].notToScale, [CENTRE_X, floorY + 18], lettering(11, 'bold'), 'middle'),
  ];
  return { width: WIDTH, height: floorY + 26, shapes };
}

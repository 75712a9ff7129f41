import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { Language } from '@/i18n/language';
import { contentTexts, terms } from '@/i18n/texts';
import type { Stretch } from '@/trench/backfill';
import { pipesInLayers } from '@/trench/pipesInLayers';
import type { Tables } from '@/trench/records';
import type { BackfillLayer } from '@/trench/schema';
import { inLines, patched, pipeRows, type Block } from './crossSectionPipes';
import { hatching } from './hatching';
import { inks, lettering } from './inks';
import { polygon, polyline, rectangle, segment } from './paths';
import { group, path, text, type Drawing, type Shape, type Xy } from './shapes';

const GROUND_Y = 6;
const CENTRE_X = 108;
const [TOP_HALF, BOTTOM_HALF] = [100, 88];
const NUMBER_X = 222;
const LABEL_X = 238;
const LINE = 13;
const labelStyle = lettering(11);

/** A layer's place in the drawing. */
interface Band {
  layer: BackfillLayer;
  number: number;
  label: string[];
  tape: Block[];
  pipes: Block[];
  top: number;
  height: number;
}

const heightOf = (blocks: Block[]): number => sumBy(blocks, 'height');

function stacked(blocks: Block[], top: number): Shape[] {
  let y = top;
  return blocks.flatMap(({ height, draw }) => draw(CENTRE_X, (y += height) - height));
}

function tapeBlock(language: Language): Block {
  return {
    height: 20,
    draw: (x, top) => [
      path(rectangle({ x: x - 50, y: top + 3, width: 100, height: 14 }), {
        fill: inks.marker,
        stroke: inks.ink,
        strokeWidth: 0.7,
      }),
      ...patched([terms[language].field.warningTape], [x, top + 4.2], inks.marker),
    ],
  };
}

/** Each band has room for what is in it, and is higher than that of any thinner layer. */
function placed(bands: Omit<Band, 'top' | 'height'>[]): Band[] {
  const heights = new Map<number, number>();
  let [thinnerCm, highest] = [-1, 0];
  for (const { layer, label, tape, pipes } of sortBy(bands, 'layer.thicknessCm')) {
    const cm = layer.thicknessCm;
    highest = Math.max(
      cm > thinnerCm ? highest + 3 : highest,
      Math.min(90, 6.5 * Math.sqrt(cm)),
      (label.length + Math.sign(cm)) * LINE + 3,
      heightOf(tape) + heightOf(pipes) + 6,
    );
    heights.set((thinnerCm = cm), highest);
  }
  const heightFor = ({ layer }: Pick<Band, 'layer'>): number => heights.get(layer.thicknessCm)!;
  let bottom = GROUND_Y + sumBy(bands, heightFor);
  return bands.map((band) => ({
    ...band,
    height: heightFor(band),
    top: (bottom -= heightFor(band)),
  }));
}

function fillShapes({ layer, top, height }: Band): Shape[] {
  const box = { x: CENTRE_X - TOP_HALF, y: top, width: 2 * TOP_HALF, height };
  const across = (y: number): string => segment(box.x, y, box.x + box.width, y);
  if (layer.thicknessCm === 0) {
    return [path(across(top + height / 2), { stroke: inks.ink, strokeWidth: 2, dash: [6, 3] })];
  }
  const hatch = path(hatching(layer.material, box), { stroke: inks.pencil, strokeWidth: 0.6 });
  return [
    group([hatch], { clip: rectangle(box) }),
    path(across(top) + across(top + height), { stroke: inks.ink, strokeWidth: 0.8 }),
  ];
}

function labelShapes({ layer, number, label, top, height }: Band, floorY: number): Shape[] {
  const y = top + height / 2;
  const wallX =
    CENTRE_X + TOP_HALF - ((TOP_HALF - BOTTOM_HALF) * (y - GROUND_Y)) / (floorY - GROUND_Y);
  const thickness = layer.thicknessCm > 0 ? [`${layer.thicknessCm} cm`] : [];
  const lines = [...label, ...thickness];
  const firstY = y + 4 - ((lines.length - 1) * LINE) / 2;
  return [
    path(segment(wallX, y, NUMBER_X - 3, y), { stroke: inks.pencil, strokeWidth: 0.6 }),
    text(String(number), [NUMBER_X, y + 4], lettering(11, 'bold', inks.blue)),
    ...lines.map((line, index) => {
      const style = index < label.length ? labelStyle : lettering(10, 'mono');
      return text(line, [LABEL_X, firstY + index * LINE], style);
    }),
  ];
}

function trenchShapes(bands: Band[], floorY: number): Shape[] {
  const walls: Xy[] = [
    [CENTRE_X - TOP_HALF, GROUND_Y],
    [CENTRE_X - BOTTOM_HALF, floorY],
    [CENTRE_X + BOTTOM_HALF, floorY],
    [CENTRE_X + TOP_HALF, GROUND_Y],
  ];
  const ground = polyline([[0, GROUND_Y], ...walls, [2 * CENTRE_X, GROUND_Y]]);
  return [
    group(bands.flatMap(fillShapes), { clip: polygon(walls) }),
    path(ground, { stroke: inks.ink, strokeWidth: 2 }),
    ...bands.flatMap((band) => {
      const spare = band.height - heightOf(band.tape) - heightOf(band.pipes);
      return [
        ...stacked([...band.tape, ...band.pipes], band.top + spare / 2),
        ...labelShapes(band, floorY),
      ];
    }),
  ];
}

/**
 * A stretch's layers, with the tape and the pipes that are known to lie in them. Any other pipe is
 * drawn apart, underneath. A `width` above the least gives the labels more room.
 */
export function crossSection(
  records: Tables,
  language: Language,
  stretch: Stretch,
  width = 360,
): Drawing {
  const lying = pipesInLayers(records, stretch);
  const rowsIn = (layer: BackfillLayer | undefined): Block[] => {
    const own = lying.filter((each) => each.layer === layer);
    return pipeRows(records, own, 2 * BOTTOM_HALF - 4, language);
  };
  const bands = placed(
    stretch.layers.map((layer, index) => ({
      layer,
      number: index + 1,
      label: inLines(layer.material, labelStyle, width - LABEL_X),
      tape: layer.warningTape ? [tapeBlock(language)] : [],
      pipes: rowsIn(layer),
    })),
  );
  let y = GROUND_Y + sumBy(bands, 'height');
  const shapes = bands.length > 0 ? trenchShapes(bands, y) : [];

  const apart = rowsIn(undefined);
  if (apart.length > 0) {
    const height = heightOf(apart) + 8;
    const box = { x: CENTRE_X - BOTTOM_HALF, y: y + 10, width: 2 * BOTTOM_HALF, height };
    const caption = contentTexts[language].layerNotRecorded;
    shapes.push(
      path(rectangle(box), { stroke: inks.pencil, strokeWidth: 0.6, dash: [3, 3] }),
      ...stacked(apart, box.y + 4),
      text(caption, [NUMBER_X - 16, box.y + height / 2 + 4], lettering(11, 'sans', inks.pencil)),
    );
    y = box.y + height;
  }
  shapes.push(
    text(terms[language].notToScale, [CENTRE_X, y + 18], lettering(11, 'bold'), 'middle'),
  );
  return { width, height: y + 24, shapes };
}

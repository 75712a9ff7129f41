import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type { Language } from '@/i18n/language';
import { pipeCode } from '@/trench/names';
import type { LyingPipe } from '@/trench/pipesInLayers';
import type { Tables } from '@/trench/records';
import { inks, lettering } from './inks';
import { linearStyles } from './installationStyle';
import { circle, rectangle } from './paths';
import { path, text, type Lettering, type Shape, type Xy } from './shapes';
import { textWidth } from './textWidth';

const PIPES_IN_ROW = 4;
const LINE = 11;
const codeStyle = lettering(9, 'bold');

/** Something whose height is known before its place is. */
export interface Block {
  height: number;
  draw(centreX: number, top: number): Shape[];
}

/** In as many lines as it needs. Only a word wider than a whole line is split. */
export function inLines(words: string, style: Lettering, width: number): string[] {
  const fits = (line: string): boolean => textWidth(line.trim(), style) <= width;
  const lines = [''];
  for (const word of words.match(/\S+/g) ?? []) {
    for (const part of fits(word) ? [`${word} `] : [...word, ' ']) {
      if (!fits(lines.at(-1) + part)) lines.push('');
      lines[lines.length - 1] += part;
    }
  }
  return lines.map((line) => line.trim());
}

const widthOf = (lines: string[]): number => max(lines.map((line) => textWidth(line, codeStyle)))!;

/** Centred lines on a patch that hides the hatching. */
export function patched(lines: string[], [x, top]: Xy, fill: string = inks.paper): Shape[] {
  const [width, height] = [widthOf(lines) + 6, lines.length * LINE + 1];
  return [
    path(rectangle({ x: x - width / 2, y: top - 0.5, width, height }), { fill }),
    ...lines.map((line, index) => text(line, [x, top + index * LINE + 8.7], codeStyle, 'middle')),
  ];
}

const radiusOf = ({ pipe }: LyingPipe): number =>
  Math.min(12, Math.max(5, 0.9 * Math.sqrt(pipe.sizeMm ?? 64)));

function ring(lying: LyingPipe, at: Xy): Shape {
  const paint = { stroke: linearStyles[lying.pipe.type].color, strokeWidth: 2.5, fill: inks.paper };
  return path(circle(at, radiusOf(lying)), paint);
}

/** A row for each level, the shallowest first, and last those with no depth. */
export function pipeRows(
  records: Tables,
  pipes: LyingPipe[],
  width: number,
  language: Language,
): Block[] {
  function labelOf({ pipe, extent, depthsCm }: LyingPipe, room: number): string[] {
    const range = depthsCm.length ? `${uniq([min(depthsCm), max(depthsCm)]).join('–')} cm` : '';
    const code = inLines(pipeCode(records, pipe, language), codeStyle, room);
    return [...code, ...inLines(extent, codeStyle, room), range].filter(Boolean);
  }

  function alone(lying: LyingPipe): Block {
    const label = labelOf(lying, width - 44);
    const half = widthOf(label) / 2;
    const height = Math.max(2 * radiusOf(lying) + 3, label.length * LINE) + 4;
    return {
      height,
      draw: (x, top) => {
        const [left, y] = [x - Math.max(half + 6, 24), top + height / 2];
        const labelAt: Xy = [left + 18 + half, y - (label.length * LINE) / 2];
        return [ring(lying, [left, y]), ...patched(label, labelAt)];
      },
    };
  }

  function abreast(row: LyingPipe[]): Block {
    const step = Math.min(70, width / row.length);
    const labels = row.map((lying) => labelOf(lying, step - 4));
    const radius = max(row.map(radiusOf))!;
    return {
      height: 2 * radius + 10 + max(labels.map(({ length }) => length))! * LINE,
      draw: (centreX, top) =>
        row.flatMap((lying, index) => {
          const x = centreX + (index - (row.length - 1) / 2) * step;
          const labelAt: Xy = [x, top + 2 * radius + 6];
          return [ring(lying, [x, top + radius + 3]), ...patched(labels[index]!, labelAt)];
        }),
    };
  }

  const levels = Object.values(groupBy(pipes, 'levelCm'));
  return sortBy(levels, (level) => level[0]!.levelCm)
    .flatMap((level) => chunk(level, PIPES_IN_ROW))
    .map((row) => (row.length === 1 ? alone(row[0]!) : abreast(row)));
}

import { areaLayers, lineLayers, type Basemap } from '@/basemap/Basemap';
import { areaColours, landColour, lineStyles } from '@/basemap/basemapStyle';
import { polygon, polyline, rectangle } from '@/drawing/paths';
import type { PlanView } from '@/drawing/plan/PlanView';
import { path, type Pause, type Shape, type Xy } from '@/drawing/shapes';
import type { Position } from '@/trench/schema';

/** A corner this close to the one before cannot be seen on paper. */
const GRAIN = 0.4;
const CORNERS_BETWEEN_PAUSES = 1000;

export function groundShape({ width, height }: PlanView, fill: string): Shape {
  return path(rectangle({ x: 0, y: 0, width, height }), { fill });
}

/** `weight` thins the lines for a map of a wide area. */
export async function basemapShapes(
  map: Basemap,
  view: PlanView,
  pause: Pause,
  weight = 1,
): Promise<Shape[]> {
  async function pathOf(lines: Position[][], draw: (corners: Xy[]) => string): Promise<string> {
    let d = '';
    let count = 0;
    for (const line of lines) {
      const corners: Xy[] = [];
      let last: Xy | undefined;
      for (let i = 0; i < line.length; i++) {
        if (count++ % CORNERS_BETWEEN_PAUSES === 0) await pause();
        const at = view.toPaper(line[i]!);
        const apart = last ? Math.abs(at[0] - last[0]) + Math.abs(at[1] - last[1]) : Infinity;
        if (apart > GRAIN || i === line.length - 1) corners.push((last = at));
      }
      d += draw(corners);
    }
    return d;
  }
  const shapes = [groundShape(view, landColour)];
  for (const layer of areaLayers) {
    shapes.push(path(await pathOf(map.areas[layer].flat(), polygon), { fill: areaColours[layer] }));
  }
  for (const layer of lineLayers) {
    const { colour, width, dash } = lineStyles[layer];
    const paint = { stroke: colour, strokeWidth: width * weight, dash };
    shapes.push(path(await pathOf(map.lines[layer], polyline), paint));
  }
  return shapes;
}

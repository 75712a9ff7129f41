import { linearPaint, pointSymbols } from '@/drawing/installationStyle';
import { strandsOf, type Strand } from '@/drawing/strands';
import type { MapArea, MapLine, MapPoint, MapShapes } from '@/map/MapViewProps';
import { crossingsOf } from '@/trench/crossings';
import { figureOf } from '@/trench/fit/figures';
import { circleM, holdOf } from '@/trench/fit/holds';
import { layoutOf, routeOf } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { Area, Point } from '@/trench/schema';
import { colour } from '@/ui/tokens';

const PIPE_DP = 3;
const LANE_DP = 5;
const GREY = '#6B7385';
/** Neighbours among the backfill's stretches take turns. */
const EARTHS = ['#E6D5B3', '#CFE0BE'];

export interface Emphasis {
  pointId?: string;
  draggable: boolean;
  /** The line that gets the next point. */
  lineId?: string;
  /** Points that keep their names in a crowd. */
  namedIds?: ReadonlySet<string>;
}

const isExisting = ({ kind }: Area): boolean => kind === 'existing';

export function areaShape({ id, kind, corners }: Pick<Area, 'id' | 'kind' | 'corners'>): MapArea {
  return kind === 'outline'
    ? { id, corners, colour: colour.pencil, fill: `${colour.pencil}22` }
    : { id, corners, colour: colour.blue, fill: `${colour.blue}26` };
}

export function existingLine({
  id,
  label,
  corners,
}: Pick<Area, 'id' | 'label' | 'corners'>): MapLine {
  return { id, path: corners, colour: GREY, widthDp: 2, label };
}

/** A map line has one offset, so a strand is cut wherever it changes lane. */
function strandLines({ id, installation, points, lanes }: Strand): MapLine[] {
  const { stroke, dash } = linearPaint(installation.type, PIPE_DP);
  const starts: number[] = [];
  for (let i = 0; i < lanes.length; i++) if (i === 0 || lanes[i] !== lanes[i - 1]) starts.push(i);
  return starts.map((start, run) => ({
    id: `${id}/${run}`,
    path: points.slice(start, (starts[run + 1] ?? lanes.length) + 1),
    colour: stroke!,
    widthDp: PIPE_DP,
    dashDp: dash,
    offsetDp: lanes[start]! * LANE_DP,
  }));
}

function lineShapes(records: Tables, activeLineId: string | undefined): MapLine[] {
  const { lines } = layoutOf(records);
  const pipes = strandsOf(records).flatMap(strandLines);
  // The trench becomes a pale band that holds its pipes, so that their colours can be told apart.
  const bandDp =
    2 * pipes.reduce((most, pipe) => Math.max(most, Math.abs(pipe.offsetDp!)), 0) + PIPE_DP + 6;
  const [ink, widthDp] = pipes.length ? [colour.rule, bandDp] : [colour.ink, 4];
  const active = lines.filter(({ line }) => lines.length > 1 && line.id === activeLineId);
  return [
    ...records.areas.filter(isExisting).map(existingLine),
    ...records.backfillStretches.map((stretch, i) => ({
      id: stretch.id,
      path: routeOf(records, stretch),
      colour: EARTHS[i % EARTHS.length]!,
      widthDp: widthDp + 16,
      label: stretch.name,
    })),
    ...active.map(({ path }) => ({
      id: 'active',
      path,
      colour: colour.marker,
      widthDp: widthDp + 8,
    })),
    ...lines.map(({ line, path }) => ({ id: line.id, path, colour: ink, widthDp })),
    ...pipes,
  ].filter(({ path }) => path.length > 1);
}

/** Most points of a long trench look the same after an edit as before it. */
const plainShapes = new WeakMap<Point, MapPoint>();

function pointShapes(records: Tables, emphasis: Emphasis): MapPoint[] {
  // Where several things share a point, the first one recorded gives the symbol.
  const kinds = new Map([...records.pointInstallations].reverse().map((p) => [p.pointId, p.kind]));
  const bars = new Map(
    crossingsOf(records).map(({ point, headingDeg }) => [point, { headingDeg, colour: GREY }]),
  );
  function shapeOf(point: Point): MapPoint {
    const kind = kinds.get(point.id);
    const selected = point.id === emphasis.pointId;
    const anchor = { pointId: point.id };
    return {
      id: point.id,
      position: point,
      name: point.name,
      symbol: kind && pointSymbols[kind],
      selected,
      draggable: selected && emphasis.draggable,
      keepsName: emphasis.namedIds?.has(point.id),
      fixed: holdOf(records, anchor) === 'fixed',
      accuracyM: circleM(records, anchor),
      bar: bars.get(point),
    };
  }
  const hasReadings = records.readings.length > 0;
  return records.points.map((point) => {
    const { id } = point;
    const isMarked = id === emphasis.pointId || kinds.has(id) || emphasis.namedIds?.has(id);
    if (isMarked || (hasReadings && figureOf(records, id))) return shapeOf(point);
    return plainShapes.get(point) ?? plainShapes.set(point, shapeOf(point)).get(point)!;
  });
}

/** What has been recorded, as the map draws it. */
export function trenchShapes(records: Tables, emphasis: Emphasis): MapShapes {
  return {
    areas: records.areas.filter((area) => !isExisting(area)).map(areaShape),
    lines: lineShapes(records, emphasis.lineId),
    points: pointShapes(records, emphasis),
  };
}

import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { legsOf, pipesIn, type Stretch } from './backfill';
import { routeOf } from './layout';
import type { Tables } from './records';
import type { BackfillLayer, Depth, LinearInstallation } from './schema';

/** What the records say of where a pipe lies in a stretch. */
export interface LyingPipe {
  pipe: LinearInstallation;
  /** "P8–P16", for one that runs in only a part of the stretch. */
  extent: string;
  /** The figures that were measured to it there. */
  depthsCm: number[];
  /** Ranks it among the others, and is never shown. */
  levelCm: number | undefined;
  layer: BackfillLayer | undefined;
}

const sizeCm = ({ sizeMm = 10 }: LinearInstallation): number => sizeMm / 10;

const topCm = ({ depthCm, reference }: Depth, pipe: LinearInstallation): number =>
  reference === 'pipe_invert' ? depthCm - sizeCm(pipe) : depthCm;

function layerAt(layers: BackfillLayer[], aboveBottomCm: number): BackfillLayer | undefined {
  let reachedCm = 0;
  if (aboveBottomCm < 0) return undefined;
  return layers.find(({ thicknessCm }) => aboveBottomCm < (reachedCm += thicknessCm));
}

/** A pipe is in a layer where the user said so, or where all of its depths in the stretch do. */
export function pipesInLayers(records: Tables, stretch: Stretch): LyingPipe[] {
  const { layers } = stretch;
  const pointIds = new Set(stretch.routes.flat().map(({ id }) => id));
  const depths = records.depths.filter(({ pointId }) => pointIds.has(pointId));
  const toPipes = depths.filter(
    ({ installationId, reference }) =>
      installationId && (reference === 'top_of_pipe' || reference === 'pipe_invert'),
  );
  const spot = (depth: Depth): string => `${depth.pointId} ${depth.measuredFrom}`;
  const bottoms = new Map(
    depths
      .filter(({ reference }) => reference === 'trench_bottom')
      .map((depth) => [spot(depth), depth.depthCm]),
  );
  const stackCm = sumBy(layers, 'thicknessCm');
  // Where a pipe lies below the whole stack, some layers are missing and its top is not the ground.
  const reachesGround = toPipes.every(({ depthCm }) => depthCm <= stackCm);
  const bottomCm = (depth: Depth): number =>
    bottoms.get(spot(depth)) ??
    (reachesGround && depth.measuredFrom !== 'foundation_top' ? stackCm : -Infinity);
  // The ground rises and falls, so pipes are ranked where most of them were measured.
  const counts = countBy(toPipes, spot);
  const commonSpot = maxBy(Object.keys(counts), (each) => counts[each]);
  const said = layers.filter(({ holdsPipes }) => holdsPipes);
  const legs = stretch.routes.flatMap(legsOf);

  return pipesIn(records, stretch).map((pipe) => {
    const own = toPipes.filter(({ installationId }) => installationId === pipe.id);
    const ranking = own.filter((depth) => spot(depth) === commonSpot);
    const aboveBottom = own.filter((depth) => bottoms.has(spot(depth)));
    const [found, ...others] = uniq(
      (aboveBottom[0] ? aboveBottom : own).map((depth) =>
        layerAt(layers, bottomCm(depth) - topCm(depth, pipe) - sizeCm(pipe) / 2),
      ),
    );
    const agrees = others.length === 0 && (said.length === 0 || found?.holdsPipes);
    const route = routeOf(records, pipe);
    const ownLegs = new Set(legsOf(route));
    const isPartial = route.length > 1 && legs.some((leg) => !ownLegs.has(leg));
    return {
      pipe,
      extent: isPartial ? `${route[0]!.name}–${route.at(-1)!.name}` : '',
      depthsCm: own.map(({ depthCm }) => depthCm),
      levelCm: own[0] && meanBy(ranking[0] ? ranking : own, (depth) => topCm(depth, pipe)),
      layer: said.length === 1 ? said[0] : agrees ? found : undefined,
    };
  });
}

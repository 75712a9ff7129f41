import sortBy from 'lodash/sortBy';
import type { Language } from '@/i18n/language';
import { contentTexts } from '@/i18n/texts';
import { layoutOf, routeOf } from './layout';
import type { Tables } from './records';
import type { BackfillLayer, BackfillStretch, LinearInstallation, Point } from './schema';

/** A part of the trench that was filled alike. */
export interface Stretch {
  /** Nothing for the stack that lies wherever no named stretch does. */
  named: BackfillStretch | undefined;
  /** The bottom layer first. A layer's number is its place here, counted from 1. */
  layers: BackfillLayer[];
  /** Where it applies. A named stretch has one route, and the rest may have several or none. */
  routes: Point[][];
}

/** The same for both ways between two neighbours. */
const legKey = (a: Point, b: Point): string =>
  a.id < b.id ? `${a.id} ${b.id}` : `${b.id} ${a.id}`;

export const legsOf = (route: readonly Point[]): string[] =>
  route.slice(1).map((to, index) => legKey(route[index]!, to));

/** The bottom layer first. */
export function layersIn(records: Tables, stretchId: string | undefined): BackfillLayer[] {
  const own = records.backfillLayers.filter((layer) => layer.stretchId === stretchId);
  return sortBy(own, 'order');
}

/** What the named stretches leave of the trench. */
export function routesLeft(records: Tables): Point[][] {
  const taken = new Set(records.backfillStretches.flatMap((s) => legsOf(routeOf(records, s))));
  return layoutOf(records).lines.flatMap(({ path }) => {
    if (taken.size === 0) return path.length > 0 ? [path] : [];
    const runs: Point[][] = [[]];
    path.forEach((point, index) => {
      if (index > 0 && taken.has(legKey(path[index - 1]!, point))) runs.push([]);
      runs.at(-1)!.push(point);
    });
    return runs.filter((run) => run.length > 1);
  });
}

/** The named stretches as recorded, then the rest if it has layers. There is always one. */
export function stretchesOf(records: Tables): Stretch[] {
  const stretches: Stretch[] = records.backfillStretches.map((named) => ({
    named,
    layers: layersIn(records, named.id),
    routes: [routeOf(records, named)],
  }));
  const layers = layersIn(records, undefined);
  if (layers.length === 0 && stretches.length > 0) return stretches;
  return [...stretches, { named: undefined, layers, routes: routesLeft(records) }];
}

/** The pipes that run along any of it. One that only ends where it begins is not among them. */
export function pipesIn(records: Tables, { routes }: Stretch): readonly LinearInstallation[] {
  if (records.backfillStretches.length === 0) return records.linearInstallations;
  const legs = new Set(routes.flatMap(legsOf));
  return records.linearInstallations.filter((pipe) =>
    legsOf(routeOf(records, pipe)).some((leg) => legs.has(leg)),
  );
}

/** "Driveway", "Rest of the trench" or "Whole trench". */
export function stretchName(records: Tables, { named }: Stretch, language: Language): string {
  const t = contentTexts[language];
  return named?.name ?? (records.backfillStretches.length > 0 ? t.restOfTrench : t.wholeTrench);
}

/** "P1–P3", or "P3–P6, P4–P8". */
export function stretchExtent({ routes }: Stretch): string {
  return routes
    .filter((route) => route.length > 1)
    .map((route) => `${route[0]!.name}–${route.at(-1)!.name}`)
    .join(', ');
}

import { addPoint } from '@/actions/points';
import { storePhoto } from '@/actions/photos';
import { readTrench } from '@/actions/readTrench';
import { saveLinearInstallation } from '@/actions/contents';
import { createTrench } from '@/actions/trenches';
import { planeAt } from '@/trench/geometry';
import { layoutOf, routeOf } from '@/trench/layout';
import { oslo } from './seededTrench';
import { testCore } from './testCore';

const plane = planeAt(oslo);

/** A trench being recorded through the actions, with its points known by name. `id` goes on with one. */
export async function job({
  points = 0,
  purpose = 'water_sewer',
  core: given = undefined,
  id = '',
} = {}) {
  const core = given ?? (await testCore());
  const { trench, lines } = await (id
    ? readTrench(core, id)
    : createTrench(core, { name: 'Job', purpose }));
  const records = () => core.state.getState().trenches.get(trench.id).records;
  const idOf = (name) => records().points.find((point) => point.name === name).id;
  const names = (some) => some.map((point) => point.name).join(' ');
  const mainEnd = { at: 'end', lineId: lines[0].id };
  let placed = records().points.length;
  const add = (slot = mainEnd, placement = {}) =>
    addPoint(core, trench.id, slot, {
      ...plane.toPosition({ eastM: 2 * placed++, northM: 0 }),
      source: 'gps',
      accuracyM: 4,
      ...placement,
    });
  for (let i = 0; i < points; i++) await add();

  return {
    core,
    id: trench.id,
    mainId: lines[0].id,
    records,
    idOf,
    add,
    async branch(from, count) {
      const { lineId } = await add({ at: 'branch', pointId: idOf(from) });
      for (let i = 1; i < count; i++) await add({ at: 'end', lineId });
      return lineId;
    },
    async pipe(from?, to?, fields = {}) {
      const extent = from
        ? { fromPointId: idOf(from), toPointId: idOf(to) }
        : { wholeLineId: lines[0].id };
      const input = { type: 'water', warningTape: 'unknown', changes: [], ...extent, ...fields };
      return (await saveLinearInstallation(core, trench.id, input)).linearInstallations.at(-1);
    },
    photo: (name) => storePhoto(core, trench.id, idOf(name), { jpeg: Uint8Array.of(1, 2, 3) }),
    paths: () => layoutOf(records()).lines.map(({ path }) => names(path)),
    routes: () => records().linearInstallations.map((pipe) => names(routeOf(records(), pipe))),
    afterRestart: async () => readTrench(await testCore(core.folder), trench.id),
  };
}

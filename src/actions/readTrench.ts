import type { Sql } from '@/storage/Sql';
import { selectSummaries, type TrenchQuery, type TrenchSummary } from '@/storage/trenchList';
import { selectTrench } from '@/storage/trenchRows';
import type { TrenchRecords } from '@/trench/records';
import { withNoSteps, type Core, type LoadedTrench } from './Core';

/** For work that already has its turn at the database. */
export async function loadTrench(
  core: Core,
  sql: Sql,
  trenchId: string,
): Promise<LoadedTrench | undefined> {
  const known = core.state.getState().trenches.get(trenchId);
  if (known) return known;
  const records = await selectTrench(sql, trenchId);
  if (!records) return undefined;
  const loaded = withNoSteps(records);
  core.state.setState(({ trenches }) => ({ trenches: new Map(trenches).set(trenchId, loaded) }));
  return loaded;
}

export async function readTrench(core: Core, trenchId: string): Promise<TrenchRecords | undefined> {
  return (await core.database((sql) => loadTrench(core, sql, trenchId)))?.records;
}

export function listTrenches(core: Core, query: TrenchQuery): Promise<TrenchSummary[]> {
  return core.database((sql) => selectSummaries(sql, query));
}

import type { Position, Trench } from '@/trench/schema';
import type { Sql, SqlValue } from './Sql';

export interface TrenchSummary {
  trench: Trench;
  pointCount: number;
  /** Where its first point is. */
  position: Position | undefined;
}

export interface TrenchQuery {
  search?: string;
  /** Nearest to this first. Without it, last edited first. */
  near?: Position;
  withBackfill?: boolean;
  limit: number;
}

/** Done here, because SQLite's `lower` knows only ASCII. */
export function foldForSearch(text: string): string {
  return text.normalize('NFC').toLowerCase();
}

export async function selectSummaries(sql: Sql, query: TrenchQuery): Promise<TrenchSummary[]> {
  const { search = '', near, withBackfill, limit } = query;
  const words = foldForSearch(search).split(/\s+/).filter(Boolean).slice(0, 20);
  const conditions = ['true', ...words.map(() => 'instr(searchText, ?)')];
  if (withBackfill) conditions.push('id IN (SELECT trenchId FROM backfillLayers)');
  const nearestFirst = 'lat IS NULL, (lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * ?,';
  const nearValues: SqlValue[] = near
    ? [near.lat, near.lat, near.lon, near.lon, Math.cos((near.lat * Math.PI) / 180) ** 2]
    : [];
  const rows = await sql.all<{ body: string; pointCount: number; lat: number | null; lon: number }>(
    `SELECT body, pointCount, lat, lon FROM trenches WHERE ${conditions.join(' AND ')}
      ORDER BY ${near ? nearestFirst : ''} updatedMs DESC, id DESC LIMIT ?`,
    [...words, ...nearValues, limit],
  );
  return rows.map(({ body, pointCount, lat, lon }) => ({
    trench: JSON.parse(body) as Trench,
    pointCount,
    position: lat === null ? undefined : { lat, lon },
  }));
}

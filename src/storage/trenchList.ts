import compact from 'lodash/compact';
import type { Table } from '@/trench/records';
import type { Position, Trench } from '@/trench/schema';
import type { Sketch } from '@/trench/sketch';
import { parseChecked, parseStored } from './damage';
import type { Sql, SqlValue } from './Sql';

export interface TrenchSummary {
  trench: Trench;
  pointCount: number;
  /** Where its first point is. */
  position: Position | undefined;
  sketch: Sketch;
}

export interface TrenchQuery {
  search?: string;
  /** Nearest to this first. Without it, last edited first. */
  near?: Position;
  /** Only those with a record in this table. */
  having?: Table;
  purpose?: Trench['purpose'];
  limit: number;
}

/** Letters of Sámi and Polish whose stroke Unicode does not count as an accent. */
const stroked: Record<string, string> = { đ: 'd', ŋ: 'n', ŧ: 't', ł: 'l' };

/** Without case and accents. Æ, Ø and Å stay letters of their own. */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/a\u030a/g, 'å')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đŋŧł]/g, (letter) => stroked[letter]!);
}

export async function selectSummaries(sql: Sql, query: TrenchQuery): Promise<TrenchSummary[]> {
  const { search = '', near, having, purpose, limit } = query;
  const words = foldForSearch(search).split(/\s+/).filter(Boolean).slice(0, 20);
  const conditions = ['true', ...words.map(() => 'instr(searchText, ?)')];
  if (having)
    conditions.push('EXISTS (SELECT 1 FROM records WHERE trenchId = trenches.id AND kind = ?)');
  if (purpose) conditions.push(`body ->> 'purpose' = ?`);
  const nearestFirst = 'lat IS NULL, (lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * ?,';
  const nearValues: SqlValue[] = near
    ? [near.lat, near.lat, near.lon, near.lon, Math.cos((near.lat * Math.PI) / 180) ** 2]
    : [];
  const rows = await sql.all<{
    body: string;
    checksum: number;
    sketch: string;
    pointCount: number;
    lat: number | null;
    lon: number;
  }>(
    `SELECT * FROM trenches WHERE ${conditions.join(' AND ')}
      ORDER BY ${near ? nearestFirst : ''} updatedMs DESC, id DESC LIMIT ?`,
    [...words, ...compact([having, purpose]), ...nearValues, limit],
  );
  return rows.map(({ body, checksum, sketch, pointCount, lat, lon }) => ({
    trench: parseChecked<Trench>('trenches', body, checksum),
    sketch: parseStored<Sketch>(sketch),
    pointCount,
    position: lat === null ? undefined : { lat, lon },
  }));
}

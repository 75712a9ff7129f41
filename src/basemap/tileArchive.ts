import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';
import { PMTiles, ResolvedValueCache } from 'pmtiles';
import type { Tile } from './tileGrid';

export type Level = 'overview' | 'streets';

interface RangeReader {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Where the levels' files come from. */
export interface BasemapFiles {
  open(level: Level): Promise<RangeReader | undefined>;
}

/** A layer of a tile, with what has been decoded of its features so far. */
export interface TileLayer {
  layer: VectorTileLayer;
  /** In the tile's own units. */
  boxes: number[][];
  features: Feature[];
}

/** A PMTiles file with one zoom. */
export interface TileArchive {
  zoom: number;
  read(tile: Tile): Promise<TileLayer[] | undefined>;
}

/** Panning and a report's detail sheets ask for the same few tiles again and again. */
const TILES_KEPT = 9;

async function openArchive(files: BasemapFiles, level: Level): Promise<TileArchive | undefined> {
  const file = await files.open(level);
  if (!file) return undefined;
  const getBytes = async (offset: number, length: number): Promise<{ data: ArrayBuffer }> => ({
    data: new Uint8Array(await file.read(offset, Math.min(length, file.size - offset))).buffer,
  });
  const archive = new PMTiles({ getKey: () => level, getBytes }, new ResolvedValueCache());
  const kept = new Map<string, TileLayer[] | undefined>();
  return {
    zoom: (await archive.getHeader()).maxZoom,
    async read({ x, y, zoom }) {
      const key = `${x}/${y}`;
      if (!kept.has(key)) {
        const found = await archive.getZxy(zoom, x, y);
        if (kept.size >= TILES_KEPT) kept.delete(kept.keys().next().value!);
        const layers = found && Object.values(new VectorTile(new PbfReader(found.data)).layers);
        kept.set(
          key,
          layers?.map((layer) => ({ layer, boxes: [], features: [] })),
        );
      }
      return kept.get(key);
    },
  };
}

const opened = new WeakMap<BasemapFiles, { [L in Level]?: Promise<TileArchive | undefined> }>();

/** A file is opened once and stays open. One that failed to open is tried again. */
export function archiveOf(files: BasemapFiles, level: Level): Promise<TileArchive | undefined> {
  const archives = opened.get(files) ?? {};
  opened.set(files, archives);
  return (archives[level] ??= openArchive(files, level).catch((error: unknown) => {
    archives[level] = undefined;
    throw error;
  }));
}

import { useMemo } from 'react';
import type { MapLayer } from '../MapViewProps';
import type { Sheet, SheetName } from '../Sheet';
import type { SurfaceProps } from '../SurfaceProps';
import { kartverket, openFreeMap } from '../tileServices';
import type { Part } from './baseStyle';
import { sheetPart } from './sheetPart';
import { streetLayers } from './streetLayers';

function tileParts(layer: MapLayer, round: number): Part[] {
  const id = `${layer}-${round}`;
  if (layer === 'plain') return [];
  if (layer === 'topo') {
    const { tileUrl, maxZoom: maxzoom } = kartverket;
    const source: Part['source'] = { type: 'raster', tiles: [tileUrl], tileSize: 256, maxzoom };
    return [{ id, slot: 'tiles', source, layers: [{ id, type: 'raster', source: id }] }];
  }
  const source: Part['source'] = { type: 'vector', url: openFreeMap.probeUrl };
  return [{ id, slot: 'tiles', source, layers: streetLayers(id) }];
}

const useSheetPart = (name: SheetName, sheet: Sheet): Part =>
  useMemo(() => sheetPart(name, sheet), [name, sheet]);

const hasLayers = ({ layers }: Part): boolean => layers.length > 0;

export function useBackgroundParts({ layer, tileRound, sheets }: SurfaceProps): Part[] {
  const tiles = useMemo(() => tileParts(layer, tileRound), [layer, tileRound]);
  return [useSheetPart('bundled', sheets.bundled), ...tiles].filter(hasLayers);
}

export function useForegroundParts({ sheets }: SurfaceProps): Part[] {
  return [
    useSheetPart('grid', sheets.grid),
    useSheetPart('phone', sheets.phone),
    useSheetPart('trench', sheets.trench),
  ].filter(hasLayers);
}

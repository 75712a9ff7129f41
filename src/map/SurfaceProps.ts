import type { Language } from '@/i18n/language';
import type { Position } from '@/trench/schema';
import type { Size } from './camera';
import type { Camera, MapLayer } from './MapViewProps';
import type { Marker } from './markersIn';
import type { Sheets } from './Sheet';

export interface SurfaceHandle {
  read(): Promise<Camera>;
  jumpTo(camera: Camera): void;
}

/** What each platform's map is told and tells. It decides nothing. The callbacks never change. */
export interface SurfaceProps {
  /** The camera as last known. A surface that has its own reads this only to begin with. */
  camera: Camera;
  size: Size;
  language: Language;
  layer: MapLayer;
  /** Goes up when tiles that failed are worth asking for again. */
  tileRound: number;
  sheets: Sheets;
  markers: readonly Marker[];
  phone: Position | undefined;
  onReady(handle: SurfaceHandle): void;
  /** The camera is moving or has stopped. */
  onMove(): void;
  onTap(position: Position): void;
  onDrag(pointId: string, to: Position): void;
}

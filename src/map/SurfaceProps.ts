import type { Language } from '@/i18n/language';
import type { Position } from '@/trench/schema';
import type { Size } from './camera';
import type { Lineworks } from './Linework';
import type { MapCamera, MapLabel, MapLayer, MapUnderlay } from './MapViewProps';
import type { Marker } from './markers';

export interface SurfaceHandle {
  read(size: Size): Promise<MapCamera>;
  jumpTo(camera: MapCamera, size: Size): void;
}

export interface ShownUnderlay extends Pick<MapUnderlay, 'corners'> {
  uri: string;
}

/** The site map is dimmed, so that the trench stands out on its lines. */
export const UNDERLAY_OPACITY = 0.7;

/** What each platform's map is told and tells. It decides nothing. */
export interface SurfaceProps {
  /** The camera as last known. A surface reads this only to begin with. */
  camera: MapCamera;
  size: Size;
  language: Language;
  layer: MapLayer;
  /** Goes up when tiles that failed are worth asking for again. */
  tileRound: number;
  lineworks: Lineworks;
  underlay: ShownUnderlay | undefined;
  markers: readonly Marker[];
  labels: readonly MapLabel[];
  phone: Position | undefined;
  onReady(handle: SurfaceHandle): void;
  /** The camera is moving or has stopped. */
  onMove(): void;
  onTap(position: Position): void;
  onDrag(pointId: string, to: Position): void;
  /** A tile came, or failed. Only the browser's map tells. */
  onTile(came: boolean): void;
}

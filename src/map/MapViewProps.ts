import type { PointSymbol } from '@/drawing/installationStyle';
import type { Language } from '@/i18n/language';
import type { Position } from '@/trench/schema';

/** The map is always north up and seen from straight above. */
export interface MapCamera {
  centre: Position;
  metresPerDp: number;
}

export interface MapLine {
  id: string;
  path: readonly Position[];
  colour: string;
  widthDp: number;
  /** Lengths of dash and gap in turn. Empty or absent is solid. */
  dashDp?: readonly number[];
  /** Drawn this far to the right of the path, at every scale. */
  offsetDp?: number;
  /** Written on the middle of what is in view of the line, where it covers no other name. */
  label?: string;
}

export interface MapArea {
  id: string;
  corners: readonly Position[];
  colour: string;
  /** `#RRGGBBAA`. Absent leaves the inside clear. */
  fill?: string;
}

export interface MapPoint {
  id: string;
  position: Position;
  name: string;
  /** Drawn in place of the dot. */
  symbol?: PointSymbol;
  /** Highlighted, and never left out or unnamed in a crowd. */
  selected?: boolean;
  /** The radius of a faint circle round the point. */
  accuracyM?: number;
  /** Never left out or unnamed in a crowd. */
  keepsName?: boolean;
  /** A filled dot, for a point that readings have fixed. */
  fixed?: boolean;
  /** A short stroke through the point, as long at every scale. */
  bar?: { headingDeg: number; colour: string };
  /** A phone drags after a long press, a browser at once. */
  draggable?: boolean;
}

/** Small text, centred on its position. It takes no tap, and gives way to names. */
export interface MapLabel {
  id: string;
  position: Position;
  text: string;
  colour?: string;
}

/**
 * Pass the whole trench, in any arrays: only what can be seen reaches the platform's map, so the
 * work of drawing does not grow with the trench. Later lines lie on top.
 */
export interface MapShapes {
  areas: readonly MapArea[];
  lines: readonly MapLine[];
  points: readonly MapPoint[];
  labels?: readonly MapLabel[];
}

/** A stored picture that lies on the ground, over the background and under the trench. */
export interface MapUnderlay {
  filePath: string;
  /** Where the picture's top left, top right, bottom right and bottom left corners lie. */
  corners: readonly [Position, Position, Position, Position];
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface PhonePosition extends Position {
  accuracyM?: number;
}

/** `plain` is the grid and the bundled streets alone, and asks the network for nothing. */
export type MapLayer = 'streets' | 'satellite' | 'topo' | 'plain';

export interface CameraMoves {
  /** What is under the crosshair now, also in the middle of a glide. */
  readCamera(): Promise<MapCamera>;
  fit(positions: readonly Position[]): void;
  /** Keeps the scale unless one is given. */
  centreOn(centre: Position, metresPerDp?: number): void;
  /** Moves only if the position is out of view or at the very edge. */
  reveal(position: Position): void;
  /** Each step doubles the scale; a negative one zooms out. */
  zoomBy(steps: number): void;
}

export interface MapViewProps extends MapShapes {
  /** Read once: a camera, or positions to fit. With no positions the map shows Norway. */
  start: MapCamera | readonly Position[];
  layer: MapLayer;
  language: Language;
  phone?: PhonePosition;
  underlay?: MapUnderlay;
  /** What controls cover along each edge. `start`, `fit` and `reveal` keep positions clear of it. */
  insetsDp?: Partial<Insets>;
  /** Drawn at the middle of the view, which is always the camera's centre. */
  crosshair?: boolean;
  /** `pointId` is the point whose name was hit, or the nearest within a thumb's reach, if there is one. */
  onTap?(position: Position, pointId: string | undefined): void;
  /** The marker goes back to its point until the point itself is given a new position. */
  onDrag?(pointId: string, to: Position): void;
}

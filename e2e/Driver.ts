import type { Position } from '@/trench/schema';

/** An accessible name, or text on the screen. A string must match whole. */
export type Name = string | RegExp;
export type Role = 'button' | 'radio' | 'switch' | 'checkbox' | 'link';

export interface Fix extends Position {
  accuracyM?: number;
}

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export type Xy = readonly [x: number, y: number];

/** What the map shows, in dp from its top left corner. */
export interface MapPicture {
  centre: Xy;
  /** By the point's name. */
  markers: Record<string, Xy | undefined>;
  /** Whether a trench with no pipes in it is drawn through this spot. */
  hasTrenchAt(spot: Xy): boolean;
  hasGrid: boolean;
}

/**
 * The hands and eyes of a user, and the world round the phone. Each call waits for what it needs,
 * and fails when that does not come.
 */
export interface Driver {
  /** Starts the app at a route, as a link does. A running app is killed first, once it is idle. */
  launch(route?: string): Promise<void>;
  /** Removes all that the app has stored, as a new phone would. */
  wipe(): Promise<void>;
  /** Android's Back button, the browser's, or the swipe on iOS. */
  back(): Promise<void>;
  /** The path of the screen in front, once it matches. */
  route(pattern: RegExp): Promise<string>;

  tap(name: Name, role?: Role): Promise<void>;
  /** Two taps with no time for the screen to change between them. */
  doubleTap(name: Name): Promise<void>;
  type(label: Name, text: string): Promise<void>;
  /** How many taps have been made, a tap into a field included. */
  readonly taps: number;

  sees(text: Name): Promise<void>;
  seesNo(text: Name): Promise<void>;
  seesControl(name: Name, state?: { role?: Role; disabled?: boolean }): Promise<void>;
  seesValue(label: Name, value: string): Promise<void>;
  seesOnMap(what: string, isShown: (map: MapPicture) => boolean): Promise<void>;
  dragMap(by: Xy): Promise<void>;

  /** Makes the store say that the subscription has ended. */
  endSubscription(): Promise<void>;
  /** Allows location, and puts the phone there. */
  moveTo(fix: Fix): Promise<void>;
  denyLocation(): Promise<void>;
  /** After one launch with a signal, as every install has. */
  airplaneMode(): Promise<void>;
  /** Answers the camera, library or file picker that `action` opens. */
  giving(file: NamedFile, action: () => Promise<void>): Promise<void>;
  /** The file that `action` hands to the share sheet, or downloads. */
  shared(action: () => Promise<void>): Promise<NamedFile>;
}

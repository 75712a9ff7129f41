import type { ByteSource } from './Files';

/** The report's fonts, the example trench's pictures, and the two levels of the Norway map. */
export type AssetName =
  | 'reportFonts'
  | 'examplePipes'
  | 'exampleStopValve'
  | 'exampleCrossing'
  | 'exampleWallEntry'
  | 'overview'
  | 'streets';

/** The read-only files that ship with the app. */
export interface Assets {
  /** Nothing when this build lacks the file, which only `streets` may do. */
  open(name: AssetName): Promise<ByteSource | undefined>;
}

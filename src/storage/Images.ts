import type { Progress } from '@/trench/Progress';
import type { PickedFile } from './Files';

export interface JpegOptions {
  /** A larger picture is shrunk to this on its long edge. A smaller one keeps its size. */
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
  /** The picture's format can hold transparency. */
  mayBeClear?: boolean;
  /** Follows the work only where a platform has to do it in JavaScript. */
  progress?: Progress;
}

/** The platform's decoder could not read the picture. */
export class Undecodable extends Error {}

/** The platform's own decoders and JPEG encoder. */
export interface Images {
  /**
   * Draws a picked file, or the stored file at a path, upright on white into a new JPEG. The encoder may add
   * metadata of its own, so the app calls this only through `cleanJpeg`.
   */
  toJpeg(source: PickedFile | string, options: JpegOptions): Promise<Uint8Array>;
}

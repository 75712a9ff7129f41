import type { Progress } from './Progress';

/** The progress of one stage, which takes the whole job from `from` to `to`. */
export function partOf(progress: Progress, from: number, to: number): Progress {
  return (fraction) => progress(from + (to - from) * fraction);
}

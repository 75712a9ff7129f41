import type { ByteSource } from './Files';

/** The read-only files that ship with the app. */
export interface Assets {
  /** `name` is a path under `assets/`. Nothing when this build lacks the file. */
  open(name: string): Promise<ByteSource | undefined>;
}

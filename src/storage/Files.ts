import type { Progress } from '@/trench/Progress';

/** Bytes that can be read by range, without holding them all. */
export interface ByteSource {
  size: number;
  /** The bytes are the caller's own, to keep or to change. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteSink {
  write(bytes: Uint8Array): Promise<void>;
  /** Returns once the system has all the bytes. */
  close(): Promise<void>;
}

/** A file that the user chose, or the camera made. It lies outside the app's own folder. */
export interface PickedFile {
  name: string;
  /** For the platform's own decoders. */
  uri: string;
  /** A file on a cloud drive is fetched first, which is what `progress` follows. */
  open(progress?: Progress): Promise<ByteSource>;
  /** Frees the copy that the platform made for the app, if it made one. */
  release?(): void;
}

/**
 * The app's own folder. Paths are relative, because iOS moves it.
 *
 * `photos/` and `attachments/` hold the records' files. `cache/` holds what can be made again from
 * them, and `outbox/` what is made to be shared, until the next start.
 */
export interface Files {
  /** Makes the folders on the way, and replaces a file that is there. */
  create(path: string): Promise<ByteSink>;
  /**
   * Returns once a power cut can no longer take a file that was just closed. Android's libraries
   * have no such call: there the system writes a file out by itself within about 35 seconds.
   */
  flush?(path: string): Promise<void>;
  /** Nothing when the file is missing. */
  open(path: string): Promise<ByteSource | undefined>;
  /** The paths of the files in a folder. None when it is missing. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** In lower-case hex, by the platform's own code. Nothing when it cannot do a file so large. */
  sha256(path: string): Promise<string | undefined>;
  /** Whether `create` has made this file, or one in this folder, since the app started. */
  isNew(path: string): boolean;
}

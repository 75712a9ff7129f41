import type { ByteSink } from './Files';
import { COPY_CHUNK_BYTES } from './storeFile';

/**
 * Gathers pieces of any size into chunks, which the platform writes on a thread of its own while the
 * next is being filled. Closing it writes the rest, and leaves `sink` open.
 */
export function writingBehind(sink: ByteSink): ByteSink {
  let [chunk, spare] = [new Uint8Array(COPY_CHUNK_BYTES), new Uint8Array(COPY_CHUNK_BYTES)];
  let filled = 0;
  let writing: Promise<void> = Promise.resolve();

  async function send(): Promise<void> {
    await writing;
    // A failure is met by the next `send`, or by `close`.
    (writing = sink.write(chunk.subarray(0, filled))).catch(() => undefined);
    [chunk, spare, filled] = [spare, chunk, 0];
  }

  return {
    async write(piece) {
      for (let at = 0; at < piece.length;) {
        const part = piece.subarray(at, at + chunk.length - filled);
        chunk.set(part, filled);
        at += part.length;
        filled += part.length;
        if (filled === chunk.length) await send();
      }
    },
    async close() {
      await send();
      await writing;
    },
  };
}

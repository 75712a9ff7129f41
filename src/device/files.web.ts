import type { Files } from '@/storage/Files';
import { trackingNewFiles } from '@/storage/trackingNewFiles';
import { blobAt, folderAt, handleAt, openBlob, removeAt } from './browserFile';

/** A browser can only digest bytes that it holds whole. */
const MOST_DIGESTED_BYTES = 16_000_000;

function unlessMissing(error: unknown): undefined {
  // The second is a file where a folder was asked for, or the other way round.
  if (!['NotFoundError', 'TypeMismatchError'].includes((error as DOMException).name)) throw error;
  return undefined;
}

/** Only a worker may flush a file. */
const FLUSH_SCRIPT = `onmessage = ({ data: file, ports: [port] }) => file.createSyncAccessHandle()
  .then((access) => { try { access.flush(); } finally { access.close(); } })
  .then(() => port.postMessage(undefined), (error) => port.postMessage(error));`;
let flusher: Worker | undefined;

async function flush(path: string): Promise<void> {
  flusher ??= new Worker(
    URL.createObjectURL(new Blob([FLUSH_SCRIPT], { type: 'text/javascript' })),
  );
  const { port1, port2 } = new MessageChannel();
  flusher.postMessage(await handleAt(path), [port2]);
  const { data: error } = await new Promise<MessageEvent>((resolve) => (port1.onmessage = resolve));
  port1.close();
  if (error) throw error;
}

export const files: Files = trackingNewFiles({
  async create(path) {
    const stream = await (await handleAt(path, true)).createWritable();
    return {
      write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => stream.close(),
    };
  },
  flush,
  open: (path) => blobAt(path).then(openBlob, unlessMissing),
  async list(path) {
    const paths: string[] = [];
    const folder = await folderAt(path).catch(unlessMissing);
    for await (const name of folder?.keys() ?? []) paths.push(`${path}/${name}`);
    return paths;
  },
  remove: (path) => removeAt(path).catch(unlessMissing),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async sha256(path) {
    const blob = await blobAt(path);
    if (blob.size > MOST_DIGESTED_BYTES) return undefined;
    const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
});

/** Rejects when the file is missing. */
export async function fileUri(path: string): Promise<string> {
  return URL.createObjectURL(await blobAt(path));
}

export function releaseUri(uri: string): void {
  URL.revokeObjectURL(uri);
}

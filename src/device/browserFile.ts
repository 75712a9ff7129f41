import type { ByteSource } from '@/storage/Files';

export function openBlob(blob: Blob): ByteSource {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: async () => undefined,
  };
}

/** Each step down a path is a round trip to another process. */
const knownFolders = new Map<string, FileSystemDirectoryHandle>();

/** A folder in the origin's private file system, beside the one that SQLite keeps. */
export async function folderAt(path: string, create = false): Promise<FileSystemDirectoryHandle> {
  const known = knownFolders.get(path);
  if (known && !create) return known;
  let folder = await navigator.storage.getDirectory();
  for (const name of ['trenches', ...path.split('/').filter(Boolean)]) {
    folder = await folder.getDirectoryHandle(name, { create });
  }
  knownFolders.set(path, folder);
  return folder;
}

function folderAndName(path: string): [folder: string, name: string] {
  const nameAt = path.lastIndexOf('/') + 1;
  return [path.slice(0, nameAt), path.slice(nameAt)];
}

export async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const [folder, name] = folderAndName(path);
  return (await folderAt(folder, create)).getFileHandle(name, { create });
}

export async function removeAt(path: string): Promise<void> {
  const [folder, name] = folderAndName(path);
  await (await folderAt(folder)).removeEntry(name, { recursive: true });
  knownFolders.clear();
}

/** Stays on disk until it is read. */
export const blobAt = async (path: string): Promise<Blob> => (await handleAt(path)).getFile();

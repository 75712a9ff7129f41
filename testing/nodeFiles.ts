import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { trackingNewFiles } from '@/storage/trackingNewFiles';

export function openNodeFile(file) {
  const handle = fs.openSync(file, 'r');
  return {
    size: fs.fstatSync(handle).size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(handle, bytes, 0, length, offset));
    },
    close: async () => fs.closeSync(handle),
  };
}

export const pickedFile = (file) => ({
  name: path.basename(file),
  uri: file,
  open: async () => openNodeFile(file),
});

const block = new Uint8Array(1 << 18);

/** Real files under `root`, behind the interface that the app uses. */
export function nodeFiles(root) {
  const at = (relative) => path.join(root, relative);
  const statOf = (file) => fs.statSync(at(file), { throwIfNoEntry: false });
  return trackingNewFiles({
    async create(file) {
      fs.mkdirSync(path.dirname(at(file)), { recursive: true });
      const handle = fs.openSync(at(file), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(handle, bytes),
        close: async () => fs.closeSync(handle),
      };
    },
    async flush(file) {
      const handle = fs.openSync(at(file), 'r+');
      fs.fdatasyncSync(handle);
      fs.closeSync(handle);
    },
    open: async (file) => (statOf(file)?.isFile() ? openNodeFile(at(file)) : undefined),
    list: async (folder) =>
      statOf(folder)?.isDirectory() ? fs.readdirSync(at(folder)).map((n) => `${folder}/${n}`) : [],
    remove: async (file) => fs.rmSync(at(file), { recursive: true, force: true }),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    async sha256(file) {
      const [hash, handle] = [createHash('sha256'), fs.openSync(at(file), 'r')];
      for (let count; (count = fs.readSync(handle, block));) hash.update(block.subarray(0, count));
      fs.closeSync(handle);
      return hash.digest('hex');
    },
  });
}

import fs from 'node:fs';
import path from 'node:path';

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

/** Real files under `root`, behind the interface that the app uses. */
export function nodeFiles(root) {
  const at = (relative) => path.join(root, relative);
  return {
    async create(file) {
      fs.mkdirSync(path.dirname(at(file)), { recursive: true });
      const handle = fs.openSync(at(file), 'w');
      return {
        write: async (bytes) => fs.writeFileSync(handle, bytes),
        close: async () => fs.closeSync(handle),
      };
    },
    open: async (file) => (fs.existsSync(at(file)) ? openNodeFile(at(file)) : undefined),
    list: async (folder) =>
      fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)).map((n) => `${folder}/${n}`) : [],
    remove: async (file) => fs.rmSync(at(file), { recursive: true, force: true }),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
  };
}

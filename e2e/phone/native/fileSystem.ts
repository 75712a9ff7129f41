import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { emitting, nativeError, type AppProcess } from '../AppProcess';
import { platform } from '../World';
import { pathOf, providers } from './addresses';

const folderUri = (folder: string): string => `${pathToFileURL(folder).href}/`;
const statOf = (file: string) => fs.statSync(file, { throwIfNoEntry: false });

function openHandle(app: AppProcess, file: string, mode: 'r' | 'w') {
  // "w" neither makes the file nor empties it.
  const descriptor = fs.openSync(file, mode === 'r' ? 'r' : fs.constants.O_WRONLY);
  const handle = {
    offset: 0,
    get size() {
      return fs.fstatSync(descriptor).size;
    },
    readBytesSync(length: number) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, handle.size - handle.offset)));
      handle.offset += fs.readSync(descriptor, bytes, 0, bytes.length, handle.offset);
      return bytes;
    },
    writeBytes: app.async((bytes: Uint8Array) => {
      handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
    }),
    close: () => fs.closeSync(descriptor),
  };
  return handle;
}

function freeBytes({ world }: AppProcess): number {
  const { bavail, bsize } = fs.statfsSync(world.root);
  return bavail * bsize;
}

/** expo-file-system's FileSystemModule, on real files. */
export function fileSystem(app: AppProcess) {
  const { world } = app;
  // FileSystemLegacyModule, which on iOS counts purgeable space as free.
  jest.doMock('expo-file-system/legacy', () => ({
    getFreeDiskStorageAsync: app.async(() => freeBytes(app)),
  }));

  class FileSystemPath {
    constructor(public uri: string) {}

    get path() {
      return pathOf(world, this.uri);
    }

    /** The user's own documents can only be read. */
    get writablePath() {
      if (this.path.startsWith(path.join(world.root, 'app'))) return this.path;
      throw nativeError('ERR_INVALID_PERMISSION', `Missing 'WRITE' permission for ${this.uri}`);
    }

    validatePath() {}

    delete() {
      fs.rmSync(this.writablePath, { recursive: true });
    }
  }

  class FileSystemFile extends FileSystemPath {
    get exists() {
      return statOf(this.path)?.isFile() ?? false;
    }

    get size() {
      return statOf(this.path)?.size ?? null;
    }

    create({ intermediates = false, overwrite = false } = {}) {
      if (intermediates) fs.mkdirSync(path.dirname(this.writablePath), { recursive: true });
      fs.writeFileSync(this.writablePath, '', { flag: overwrite ? 'w' : 'wx' });
    }

    open(mode: 'r' | 'w') {
      // Its provider gives a pipe. The channel's size is then 0, and so is all that a read gets.
      if (this.uri.startsWith(providers.cloud)) return openHandle(app, os.devNull, mode);
      return openHandle(app, mode === 'r' ? this.path : this.writablePath, mode);
    }

    bytes = app.async(() => new Uint8Array(fs.readFileSync(this.path)));

    write = app.async((bytes: Uint8Array | ArrayBuffer) =>
      fs.writeFileSync(this.writablePath, new Uint8Array(bytes)),
    );

    digest = app.async((algorithm: string) =>
      createHash(algorithm).update(fs.readFileSync(this.path)).digest('hex'),
    );

    move = app.async((to: FileSystemFile, { overwrite = false } = {}) => {
      if (to.exists && !overwrite) throw nativeError('ERR_DESTINATION_ALREADY_EXISTS', to.uri);
      fs.renameSync(this.writablePath, to.writablePath);
      this.uri = to.uri;
    });

    copy = app.async((to: FileSystemFile, { overwrite = false } = {}) =>
      fs.copyFileSync(this.path, to.writablePath, overwrite ? 0 : fs.constants.COPYFILE_EXCL),
    );
  }

  class FileSystemDirectory extends FileSystemPath {
    constructor(uri: string) {
      super(uri.replace(/\/?$/, '/'));
    }

    get exists() {
      return statOf(this.path)?.isDirectory() ?? false;
    }

    create({ intermediates = false, idempotent = false } = {}) {
      if (this.exists && idempotent) return;
      fs.mkdirSync(this.writablePath, { recursive: intermediates && !this.exists });
    }

    listAsRecords() {
      return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
        const [isDirectory, file] = [entry.isDirectory(), path.join(this.path, entry.name)];
        return { isDirectory, uri: isDirectory ? folderUri(file) : pathToFileURL(file).href };
      });
    }
  }

  return emitting({
    FileSystemFile,
    FileSystemDirectory,
    documentDirectory: folderUri(world.folder('Documents')),
    cacheDirectory: folderUri(world.folder('Caches')),
    // iOS keeps a well-used disk full of caches that it purges on demand, and leaves them out here.
    availableDiskSpace: platform === 'ios' ? 1000 : freeBytes(app),
    info(uri: string) {
      const stat = statOf(pathOf(world, uri));
      return { exists: !!stat, isDirectory: stat?.isDirectory() ?? null };
    },
  });
}

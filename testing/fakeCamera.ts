import fs from 'node:fs';
import path from 'node:path';
import { pickedFile } from './nodeFiles';
import { fileIn } from './pictures';

/** The system's picker, which leaves real files in `folder` and outlives the app. */
export function fakeCamera(folder: string) {
  let shots = 0;
  let answer;
  const made = (pictures) =>
    pictures.map((bytes) => {
      const name = `IMG_${++shots}.jpg`;
      return { name, uri: fileIn(folder, name, bytes) };
    });
  const originals = () => (fs.existsSync(folder) ? fs.readdirSync(folder) : []);
  return {
    isAllowed: async () => true,
    askPermission: async () => true,
    pick: () => new Promise((resolve) => (answer = resolve)),
    leftBehind: async (known) =>
      originals()
        .filter((name) => !known.some((original) => original.name === name))
        .map((name) => ({ name, uri: path.join(folder, name) })),
    open: ({ uri }) =>
      fs.existsSync(uri) ? { ...pickedFile(uri), release: () => fs.rmSync(uri) } : undefined,

    originals,
    clearCache: () => fs.rmSync(folder, { recursive: true }),
    isOpen: () => answer !== undefined,
    /** Closes the picker with these pictures. With none, the user backed out. */
    close(...pictures) {
      answer(made(pictures));
      answer = undefined;
    },
    closeAfterKill(...pictures) {
      made(pictures);
      answer = undefined;
    },
  };
}

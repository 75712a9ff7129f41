import fs from 'node:fs';
import path from 'node:path';
import { pickedFile } from './nodeFiles';
import { fileIn } from './pictures';

/** The system's picker, which leaves real files in `folder` and outlives the app. */
export function fakeCamera(folder: string) {
  let shots = 0;
  let answer;
  let unclaimed = [];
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
    recover: async () => unclaimed.splice(0),
    open: ({ uri }) =>
      fs.existsSync(uri) ? { ...pickedFile(uri), release: () => fs.rmSync(uri) } : undefined,
    removeAllBut(kept) {
      for (const name of originals()) {
        if (!kept.some((original) => original.name === name)) fs.rmSync(path.join(folder, name));
      }
    },

    originals,
    isOpen: () => answer !== undefined,
    /** Closes the picker with these pictures. With none, the user backed out. */
    close(...pictures) {
      answer(made(pictures));
      answer = undefined;
    },
    closeAfterKill(...pictures) {
      unclaimed = made(pictures);
      answer = undefined;
    },
  };
}

import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { AppProcess } from '../AppProcess';
import { platform } from '../World';
import { DOCUMENTS_PROVIDER } from './addresses';

/** expo-document-picker's module. iOS gives a copy in tmp; Android the provider's own address. */
export function documentPicker(app: AppProcess) {
  const { world } = app;
  const folder =
    platform === 'ios'
      ? path.join(world.folder('tmp'), 'no.trenchrecording.app-Inbox')
      : path.join(world.root, 'others');
  return {
    getDocumentAsync: app.async(() => {
      const taken = world.take((name) => path.join(folder, name));
      if (!taken) return { canceled: true, assets: null };
      const { name, file } = taken;
      const uri =
        platform === 'ios'
          ? pathToFileURL(file).href
          : DOCUMENTS_PROVIDER + encodeURIComponent(`primary:${name}`);
      return { canceled: false, assets: [{ name, uri }] };
    }),
  };
}

/** expo-sharing's module. It takes only `file://`, and the other app sees the file's own name. */
export function sharing(app: AppProcess) {
  return {
    shareAsync: app.async((uri: string, { mimeType }) => {
      const file = fileURLToPath(uri);
      // iOS adds the type's preferred extension, where the file has another.
      const added = platform === 'ios' && mimeType === 'image/jpeg' ? '.jpeg' : '';
      app.world.shared.push({ name: path.basename(file) + added, bytes: fs.readFileSync(file) });
    }),
  };
}

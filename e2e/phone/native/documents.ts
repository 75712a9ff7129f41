import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { AppProcess } from '../AppProcess';
import { platform } from '../World';
import { providers } from './addresses';

/** What the user does in the system's own screens. A test that changes it sets it back. */
export const habits = { picksFrom: 'cloud' as keyof typeof providers, dismissesSharing: false };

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
          : providers[habits.picksFrom] + encodeURIComponent(`primary:${name}`);
      return { canceled: false, assets: [{ name, uri, size: fs.statSync(file).size }] };
    }),
  };
}

/**
 * expo-sharing's module, which answers alike whatever the user does, and React Native's sheet on
 * iOS, which tells. They take only `file://`, and the other app sees the file's own name.
 */
export function sharing(app: AppProcess) {
  const share = app.async((uri: string, mimeType?: string) => {
    const file = fileURLToPath(uri);
    // iOS adds the type's preferred extension, where the file has another.
    const added = platform === 'ios' && mimeType === 'image/jpeg' ? '.jpeg' : '';
    if (habits.dismissesSharing) return false;
    app.world.shared.push({ name: path.basename(file) + added, bytes: fs.readFileSync(file) });
    return true;
  });
  jest.doMock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
    __esModule: true,
    default: {
      showShareActionSheetWithOptions: ({ url }, fail, end) => share(url).then(end, fail),
    },
  }));
  return { shareAsync: async (uri: string, { mimeType }) => void (await share(uri, mimeType)) };
}

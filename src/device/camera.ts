import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Camera } from '@/actions/photos/inbox';
import { openUri } from './nativeFile';

/** At quality 1 the picker copies the file as it is, with its date, and decodes nothing. */
const untouched: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const lastPart = (uri: string): string => uri.slice(uri.lastIndexOf('/') + 1);
const pickerFolder = (): Directory => new Directory(Paths.cache, 'ImagePicker');

/** iOS moves the app's folders at an update, and the file keeps only its name. */
function pickerFile(uri: string): File {
  const isThere = Paths.info(uri).exists;
  return isThere ? new File(uri) : new File(pickerFolder(), lastPart(uri));
}

let unanswered = 0;

export const camera: Camera = {
  async isAllowed() {
    // Android says "denied" also when "Only this time" has run out.
    const { granted, canAskAgain } = await getCameraPermissionsAsync();
    return granted || canAskAgain;
  },
  askPermission: async () => (await requestCameraPermissionsAsync()).granted,
  async pick(source) {
    unanswered++;
    try {
      const { assets } = await (source === 'camera'
        ? launchCameraAsync(untouched)
        : launchImageLibraryAsync({
            ...untouched,
            allowsMultipleSelection: true,
            orderedSelection: true,
          }));
      return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? lastPart(uri) }));
    } finally {
      unanswered--;
    }
  },
  async leftBehind(known) {
    if (unanswered > 0 && Platform.OS === 'android') {
      // The app starts again in the same process: its Activity was destroyed under the picker. The
      // library then waits for ever, and cancels every later launch until its module is made anew.
      await reloadAppAsync('The picker lost its Activity');
      return new Promise(() => undefined);
    }
    // A result that the library still holds is copied to its folder by this. It seldom has one
    // after a kill, but the camera has written its picture into that folder all the same.
    const pending = await getPendingResultAsync().catch(() => undefined);
    const copies = (pending && 'assets' in pending && pending.assets) || [];
    const names = new Set(known.map(({ uri }) => lastPart(uri)));
    const folder = pickerFolder();
    return (folder.exists ? folder.listAsRecords() : []).flatMap(({ uri }) => {
      if (names.has(lastPart(uri))) return [];
      const file = new File(uri);
      const isCopied = copies.some(
        (copy) => lastPart(copy.uri) !== file.name && pickerFile(copy.uri).size === file.size,
      );
      if (file.size > 0 && !isCopied) return { uri, name: file.name };
      file.delete();
      return [];
    });
  },
  open({ name, uri: givenUri }) {
    const file = pickerFile(givenUri);
    if (!file.exists) return undefined;
    const { uri } = file;
    return { name, uri, open: async () => openUri(uri), release: () => file.delete() };
  },
};

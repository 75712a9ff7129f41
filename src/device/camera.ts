import { Directory, File, Paths } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Camera, Original } from '@/actions/photos/Camera';
import { openUri } from './nativeFile';

/** At quality 1 the picker copies the file as it is, with its date, and decodes nothing. */
const untouched: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };
/** Where the picker and the encoder leave their files, under the system's cache folder. */
const SCRATCH_FOLDERS = ['ImagePicker', 'ImageManipulator'];

const lastPart = (uri: string): string => uri.slice(uri.lastIndexOf('/') + 1);

function originalsOf({ assets }: ImagePickerResult): Original[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? lastPart(uri) }));
}

export const camera: Camera = {
  async isAllowed() {
    // Android says "denied" also when "Only this time" has run out.
    const { granted, canAskAgain } = await getCameraPermissionsAsync();
    return granted || canAskAgain;
  },
  askPermission: async () => (await requestCameraPermissionsAsync()).granted,
  pick: async (source) =>
    originalsOf(
      await (source === 'camera'
        ? launchCameraAsync(untouched)
        : launchImageLibraryAsync({ ...untouched, allowsMultipleSelection: true })),
    ),
  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? originalsOf(result) : [];
  },
  open({ name, uri }) {
    const file = new File(uri);
    if (!file.exists) return undefined;
    return { name, uri, open: async () => openUri(uri), release: () => file.delete() };
  },
  removeAllBut(kept) {
    const names = new Set(kept.map(({ uri }) => lastPart(uri)));
    for (const name of SCRATCH_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      for (const { uri } of folder.exists ? folder.listAsRecords() : []) {
        if (!names.has(lastPart(uri))) new File(uri).delete();
      }
    }
  },
};

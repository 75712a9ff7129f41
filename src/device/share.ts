import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { files } from './files';
import { fileAt } from './nativeFile';

export interface ShareAs {
  fileName: string;
  mimeType: string;
}

/** The other app sees the file's own name, so one with another name goes as a copy. */
async function named(path: string, fileName: string): Promise<File> {
  if (path.endsWith(`/${fileName}`)) return fileAt(path);
  const copyPath = `outbox/copies/${fileName}`;
  // Made through `files`, so that the sweep knows it to be new.
  await (await files.create(copyPath)).close();
  await fileAt(path).copy(fileAt(copyPath), { overwrite: true });
  return fileAt(copyPath);
}

/** Returns when the share sheet closes. It does not say whether the file was sent. */
export async function shareFile(path: string, { fileName, mimeType }: ShareAs): Promise<void> {
  const { uri } = await named(path, fileName);
  // Given a type, iOS adds its own extension to the name: "x.jpg.jpeg".
  const type = Platform.OS === 'android' ? { mimeType } : {};
  await shareAsync(uri, { ...type, dialogTitle: fileName });
}

export type ShareResult = 'sent' | 'dismissed' | 'unknown';

/**
 * For a file that lies under its own name, where it matters whether it left. Only React Native's
 * sheet on iOS tells. It never answers if the user backs out of the app they chose, so wait idly.
 */
export async function shareAndTell(path: string, shareAs: ShareAs): Promise<ShareResult> {
  if (Platform.OS !== 'ios') return shareFile(path, shareAs).then(() => 'unknown');
  const { action } = await Share.share({ url: fileAt(path).uri });
  return action === Share.sharedAction ? 'sent' : 'dismissed';
}

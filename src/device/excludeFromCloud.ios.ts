import BlobUtil from 'react-native-blob-util';

/** Keeps a folder, and all that is put in it later, out of iCloud and computer backups. */
export async function excludeFromCloud(folderUri: string): Promise<void> {
  // The library puts the scheme back, and encodes nothing.
  await BlobUtil.ios.excludeFromBackupKey(folderUri.replace('file://', ''));
}

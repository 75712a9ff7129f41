/** On Android the manifest's backup rules do this for the whole app. */
export async function excludeFromCloud(_folderUri: string): Promise<void> {}

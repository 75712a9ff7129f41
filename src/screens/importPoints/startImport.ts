import { create } from 'zustand';
import { pickFile } from '@/device/pickFile';
import type { PickedFile } from '@/storage/Files';
import { openPage } from '../shared/navigation/routes';

// React Compiler passes over a component that has an `import()` in it.
export const loadPointFiles = (): Promise<typeof import('@/actions/pointFiles')> =>
  import('@/actions/pointFiles');

/** A file on its way from the picker to the Import screen. */
export const useChosenFile = create<{ picked?: PickedFile }>(() => ({}));

/** Any file is offered: no system knows KOF's type, and a file is judged by its bytes. */
export async function chooseFile(): Promise<boolean> {
  const picked = await pickFile(['*/*']);
  useChosenFile.setState({ picked });
  return !!picked;
}

/** A browser opens its picker only from a tap, so the file is chosen before the screen opens. */
export async function startImport(trenchId: string): Promise<void> {
  if (await chooseFile()) openPage(trenchId, 'import');
}

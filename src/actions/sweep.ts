import { selectLoose, unmarkLoose } from '@/storage/looseFiles';
import { stemOf } from '@/storage/picture/copyPath';
import type { Core } from './Core';
import { inboxFilesHeld } from './photos/inbox';
import { heldPaths } from './releaseFiles';

/**
 * Removes what earlier runs gave up: exports, the files of deleted records, and cached copies. A
 * file that no record names and nothing gave up is kept, and offered to the user as a stray. It is
 * safe beside any other work, as it leaves all that this run has made.
 */
export async function sweep(core: Core): Promise<void> {
  const { files } = core;
  const earlierIn = async (folder: string): Promise<string[]> =>
    (await files.list(folder)).filter((path) => !files.isNew(path));
  async function remove(paths: readonly string[]): Promise<void> {
    for (const path of paths) if (!files.isNew(path)) await files.remove(path);
  }

  await remove(await earlierIn('outbox')).catch(() => undefined);
  const stored = (await Promise.all(['photos', 'attachments', 'inbox'].map(earlierIn))).flat();
  const loose = await core.database(selectLoose);
  // A photo that is being saved is in the inbox before it has a row, and never in neither.
  const held = new Set([...inboxFilesHeld(core), ...(await heldPaths(core))]);
  const givenUp = new Set(loose.filter((path) => !held.has(path) && !files.isNew(path)));
  const strayPaths = stored.filter(
    (path) => !held.has(path) && !givenUp.has(path) && !files.isNew(path),
  );
  core.state.setState({ strayPaths });

  await remove([...givenUp]);
  const stems = new Set([...held, ...strayPaths].map(stemOf));
  await remove((await earlierIn('cache')).filter((path) => !stems.has(stemOf(path))));
  await core.database((sql) =>
    unmarkLoose(
      sql,
      [...givenUp].filter((path) => !files.isNew(path)),
    ),
  );
}

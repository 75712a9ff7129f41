import { useEffect, useState } from 'react';
import type { ExportedBackup } from '@/actions/backup/exportBackup';
import type { ImportOutcome, OnDuplicate } from '@/actions/backup/importBackup';
import { noteBackupSaved } from '@/actions/backup/lastBackup';
import type { BackupPreview } from '@/actions/backup/previewBackup';
import { renewCopies } from '@/actions/recovery';
import { buzz } from '@/device/haptics';
import { pickFile } from '@/device/pickFile';
import { shareAndTell, type ShareResult } from '@/device/share';
import type { Progress } from '@/trench/Progress';
import { useAction, useAttempt } from '../shared/commands/useAction';
import { useJob, type Job } from '../shared/commands/useJob';
import { useCore } from '../shared/state/useCore';

type Task = 'exporting' | 'checking' | 'importing';
type Actions = typeof import('@/actions/backup');

export type Outcome =
  | (ExportedBackup & { kind: 'exported'; shared: ShareResult })
  | (ImportOutcome & { kind: 'imported' });

export interface BackupFlow {
  job: Job;
  /** What the job is doing, while it runs. */
  task: Task;
  preview: BackupPreview | undefined;
  outcome: Outcome | undefined;
  exportZip(): void;
  share(exported: ExportedBackup): void;
  /** The user says that the ZIP has left the app, where the platform cannot. */
  noteSaved(exported: ExportedBackup): void;
  chooseZip(): void;
  confirmImport(preview: BackupPreview, choose: (trenchId: string) => OnDuplicate): void;
  declineImport(): void;
}

/** One chunk of the bundle, so that launch loads no ZIP code. */
export const loadBackupActions = (): Promise<Actions> => import('@/actions/backup');

export function useBackup(): BackupFlow {
  const [core, job, { run }, attempt] = [useCore(), useJob(), useAction(), useAttempt()];
  const [task, setTask] = useState<Task>('exporting');
  const [preview, setPreview] = useState<BackupPreview>();
  const [outcome, setOutcome] = useState<Outcome>();
  useEffect(() => () => void preview?.close().catch(() => undefined), [preview]);

  function start<Result>(
    name: Task,
    work: (actions: Actions, progress: Progress) => Promise<Result>,
  ): Promise<Result | undefined> {
    setTask(name);
    setOutcome(undefined);
    return job.run(async (progress) => work(await loadBackupActions(), progress));
  }

  async function showShared(exported: ExportedBackup, shared: ShareResult): Promise<void> {
    if (shared === 'sent') await noteBackupSaved(core, exported);
    // A file that has been saved once stays a backup, whatever becomes of sharing it again.
    setOutcome((now) =>
      now?.kind === 'exported' && now.shared !== 'sent' ? { ...now, shared } : now,
    );
  }

  function share(exported: ExportedBackup): void {
    void attempt(async () => showShared(exported, await shareAndTell(exported.path, exported)));
  }

  return {
    job,
    task,
    preview,
    outcome,
    share,
    noteSaved: (exported) => attempt(() => showShared(exported, 'sent')),
    exportZip: () =>
      run(async () => {
        const exported = await start('exporting', ({ exportBackup }, progress) =>
          exportBackup(core, progress),
        );
        if (!exported) return;
        setOutcome({ ...exported, kind: 'exported', shared: 'unknown' });
        share(exported);
      }),
    chooseZip: () =>
      run(async () => {
        // Any type: mail and chat apps rename files, and the import goes by the bytes.
        const picked = await pickFile(['*/*']);
        if (!picked) return;
        setPreview(
          await start('checking', ({ previewBackup }, progress) =>
            previewBackup(core, picked, progress),
          ),
        );
      }),
    confirmImport: ({ backup }, choose) =>
      run(async () => {
        const counts = await start('importing', ({ importBackup }, progress) =>
          importBackup(core, backup, choose, progress),
        );
        setPreview(undefined);
        if (!counts) return;
        buzz('saved');
        setOutcome({ kind: 'imported', ...counts });
        void renewCopies(core).catch(() => undefined);
      }),
    declineImport: () => setPreview(undefined),
  };
}

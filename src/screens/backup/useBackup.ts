import { useEffect, useState } from 'react';
import type { ExportedBackup } from '@/actions/backup/exportBackup';
import type { ImportOutcome, OnDuplicate } from '@/actions/backup/importBackup';
import { lastBackupPreference } from '@/actions/backup/lastBackup';
import { savePreference } from '@/actions/preferences';
import type { BackupPreview } from '@/actions/backup/previewBackup';
import { buzz } from '@/device/haptics';
import { pickFile } from '@/device/pickFile';
import { shareFile } from '@/device/share';
import type { Progress } from '@/trench/Progress';
import { useAction } from '../shared/useAction';
import { useCore } from '../shared/useCore';
import { useJob, type Job } from '../shared/useJob';

type Task = 'exporting' | 'checking' | 'importing';

export type Outcome =
  ({ kind: 'exported' } & ExportedBackup) | ({ kind: 'imported' } & ImportOutcome);

export interface BackupFlow {
  job: Job;
  /** What the job is doing, while it runs. */
  task: Task;
  preview: BackupPreview | undefined;
  outcome: Outcome | undefined;
  exportZip(trenchId?: string): void;
  shareAgain(exported: ExportedBackup): void;
  chooseZip(): void;
  confirmImport(preview: BackupPreview, onDuplicate: OnDuplicate): void;
  declineImport(): void;
}

/** One chunk of the bundle, so that launch loads no ZIP code. */
const loadActions = (): Promise<typeof import('@/actions/backup')> => import('@/actions/backup');

export function useBackup(): BackupFlow {
  const [core, job, { run }] = [useCore(), useJob(), useAction()];
  const [task, setTask] = useState<Task>('exporting');
  const [preview, setPreview] = useState<BackupPreview>();
  const [outcome, setOutcome] = useState<Outcome>();
  useEffect(() => () => void preview?.close().catch(() => undefined), [preview]);

  function start<Result>(
    name: Task,
    work: (actions: typeof import('@/actions/backup'), progress: Progress) => Promise<Result>,
  ): Promise<Result | undefined> {
    setTask(name);
    setOutcome(undefined);
    return job.run(async (progress) => work(await loadActions(), progress));
  }

  return {
    job,
    task,
    preview,
    outcome,
    exportZip: (trenchId) =>
      run(async () => {
        const exported = await start('exporting', ({ exportBackup }, progress) =>
          exportBackup(core, progress, trenchId),
        );
        if (!exported) return;
        setOutcome({ kind: 'exported', ...exported });
        await shareFile(exported.path, exported);
        if (!trenchId) await savePreference(core, lastBackupPreference, exported.exportedAt);
      }),
    shareAgain: (exported) => run(() => shareFile(exported.path, exported)),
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
    confirmImport: ({ backup }, onDuplicate) =>
      run(async () => {
        const counts = await start('importing', ({ importBackup }, progress) =>
          importBackup(core, backup, onDuplicate, progress),
        );
        setPreview(undefined);
        if (!counts) return;
        buzz('saved');
        setOutcome({ kind: 'imported', ...counts });
      }),
    declineImport: () => setPreview(undefined),
  };
}

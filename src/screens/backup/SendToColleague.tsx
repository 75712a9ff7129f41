import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileTrouble } from '@/actions/backup/fileTroubles';
import { shareFile } from '@/device/share';
import { lines } from '@/i18n/format';
import { backupTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { JobProgress } from '../shared/commands/JobProgress';
import { useAction } from '../shared/commands/useAction';
import { useJob } from '../shared/commands/useJob';
import { useCore } from '../shared/state/useCore';
import { loadBackupActions } from './useBackup';
import { troubleLines } from './wording';

/** A button for a row that wraps. Its progress takes a line of its own. */
export function SendToColleague({ trenchId }: { trenchId: string }): ReactElement {
  const [t, language] = [useTexts(backupTexts), useLanguage()];
  const [core, job, { run }] = [useCore(), useJob(), useAction()];
  const [troubles, setTroubles] = useState<FileTrouble[]>([]);

  async function send(): Promise<void> {
    const exported = await job.run(async (progress) =>
      (await loadBackupActions()).exportBackup(core, progress, trenchId),
    );
    if (!exported) return;
    setTroubles(exported.troubles);
    await shareFile(exported.path, exported);
  }

  return (
    <>
      <Button grow icon={Send} label={t.sendToColleague} onPress={() => run(send)} />
      {job.fraction !== undefined && (
        <View style={styles.line}>
          <JobProgress job={job} label={t.exporting} />
        </View>
      )}
      {troubles.length > 0 && (
        <View style={styles.line}>
          <Notice
            tone="error"
            text={lines([...troubleLines(troubles, language), t.troublesHere])}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { width: '100%' } });

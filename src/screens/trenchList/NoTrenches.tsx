import FileText from 'lucide-react-native/icons/file-text';
import Shovel from 'lucide-react-native/icons/shovel';
import type { ReactElement } from 'react';
import { trenchTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { useLanguage } from '@/ui/useTexts';
import { useAction } from '../shared/commands/useAction';
import { openPage } from '../shared/navigation/routes';
import { useCore } from '../shared/state/useCore';

export function NoTrenches(): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const { run, busy } = useAction();
  const t = trenchTexts[language];
  const openExample = (): Promise<void> =>
    run(async () => {
      const { addExample } = await import('@/actions/example');
      openPage((await addExample(core, language)).trench.id);
    });
  return (
    <Empty icon={Shovel} title={t.none} text={t.noneHint}>
      <Button icon={FileText} label={t.openExample} disabled={busy} onPress={openExample} />
    </Empty>
  );
}

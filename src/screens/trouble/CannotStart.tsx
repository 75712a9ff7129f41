import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { terms, troubleTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Screen } from '@/ui/Screen';
import { useLanguage } from '@/ui/useTexts';
import { explain } from '../shared/commands/explain';

export function CannotStart({ error, retry }: { error: unknown; retry(): void }): ReactElement {
  const language = useLanguage();
  const t = troubleTexts[language];
  return (
    <Screen
      title={terms[language].appName}
      footer={<Button kind="main" label={t.tryAgain} onPress={retry} />}
    >
      <Empty icon={Lock} title={t.cannotStart} text={explain(error, language)} />
    </Screen>
  );
}

import { router, type ErrorBoundaryProps } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { terms, trenchTexts, troubleTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useLanguage } from '@/ui/useTexts';
import { goBack } from '../shared/navigation/routes';

/** Takes the place of one screen. The others, and the records, are untouched. */
export function Crashed({ error, retry }: ErrorBoundaryProps): ReactElement {
  const language = useLanguage();
  const t = troubleTexts[language];
  return (
    <Screen
      title={terms[language].appName}
      onBack={goBack}
      footer={
        <>
          <Button
            icon={Archive}
            label={trenchTexts[language].backup}
            onPress={() => router.navigate('/backup')}
          />
          <Button kind="main" label={t.tryAgain} onPress={retry} />
        </>
      }
    >
      <Empty icon={Wrench} title={t.crashed} text={t.crashedHint}>
        <Text variant="smallFigure" tone="pencil" selectable>
          {error.message}
        </Text>
      </Empty>
    </Screen>
  );
}

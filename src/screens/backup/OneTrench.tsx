import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { backupTexts } from '@/i18n/texts/backup';
import { refusalTexts } from '@/i18n/texts/refusals';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import { useTrench } from '../shared/useTrench';

export function OneTrench(props: { trenchId: string; onExport(): void }): ReactElement | null {
  const [t, refusals] = [useTexts(backupTexts), useTexts(refusalTexts)];
  const loaded = useTrench(props.trenchId);
  if (loaded === 'loading') return null;
  if (loaded === 'missing') return <Notice text={refusals.trenchGone} />;
  return (
    <Section title={loaded.records.trench.name}>
      <Text>{t.oneTrench}</Text>
      <Button icon={Share} label={t.exportOne} onPress={props.onExport} />
    </Section>
  );
}

import type { ReactElement } from 'react';
import { firmPreference } from '@/actions/firm';
import { savePreference } from '@/actions/preferences';
import { controlTexts, settingsTexts } from '@/i18n/texts';
import { limits } from '@/trench/limits';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import { useAttempt } from '../shared/commands/useAction';
import { useCore, usePreference } from '../shared/state/useCore';
import { FirmFields } from './FirmFields';
import { FirmLogo } from './FirmLogo';

export function FirmSettings(): ReactElement {
  const core = useCore();
  const t = useTexts(settingsTexts);
  const tooLong = useTexts(controlTexts).problem.tooLong(limits.labelChars);
  const attempt = useAttempt();
  const firm = usePreference(firmPreference);
  return (
    <Section title={t.firm}>
      <Text variant="small" tone="pencil">
        {t.firmHint}
      </Text>
      <FirmFields
        field={(name) => ({
          value: firm[name] ?? '',
          error: (firm[name] ?? '').trim().length > limits.labelChars ? tooLong : undefined,
          onChange: (value) =>
            attempt(() => savePreference(core, firmPreference, { ...firm, [name]: value })),
        })}
      />
      <FirmLogo />
    </Section>
  );
}

import type { ReactElement } from 'react';
import { firmPreference } from '@/actions/firm';
import { languagePreference, savePreference } from '@/actions/preferences';
import { byLanguage } from '@/i18n/language';
import {
  controlTexts,
  conventions,
  creditTexts,
  settingsTexts,
  terms,
  trenchTexts,
} from '@/i18n/texts';
import { limits } from '@/trench/limits';
import { Choices, choicesOf } from '@/ui/Choices';
import { Field } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useAttempt } from '../shared/commands/useAction';
import { goBack } from '../shared/navigation/routes';
import { useCore, usePreference } from '../shared/state/useCore';
import { SubscriptionSettings } from '../subscription/SubscriptionSettings';
import { FirmFields } from './FirmFields';
import { FirmLogo } from './FirmLogo';

function FirmSettings(): ReactElement {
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

export function SettingsScreen(): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const attempt = useAttempt();
  const t = settingsTexts[language];
  const { appName, notASurvey } = terms[language];
  return (
    <Screen title={trenchTexts[language].settings} onBack={goBack}>
      <Choices
        label={t.language}
        choices={choicesOf({
          system: t.systemLanguage,
          ...byLanguage((each) => conventions[each].name),
          ...t.languages,
        })}
        value={usePreference(languagePreference)}
        onChange={(chosen) => attempt(() => savePreference(core, languagePreference, chosen))}
      />
      <Field label={t.units}>
        <Text>{t.metric}</Text>
      </Field>
      <FirmSettings />
      <SubscriptionSettings />
      <Section title={t.about}>
        <Text variant="strong">{`${appName} · ${t.version(core.appVersion)}`}</Text>
        {[t.recordsOnly, notASurvey, t.privacy].map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
        <Text variant="small" tone="pencil">
          {`${creditTexts[language].about} ${t.fonts}`}
        </Text>
      </Section>
    </Screen>
  );
}

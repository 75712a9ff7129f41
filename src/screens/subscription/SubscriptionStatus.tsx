import type { ReactElement } from 'react';
import { entitlementPreference } from '@/actions/preferences';
import { formatDate } from '@/i18n/format';
import { subscriptionTexts } from '@/i18n/texts/subscription';
import { Button } from '@/ui/Button';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useAttempt } from '../shared/useAction';
import { useCore, usePreference } from '../shared/useCore';

/** The store's last answer, and the way to the store's own page. */
export function SubscriptionStatus(): ReactElement {
  const t = useTexts(subscriptionTexts);
  const language = useLanguage();
  const { manage } = useCore().store;
  const attempt = useAttempt();
  const known = usePreference(entitlementPreference);
  const dated = (time?: string): string | undefined => time && formatDate(time, language);
  return (
    <>
      <TitleBlock
        facts={[
          { label: t.status, value: known ? t.kind[known.kind] : t.notChecked },
          { label: t.paidUntil, value: dated(known?.expiresAt), figure: true },
          { label: t.checked, value: dated(known?.checkedAt), figure: true },
        ]}
      />
      {manage && <Button label={t.manage} onPress={() => attempt(manage)} />}
    </>
  );
}

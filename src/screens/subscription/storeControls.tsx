import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { entitlementPreference } from '@/actions/preferences';
import { restorePurchases } from '@/actions/subscription';
import { formatDate } from '@/i18n/format';
import { subscriptionTexts } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { tell, toast } from '@/ui/messages';
import { Across } from '@/ui/Stack';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useAction, useAttempt } from '../shared/commands/useAction';
import { useCore, usePreference } from '../shared/state/useCore';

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

export function RestoreButton(): ReactElement {
  const t = useTexts(subscriptionTexts);
  const core = useCore();
  const { run, busy } = useAction();

  async function restore(): Promise<void> {
    if (await restorePurchases(core)) toast(t.restored);
    else void tell(t.nothingToRestore);
  }

  return <Button label={t.restore} disabled={busy} onPress={() => run(restore)} />;
}

export function StoreLinks(): ReactElement | null {
  const t = useTexts(subscriptionTexts);
  const { links } = useCore().store;
  const attempt = useAttempt();
  if (!links) return null;
  const link = (label: string, url: string): ReactElement => (
    <Button kind="quiet" grow label={label} onPress={() => attempt(() => Linking.openURL(url))} />
  );
  return (
    <Across>
      {link(t.terms, links.terms)}
      {!!links.privacy && link(t.privacy, links.privacy)}
    </Across>
  );
}

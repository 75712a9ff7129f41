import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { subscriptionTexts } from '@/i18n/texts/subscription';
import { Button } from '@/ui/Button';
import { Across } from '@/ui/Stack';
import { useTexts } from '@/ui/useTexts';
import { useAttempt } from '../shared/useAction';
import { useCore } from '../shared/useCore';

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

import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { entitlementPreference } from '@/actions/preferences';
import { purchasesOffPreference, refreshEntitlement } from '@/actions/subscription';
import { subscriptionTexts } from '@/i18n/texts';
import { standingOf } from '@/subscription/entitlement';
import { Button } from '@/ui/Button';
import type { Glyph } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { useLargeText } from '@/ui/useLargeText';
import { useTexts } from '@/ui/useTexts';
import { useAction } from '../shared/commands/useAction';
import { useCore, usePreference } from '../shared/state/useCore';

/**
 * The subscribe prompt, or the request to connect. Nothing while all is well.
 * A `pinned` one does not scroll away, so in large text it leaves the room to the records.
 */
export function EntitlementNotice({ pinned }: { pinned?: boolean }): ReactElement | null {
  const t = useTexts(subscriptionTexts);
  const largeText = useLargeText();
  const core = useCore();
  const { run, busy } = useAction();
  const standing = standingOf(usePreference(entitlementPreference), core.now());
  const isOff = usePreference(purchasesOffPreference);

  if (standing === 'active') return null;
  const cause = (text: string): { icon: Glyph; text: string } =>
    isOff ? { icon: Lock, text: t.purchasesOff } : { icon: WifiOff, text };
  if (standing === 'stale') return <Notice tone="quiet" {...cause(t.notice.stale)} />;
  if (standing === 'unknown') {
    const onPress = (): void => void run(() => refreshEntitlement(core));
    const action = { label: t.tryAgain, disabled: busy, onPress };
    return <Notice {...cause(t.notice.unknown)} action={action} />;
  }
  const action = { label: t.subscribe, onPress: () => router.navigate('/subscribe') };
  if (pinned && largeText) return <Button icon={Lock} {...action} />;
  return <Notice icon={Lock} text={t.notice.inactive} action={action} />;
}

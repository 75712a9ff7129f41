import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { entitlementPreference } from '@/actions/preferences';
import { refreshEntitlement } from '@/actions/subscription';
import { subscriptionTexts } from '@/i18n/texts/subscription';
import { standingOf } from '@/subscription/entitlement';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useLargeText } from '@/ui/useLargeText';
import { useTexts } from '@/ui/useTexts';
import { useAction } from '../shared/useAction';
import { useCore, usePreference } from '../shared/useCore';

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

  if (standing === 'active') return null;
  if (standing === 'stale') return <Notice tone="quiet" icon={WifiOff} text={t.notice.stale} />;
  if (standing === 'unknown') {
    const onPress = (): void => void run(() => refreshEntitlement(core));
    const action = { label: t.tryAgain, disabled: busy, onPress };
    return <Notice icon={WifiOff} text={t.notice.unknown} action={action} />;
  }
  const action = { label: t.subscribe, onPress: () => router.navigate('/subscribe') };
  if (pinned && largeText) return <Button icon={Lock} {...action} />;
  return <Notice icon={Lock} text={t.notice.inactive} action={action} />;
}

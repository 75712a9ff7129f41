import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { trenchTexts } from '@/i18n/texts';
import { Button, IconButton } from '@/ui/Button';
import type { PaneProps } from '@/ui/Screen';
import { useTexts } from '@/ui/useTexts';
import { openPage } from '../shared/navigation/routes';
import { useEntitled } from '../shared/state/useCore';
import { TrenchList } from './TrenchList';

/** The list as a pane: the whole screen on a phone, beside the overview of `selectedId` on a tablet. */
export function useTrenchListPane(selectedId?: string): PaneProps {
  const t = useTexts(trenchTexts);
  const entitled = useEntitled();
  const go = (path: string) => (): void => router.navigate(path);
  return {
    title: t.trenches,
    body: 'fill',
    actions: (
      <>
        <IconButton kind="quiet" icon={Archive} label={t.backup} onPress={go('/backup')} />
        <IconButton kind="quiet" icon={Settings} label={t.settings} onPress={go('/settings')} />
      </>
    ),
    footer: (
      <Button
        kind={selectedId ? 'plain' : 'main'}
        icon={Plus}
        label={t.newTrench}
        disabled={!entitled}
        onPress={go('/new')}
      />
    ),
    children: (
      <TrenchList
        selectedId={selectedId}
        onOpen={(id) => (selectedId ? router.setParams({ id }) : openPage(id))}
      />
    ),
  };
}

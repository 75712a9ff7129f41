import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { trenchTexts } from '@/i18n/texts/trenches';
import { Notice } from '@/ui/Notice';
import { useTexts } from '@/ui/useTexts';
import { useCoreState } from '../shared/useCore';
import { DRAFT_MARK, type Draft } from '../shared/useDraftForm';

/** Leads back to a form that was left, or cut off, with something typed in it. */
export function Unfinished(): ReactElement | null {
  const t = useTexts(trenchTexts);
  const place = useCoreState(({ preferences }) =>
    Object.keys(preferences)
      .filter((key) => key.includes(DRAFT_MARK))
      .map((key) => (preferences[key] as Draft<object> | undefined)?.place)
      .findLast(Boolean),
  );
  if (!place) return null;
  const action = { label: t.resume, onPress: () => router.navigate(place.path) };
  return <Notice icon={PencilLine} text={t.unfinished(place.title)} action={action} />;
}

import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import type { DraftPlace } from '@/actions/drafts';
import { trenchTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useCoreState } from '../shared/state/useCore';
import { unfinishedWork } from './unfinishedWork';

export function useUnfinished(records: TrenchRecords): DraftPlace[] {
  const language = useLanguage();
  // As text, so that a keystroke in a form above does not redraw the screen beneath.
  const work = useCoreState((state) => JSON.stringify(unfinishedWork(state, records, language)));
  return JSON.parse(work) as DraftPlace[];
}

export function Resume({ path, title }: DraftPlace): ReactElement {
  const t = useTexts(trenchTexts);
  const action = { label: t.resume, onPress: () => router.navigate(path) };
  return <Notice icon={PencilLine} text={t.unfinished(title)} action={action} />;
}

/** Lists all that is unfinished in a trench, each with the way back to it. */
export function UnfinishedNotice({ records }: { records: TrenchRecords }): ReactElement | null {
  const work = useUnfinished(records);
  if (work.length === 0) return null;
  return (
    <Stack>
      {work.map((place) => (
        <Resume key={place.path} {...place} />
      ))}
    </Stack>
  );
}

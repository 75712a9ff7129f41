import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { memo, type ComponentType, type ReactElement } from 'react';
import type { LoadedTrench } from '@/actions/Core';
import { refusalTexts } from '@/i18n/texts';
import { useTexts } from '@/ui/useTexts';
import { useTrench } from '../state/useTrench';
import { Gone } from './Gone';
import type { PageParams } from './routes';

export interface TrenchScreenProps extends LoadedTrench {
  /** From the address, so they may name things that do not exist. */
  params: PageParams;
}

interface Place {
  id: string;
  params: PageParams;
  covered: boolean;
}

/** Makes a route of a screen that shows one trench. */
export function trenchRoute(Shown: ComponentType<TrenchScreenProps>): ComponentType {
  // A screen that lies beneath another catches up when it is next in front.
  const RedrawnInFront = memo(
    (props: TrenchScreenProps & { covered: boolean }) => <Shown {...props} />,
    (_, { covered }) => covered,
  );
  RedrawnInFront.displayName = 'RedrawnInFront';

  // Apart from the route, so that a commit does not read the address again.
  function Following({ id, ...props }: Place): ReactElement | null {
    const trench = useTrench(id);
    const t = useTexts(refusalTexts);
    if (trench === 'loading') return null;
    if (trench === 'missing') return <Gone message={t.trenchGone} />;
    return <RedrawnInFront {...trench} {...props} />;
  }

  return function TrenchRoute(): ReactElement {
    const { id, ...params } = useLocalSearchParams<{ id: string } & PageParams>();
    return <Following key={id} id={id} params={params} covered={!useIsFocused()} />;
  };
}

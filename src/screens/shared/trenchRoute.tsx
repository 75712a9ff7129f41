import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { LoadedTrench } from '@/actions/Core';
import { refusalTexts } from '@/i18n/texts/refusals';
import { useTexts } from '@/ui/useTexts';
import { Gone } from './Gone';
import type { PageParams } from './routes';
import { useTrench } from './useTrench';

export interface TrenchScreenProps extends LoadedTrench {
  /** From the address, so they may name things that do not exist. */
  params: PageParams;
}

/** Makes a route of a screen that shows one trench. */
export function trenchRoute(Shown: ComponentType<TrenchScreenProps>): ComponentType {
  return function TrenchRoute(): ReactElement | null {
    const { id, ...params } = useLocalSearchParams<{ id: string } & PageParams>();
    const trench = useTrench(id);
    const t = useTexts(refusalTexts);
    if (trench === 'loading') return null;
    if (trench === 'missing') return <Gone message={t.trenchGone} />;
    return <Shown key={id} {...trench} params={params} />;
  };
}

import type { ReactElement } from 'react';
import { refusalTexts } from '@/i18n/texts/refusals';
import { useTexts } from '@/ui/useTexts';
import { Gone } from './Gone';
import type { TrenchScreenProps } from './trenchRoute';

/** Stands in for a form about something deleted. */
export function RecordGone(_: Partial<TrenchScreenProps>): ReactElement {
  return <Gone message={useTexts(refusalTexts).recordGone} />;
}

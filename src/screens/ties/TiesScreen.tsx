import type { ReactElement } from 'react';
import { refusalTexts } from '@/i18n/texts/refusals';
import { useTexts } from '@/ui/useTexts';
import { Gone } from '../shared/Gone';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useSubject } from '../shared/useSubject';
import { TiesForm } from './TiesForm';

export function TiesScreen(props: TrenchScreenProps): ReactElement {
  const { point } = useSubject(props, []);
  const t = useTexts(refusalTexts);
  return point ? (
    <TiesForm records={props.records} point={point} />
  ) : (
    <Gone message={t.recordGone} />
  );
}

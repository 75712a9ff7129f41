import type { ReactElement } from 'react';

import { RecordGone } from '../shared/RecordGone';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useSubject } from '../shared/useSubject';
import { TiesForm } from './TiesForm';

export function TiesScreen(props: TrenchScreenProps): ReactElement {
  const { point } = useSubject(props, []);

  return point ? <TiesForm records={props.records} point={point} /> : <RecordGone {...props} />;
}

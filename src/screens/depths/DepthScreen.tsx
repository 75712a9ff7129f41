import type { ReactElement } from 'react';

import { terms } from '@/i18n/texts/terms';
import { useLanguage } from '@/ui/useTexts';
import { RecordGone } from '../shared/RecordGone';
import { NeedsPoint } from '../shared/NeedsPoint';
import { SectionScreen } from '../shared/SectionScreen';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useSubject } from '../shared/useSubject';
import { DepthForm } from './DepthForm';

export function DepthScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const language = useLanguage();
  const { record, point, gone } = useSubject(props, records.depths);
  const pointId = record?.pointId ?? point?.id;
  if (gone) return <RecordGone {...props} />;
  if (pointId) return <DepthForm records={records} depth={record} pointId={pointId} />;
  return (
    <SectionScreen trench={records.trench} title={terms[language].field.depth}>
      <NeedsPoint trenchId={records.trench.id} />
    </SectionScreen>
  );
}

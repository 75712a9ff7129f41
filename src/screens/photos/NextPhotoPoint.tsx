import type { ReactElement } from 'react';
import { photoTexts } from '@/i18n/texts/photos';
import type { TrenchRecords } from '@/trench/records';
import { useTexts } from '@/ui/useTexts';
import { useGps } from '../shared/useGps';
import { nearbyPoint } from './nearbyPoint';
import { PhotoPointPicker } from './PhotoPointPicker';

interface Props {
  records: TrenchRecords;
  chosenId: string | undefined;
  onChange(pointId: string): void;
}

/** Follows the phone's position by itself, so that a new fix does not draw the gallery again. */
export function NextPhotoPoint({ records, chosenId, onChange }: Props): ReactElement {
  const { status } = useGps();
  const here = status.kind === 'fix' ? status.fix : undefined;
  return (
    <PhotoPointPicker
      label={useTexts(photoTexts).nextGoesTo}
      records={records}
      here={here}
      value={chosenId ?? nearbyPoint(records.points, here)?.id}
      onChange={onChange}
    />
  );
}

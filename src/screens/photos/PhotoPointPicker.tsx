import type { ReactElement } from 'react';
import type { TrenchRecords } from '@/trench/records';
import type { Position } from '@/trench/schema';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLanguage } from '@/ui/useTexts';
import { PointPicker } from '../shared/PointPicker';
import { describeDistance } from './nearbyPoint';

interface Props {
  label: string;
  records: TrenchRecords;
  here: Position | undefined;
  value: string | undefined;
  onChange(pointId: string): void;
}

/** The point that a new photo goes to, with how far away it is. */
export function PhotoPointPicker({ here, ...picker }: Props): ReactElement {
  const language = useLanguage();
  return (
    <Stack gap="xs">
      <PointPicker {...picker} />
      {here && (
        <Text variant="small" tone="pencil">
          {describeDistance(picker.records.points, picker.value, here, language)}
        </Text>
      )}
    </Stack>
  );
}

import type { ReactElement } from 'react';
import { formatDate } from '@/i18n/format';
import { terms } from '@/i18n/texts/terms';
import { trenchTexts } from '@/i18n/texts/trenches';
import { trenchLengthM } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage } from '@/ui/useTexts';

export function Summary({ records }: { records: TrenchRecords }): ReactElement {
  const { trench } = records;
  const language = useLanguage();
  const { field, status, count, about } = terms[language];
  const lengthM = Math.round(trenchLengthM(records));
  const line = [count.points(records.points.length), lengthM > 0 && about(String(lengthM))];
  return (
    <TitleBlock
      facts={[
        { label: field.status, value: status[trench.status] },
        { label: field.line, value: line.filter(Boolean).join(', ') },
        { label: field.address, value: trench.address },
        { label: field.propertyNo, value: trench.propertyNo },
        { label: field.jobRef, value: trench.jobRef },
        { label: trenchTexts[language].lastEdit, value: formatDate(trench.updatedAt, language) },
      ]}
    />
  );
}

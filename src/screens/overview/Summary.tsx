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
  const { field, purpose, about } = terms[language];
  const lengthM = Math.round(trenchLengthM(records));
  return (
    <TitleBlock
      facts={[
        { label: field.purpose, value: purpose[trench.purpose] },
        { label: field.line, value: lengthM > 0 ? about(String(lengthM)) : undefined },
        { label: field.address, value: trench.address },
        { label: field.propertyNo, value: trench.propertyNo },
        { label: field.jobRef, value: trench.jobRef },
        { label: trenchTexts[language].lastEdit, value: formatDate(trench.updatedAt, language) },
      ]}
    />
  );
}

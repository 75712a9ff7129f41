import type { ReactElement } from 'react';
import { formatDate, formatDay } from '@/i18n/format';
import { terms } from '@/i18n/texts/terms';
import { trenchTexts } from '@/i18n/texts/trenches';
import { trenchLength } from '@/trench/lengths';
import { lengthText } from '@/trench/planWording';
import type { TrenchRecords } from '@/trench/records';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage } from '@/ui/useTexts';

export function Summary({ records }: { records: TrenchRecords }): ReactElement {
  const { trench } = records;
  const language = useLanguage();
  const { field, purpose } = terms[language];
  return (
    <TitleBlock
      facts={[
        { label: field.purpose, value: purpose[trench.purpose] },
        { label: field.line, value: lengthText(trenchLength(records), language) },
        { label: field.address, value: trench.address },
        { label: field.propertyNo, value: trench.propertyNo },
        { label: field.jobRef, value: trench.jobRef },
        { label: field.caseNo, value: trench.caseNo },
        { label: field.filledOn, value: trench.filledOn && formatDay(trench.filledOn, language) },
        { label: trenchTexts[language].lastEdit, value: formatDate(trench.updatedAt, language) },
      ]}
    />
  );
}

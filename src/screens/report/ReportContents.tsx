import type { ReactElement } from 'react';
import { reportScreenTexts } from '@/i18n/texts/reportScreen';
import { terms } from '@/i18n/texts/terms';
import type { TrenchRecords } from '@/trench/records';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';

const unbroken = (words: string): string => words.replace(' ', '\u00A0');

/** What will go into the PDF. */
export function ReportContents({ records }: { records: TrenchRecords }): ReactElement {
  const t = useTexts(reportScreenTexts);
  const { count } = useTexts(terms);
  const contents = [
    count.points(records.points.length),
    count.installations(records.linearInstallations.length + records.pointInstallations.length),
    count.depths(records.depths.length),
    count.photos(records.photos.length),
  ];
  return (
    <Section title={t.pdf}>
      <Text tone="pencil">{t.about}</Text>
      <Text variant="strong">{contents.map(unbroken).join(' · ')}</Text>
    </Section>
  );
}

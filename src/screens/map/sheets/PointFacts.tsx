import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { terms } from '@/i18n/texts/terms';
import { accuracyText, positionText } from '@/trench/wording';
import type { Point } from '@/trench/schema';
import { Across } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { colour, space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';

/** Where a point is, and how that was found. */
export function PointFacts({ point }: { point: Point }): ReactElement {
  const language = useLanguage();
  const accuracy = accuracyText(point, language);
  return (
    <Across style={styles.facts}>
      <Text selectable variant="smallFigure">
        {positionText(point)}
      </Text>
      <Across>
        <Text variant="label">{terms[language].source[point.source]}</Text>
        {!!accuracy && <Text variant="smallFigure">{accuracy}</Text>}
      </Across>
    </Across>
  );
}

const styles = StyleSheet.create({
  facts: { justifyContent: 'space-between', padding: space.s, backgroundColor: colour.wash },
});

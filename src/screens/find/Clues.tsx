import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findSketch } from './findSketch';

import { findTexts, terms } from '@/i18n/texts';
import { nameInTrench } from '@/trench/names';
import { findingTexts, sourceText } from '@/trench/planWording';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';
import { positionText } from '@/trench/wording';
import { Drawing } from '@/ui/Drawing';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { box, colour, size } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { PhotoStrip } from '../photos/PhotoStrip';
import { DepthRow } from '../depths/DepthRow';

const SKETCH_DP = 320;

/** What was recorded at a point, the most exact first. */
export function Clues({ records, point }: { records: TrenchRecords; point: Point }): ReactElement {
  const t = useTexts(findTexts);
  const [width, setWidth] = useState(358);
  const { section } = useTexts(terms);
  const language = useLanguage();
  const isHere = ({ pointId }: { pointId: string }): boolean => pointId === point.id;
  const readings = findingTexts(records, point, language);
  const depths = records.depths.filter(isHere);
  const photos = records.photos.filter(isHere);
  const parts = records.pointInstallations.filter(isHere);

  return (
    <Stack gap="l">
      <View
        style={styles.sketch}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <Drawing
          drawing={findSketch(records, point, language, { width, height: SKETCH_DP })}
          label={t.sketch(point.name)}
        />
      </View>
      <Section title={t.readings}>
        <View>
          {readings.map((words, index) => (
            <Row key={index} title={words} />
          ))}
          {readings.length === 0 && <Text tone="pencil">{t.noTies}</Text>}
        </View>
      </Section>
      {depths.length > 0 && (
        <Section title={section.depths}>
          <View>
            {depths.map((depth) => (
              <DepthRow key={depth.id} records={records} depth={depth} />
            ))}
          </View>
        </Section>
      )}
      {photos.length > 0 && (
        <Section title={section.photos}>
          <PhotoStrip photos={photos} />
        </Section>
      )}
      {parts.length > 0 && (
        <Section title={section.installations}>
          <View>
            {parts.map((part) => (
              <Row
                key={part.id}
                title={nameInTrench(records, part, language)}
                details={[part.note]}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title={t.recordedPosition}>
        <Text selectable variant="figure">
          {positionText(point)}
        </Text>
        <Text tone="pencil">{sourceText(point, language)}</Text>
      </Section>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sketch: { ...box, borderWidth: size.rule, borderColor: colour.rule, overflow: 'hidden' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sketchDrawing } from '@/drawing/glance';
import { formatDate, formatNumber, joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { backupTexts, terms } from '@/i18n/texts';
import type { TrenchSummary } from '@/storage/trenchList';
import { distanceM } from '@/trench/geometry';
import type { Position } from '@/trench/schema';
import { Drawing } from '@/ui/Drawing';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { colour } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';
import { purposeIcons } from './purposeIcons';

interface Props {
  summary: TrenchSummary;
  /** Shows how far it is from here. */
  from?: Position;
  selected?: boolean;
  onPress(): void;
}

const SKETCH = { width: 64, height: 64 };

function formatDistance(metres: number, language: Language): string {
  if (metres < 1000) return `${Math.round(metres)} m`;
  return `${formatNumber(metres / 1000, language, metres < 10_000 ? 1 : 0)} km`;
}

export function TrenchRow({ summary, from, ...row }: Props): ReactElement {
  const { trench, pointCount, position } = summary;
  const language = useLanguage();
  const t = terms[language];
  const drawing = sketchDrawing(summary.sketch, SKETCH);
  const state = [
    trench.example && t.example,
    trench.copiedAt && backupTexts[language].copyOf(formatDate(trench.copiedAt, language)),
    t.status[trench.status],
    t.count.points(pointCount),
    formatDate(trench.updatedAt, language),
  ];
  return (
    <Row
      inset
      {...row}
      leading={
        <View style={styles.sketch}>
          {drawing ? (
            <Drawing drawing={drawing} />
          ) : (
            <Icon glyph={purposeIcons[trench.purpose]} size={28} />
          )}
        </View>
      }
      title={trench.name}
      details={[t.purpose[trench.purpose], trench.address, joined(state, ' · ')]}
      figure={from && position && formatDistance(distanceM(from, position), language)}
    />
  );
}

const styles = StyleSheet.create({
  sketch: {
    ...SKETCH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colour.wash,
  },
});

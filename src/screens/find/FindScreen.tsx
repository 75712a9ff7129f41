import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findTexts, terms } from '@/i18n/texts';
import { inPointOrder, layoutOf } from '@/trench/layout';
import { nameInTrench } from '@/trench/names';
import type { Tables } from '@/trench/records';
import { Empty } from '@/ui/Empty';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { PointPicker } from '../shared/forms/PointPicker';
import { goBack, trenchPath } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { Clues } from './Clues';
import { Pointer } from './Pointer';

/** What people come back to dig for: the stop valve, or else any part. */
function soughtId(records: Tables): string | undefined {
  const parts = inPointOrder(records, records.pointInstallations);
  return (parts.find(({ kind }) => kind === 'stop_valve') ?? parts[0])?.pointId;
}

export function FindScreen({ records, params }: TrenchScreenProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const t = useTexts(findTexts);
  const { field } = useTexts(terms);
  const language = useLanguage();
  const isWide = useWide();
  const { points, pointById } = layoutOf(records);
  const point =
    pointById.get(params.point ?? '') ?? pointById.get(soughtId(records) ?? '') ?? points[0];
  const onBack = (): void => goBack(trenchPath(records.trench.id));

  if (!point) {
    return (
      <Screen title={records.trench.name} onBack={onBack}>
        <Empty icon={Navigation} title={t.noPointsTitle} text={t.noPoints} />
      </Screen>
    );
  }
  const parts = records.pointInstallations
    .filter(({ pointId }) => pointId === point.id)
    .map((part) => nameInTrench(records, part, language));
  return (
    <Screen
      title={t.title(point.name)}
      subtitle={[...parts, records.trench.name].join(' · ')}
      onBack={onBack}
      body={isWide ? 'wide' : 'column'}
      footer={
        <PointPicker
          label={field.point}
          records={records}
          value={point.id}
          onChange={(id) => router.setParams({ point: id })}
        />
      }
    >
      <View style={[styles.parts, isWide && styles.sideBySide]}>
        <View style={isWide && styles.half}>
          <Pointer target={point} />
        </View>
        <View style={isWide && styles.half}>
          <Clues records={records} point={point} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.l },
  sideBySide: { flexDirection: 'row', gap: space.xl },
  half: { flex: 1 },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { planAtAGlance } from '@/drawing/glance';
import { trenchTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Drawing } from '@/ui/Drawing';
import { Across, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { box, colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useTexts } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { PipeName } from '../installations/PipeName';
import { PhotoStrip } from '../photos/PhotoStrip';
import { openPage } from '../shared/navigation/routes';

const MOST_PIPES = 6;

/** The trench's own plan, pipes and photos. The plan leads to the map. */
export function Glance({ records }: { records: TrenchRecords }): ReactElement | null {
  const t = useTexts(trenchTexts);
  const [width, setWidth] = useState(358);
  const drawing = planAtAGlance(records, { width, height: useWide() ? 260 : 180 });
  if (!drawing) return null;
  const pipes = records.linearInstallations;
  return (
    <Stack>
      <View
        style={styles.plan}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <Drawing drawing={drawing} />
        {/* Over the plan and not round it, so that the names in it are no part of the button's. */}
        <Touch
          aria-label={t.plan}
          style={StyleSheet.absoluteFill}
          pressedColour={`${colour.rule}66`}
          onPress={() => openPage(records.trench.id, 'map')}
        />
      </View>
      {pipes.length > 0 && (
        <Across style={styles.pipes}>
          {pipes.slice(0, MOST_PIPES).map((pipe) => (
            <PipeName key={pipe.id} records={records} installation={pipe} variant="small" />
          ))}
          {pipes.length > MOST_PIPES && (
            <Text variant="small">{`+${pipes.length - MOST_PIPES}`}</Text>
          )}
        </Across>
      )}
      <PhotoStrip photos={records.photos} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  plan: { ...box, borderWidth: size.rule, borderColor: colour.rule, backgroundColor: colour.wash },
  pipes: { columnGap: space.l, rowGap: space.xs },
});

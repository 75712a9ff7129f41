import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GpsStatus } from '@/device/location/gpsStatus';
import { formatAccuracy } from '@/i18n/formatAccuracy';
import { gpsTexts } from '@/i18n/texts';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { box, colour, space } from '@/ui/tokens';
import { useLanguage, useTexts } from '@/ui/useTexts';

export function GpsBadge({ status }: { status: GpsStatus }): ReactElement {
  const t = useTexts(gpsTexts);
  const language = useLanguage();
  const hasFix = status.kind === 'fix';
  const accuracyM = hasFix ? status.fix.accuracyM : undefined;
  const words = !hasFix
    ? t.badge[status.kind]
    : accuracyM
      ? formatAccuracy(accuracyM, language)
      : t.unknown;
  return (
    <View
      testID="gps-badge"
      accessible
      role="group"
      aria-label={t.spoken(words)}
      style={[styles.badge, (!hasFix || status.weak) && styles.marked]}
    >
      <Icon
        glyph={hasFix ? LocateFixed : status.kind === 'searching' ? Locate : LocateOff}
        tone="ink"
        size={20}
      />
      <Text variant={accuracyM ? 'figure' : 'label'} maxFontSizeMultiplier={1.4}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...box,
    alignSelf: 'flex-start',
    // It shares a small phone's header with the title.
    maxWidth: 164,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  marked: { backgroundColor: colour.marker },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { box, colour, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { steady } from '../controls/steady';

interface Props {
  icon: Glyph;
  label: string;
  /** What the label applies to just now. Without it the chip is disabled. */
  value: string | undefined;
  marked?: boolean;
  onPress(): void;
}

/** A button on the map that also says how things stand. */
export const Chip = steady(function Chip({
  icon,
  label,
  value,
  marked,
  onPress,
}: Props): ReactElement {
  return (
    <OnMap>
      <Touch
        aria-label={value ? `${label}: ${value}` : label}
        disabled={!value}
        onPress={() => onPress()}
        style={[styles.chip, marked && styles.marked, !value && styles.disabled]}
      >
        <Icon glyph={icon} size={20} tone={value ? 'blue' : 'pencil'} />
        <View style={styles.shrinking}>
          <Text variant="small" tone="pencil" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
          {!!value && (
            <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {value}
            </Text>
          )}
        </View>
      </Touch>
    </OnMap>
  );
});

/** A disabled button lets taps through, and the map beneath would take them for corners. */
export function OnMap({ children }: { children: ReactElement }): ReactElement {
  return (
    <View collapsable={false} style={styles.catcher}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...box,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.s,
  },
  marked: { backgroundColor: colour.marker },
  disabled: { backgroundColor: colour.wash, borderColor: colour.rule },
  shrinking: { flexShrink: 1 },
  catcher: { flexShrink: 1, pointerEvents: 'auto' },
});

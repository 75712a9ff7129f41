import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { linearStyles } from '@/drawing/installationStyle';
import { nameInTrench, pipeCode, type Installation } from '@/trench/names';
import type { Tables } from '@/trench/records';
import type { LinearInstallation } from '@/trench/schema';
import { Text } from '@/ui/Text';
import { colour, size, space } from '@/ui/tokens';
import { useLanguage } from '@/ui/useTexts';

/** A pipe seen from its end, in the colour that it has on the plan. */
export function PipeSwatch({ type }: Pick<LinearInstallation, 'type'>): ReactElement {
  return <View style={[styles.swatch, { borderColor: linearStyles[type].color }]} />;
}

interface Props extends Pick<ComponentProps<typeof Text>, 'variant'> {
  records: Tables;
  /** A part has a name, but no colour. */
  installation: Installation;
  /** "W 32" in place of "Water 32 mm PE". */
  short?: boolean;
}

export function PipeName({ records, installation, short, variant }: Props): ReactElement {
  const language = useLanguage();
  const pipe = 'type' in installation ? installation : undefined;
  return (
    <View style={styles.name}>
      {pipe && <PipeSwatch type={pipe.type} />}
      <Text variant={variant ?? 'strong'}>
        {pipe && short
          ? pipeCode(records, pipe, language)
          : nameInTrench(records, installation, language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: space.s, flexShrink: 1 },
  swatch: {
    width: size.icon - space.xs,
    height: size.icon - space.xs,
    borderRadius: size.icon,
    borderWidth: 6,
    backgroundColor: colour.paper,
  },
});

import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Ruler from 'lucide-react-native/icons/ruler';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { terms, trenchTexts } from '@/i18n/texts';
import type { TrenchRecords } from '@/trench/records';
import { Icon, type Glyph } from '@/ui/Icon';
import { Across } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useTextScale } from '@/ui/textScale';
import { box, colour, size, space } from '@/ui/tokens';
import { Touch } from '@/ui/Touch';
import { useTexts } from '@/ui/useTexts';
import { openPage, type TrenchPage } from '../shared/navigation/routes';

interface TileProps {
  label: string;
  icon: Glyph;
  count?: number;
  onPress(): void;
}

function Tile({ label, icon, count, onPress }: TileProps): ReactElement {
  const countId = useId();
  const textScale = useTextScale();
  return (
    <View style={[styles.place, { flexBasis: 140 * textScale }]}>
      <Touch
        aria-label={label}
        aria-describedby={countId}
        accessibilityHint={count?.toString()}
        onPress={onPress}
        style={styles.tile}
      >
        <Icon glyph={icon} size={size.icon * textScale} />
        <Text variant="strong" tone="blue">
          {label}
        </Text>
      </Touch>
      {/* Outside the button, so that the count describes it and is no part of its name. */}
      <View aria-hidden style={styles.count}>
        <Text id={countId} variant="figure">
          {count}
        </Text>
      </View>
    </View>
  );
}

export function Tiles({ records }: { records: TrenchRecords }): ReactElement {
  const labels = { ...useTexts(terms).section, find: useTexts(trenchTexts).find };
  const tiles: [keyof typeof labels & TrenchPage, Glyph, number?][] = [
    [
      'installations',
      Waypoints,
      records.linearInstallations.length + records.pointInstallations.length,
    ],
    ['depths', Ruler, records.depths.length],
    ['photos', Camera, records.photos.length],
    ['backfill', Layers, records.backfillLayers.length],
    ['attachments', Paperclip, records.attachments.length],
    ['checklist', ListChecks],
    ['report', FileText],
    ['find', Compass],
  ];
  return (
    <Across>
      {tiles.map(([page, icon, count]) => (
        <Tile
          key={page}
          label={labels[page]}
          icon={icon}
          count={count}
          onPress={() => openPage(records.trench.id, page)}
        />
      ))}
    </Across>
  );
}

const styles = StyleSheet.create({
  place: { flexGrow: 1, flexShrink: 1 },
  tile: {
    ...box,
    borderWidth: size.rule,
    borderColor: colour.blue,
    backgroundColor: colour.tint,
    flexGrow: 1,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    gap: space.xs,
  },
  count: { position: 'absolute', top: space.s, right: space.m, pointerEvents: 'none' },
});

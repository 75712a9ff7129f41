import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colour, size, space } from './tokens';
import { Touch } from './Touch';

interface Props {
  title: string;
  /** Lines under the title. Empty ones are left out. */
  details?: readonly (string | undefined | false)[];
  /** A measurement or a count, at the right. */
  figure?: string;
  leading?: ReactNode;
  selected?: boolean;
  /** For a list that reaches the edges of its pane. */
  inset?: boolean;
  onPress?(): void;
}

export function Row(props: Props): ReactElement {
  const { title, details = [], figure, leading, selected, onPress } = props;
  const style = [styles.row, props.inset && styles.inset, selected && styles.selected];
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {details.filter(Boolean).map((detail, index) => (
          <Text key={index} variant="small" tone="pencil">
            {detail}
          </Text>
        ))}
      </View>
      {!!figure && <Text variant="figure">{figure}</Text>}
      {onPress && <Icon glyph={ChevronRight} tone="pencil" size={20} />}
    </>
  );
  return onPress ? (
    <Touch onPress={() => onPress()} style={style}>
      {content}
    </Touch>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.touch,
    paddingVertical: space.m,
    borderBottomWidth: size.rule,
    borderColor: colour.rule,
  },
  inset: { paddingHorizontal: space.l },
  selected: { backgroundColor: colour.markerWash },
  words: { flex: 1 },
});

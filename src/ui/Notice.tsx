import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { box, colour, size, space } from './tokens';

interface Props {
  text: string;
  icon?: Glyph;
  tone?: 'note' | 'quiet' | 'error';
  action?: ButtonProps;
}

/** Something to know, said in place and never in the way. */
export function Notice({ text, icon = Info, tone = 'note', action }: Props): ReactElement {
  const ink = tone === 'error' ? 'red' : 'ink';
  return (
    <View style={[styles.notice, styles[tone]]}>
      <View role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.words}>
        <Icon glyph={icon} tone={ink} size={20} />
        <Text variant="small" tone={ink}>
          {text}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...box,
    borderWidth: size.rule,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
  },
  note: { backgroundColor: colour.markerWash, borderColor: colour.marker },
  quiet: { backgroundColor: colour.wash, borderColor: colour.rule },
  error: { borderColor: colour.red, borderWidth: size.heavyRule },
  words: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', alignItems: 'center', gap: space.s },
});

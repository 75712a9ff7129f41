import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, type ButtonProps } from '@/ui/Button';
import { Bands } from '@/ui/Screen';
import { Scroll } from '@/ui/Scroll';
import { Heading } from '@/ui/Text';
import { colour, size, space } from '@/ui/tokens';

interface Props {
  title?: string;
  /** Buttons between the title and the one that closes. */
  actions?: ReactNode;
  close?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Stays under the thumb while the rest scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The controls below or beside the map. They never cover it, so the crosshair stays its middle. */
export function Dock({ title, actions, close, footer, children }: Props): ReactElement {
  const header = !!title && (
    <View style={styles.header}>
      <Heading
        aria-live="polite"
        style={styles.title}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </Heading>
      {actions}
      {close && <IconButton kind="quiet" icon={X} {...close} />}
    </View>
  );
  return (
    <Bands header={header} footer={footer} footerStyle={!!title && styles.ruled}>
      <Scroll contentContainerStyle={[styles.body, !!title && styles.aboveRule]}>{children}</Scroll>
    </Bands>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingLeft: space.m,
    borderBottomWidth: size.rule,
    borderColor: colour.rule,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: space.s, paddingTop: space.s, gap: space.s },
  aboveRule: { paddingBottom: space.s },
  ruled: { borderTopWidth: size.rule, borderColor: colour.rule },
});

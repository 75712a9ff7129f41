import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { controlTexts } from '@/i18n/texts/controls';
import { Bands, Room } from './Bands';
import { IconButton } from './Button';
import { Scroll } from './Scroll';
import { Heading, Text } from './Text';
import { colour, column, size, space } from './tokens';
import { useTexts } from './useTexts';

export interface PaneProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** The main action. It stays under the thumb, above the keyboard. */
  footer?: ReactNode;
  /** `column` and `wide` scroll, with margins. `fill` leaves both to a map or a list. */
  body?: 'column' | 'wide' | 'fill';
  children?: ReactNode;
}

/** A title, a body and a footer. A screen is one pane, or two on a tablet. */
export function Pane(props: PaneProps): ReactElement {
  const { title, subtitle, onBack, actions, footer, body = 'column', children } = props;
  const t = useTexts(controlTexts);
  const width = body === 'column' && styles.column;
  const header = (
    <View style={styles.header}>
      {onBack && <IconButton kind="quiet" icon={ArrowLeft} label={t.back} onPress={onBack} />}
      <View style={[styles.titles, !onBack && styles.indented]}>
        <Heading level={1} variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Heading>
        {!!subtitle && (
          <Text variant="small" tone="pencil" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
  return (
    <View style={styles.fill}>
      <Bands fills header={header} footer={footer} footerStyle={[styles.footer, width]}>
        {body === 'fill' ? (
          children
        ) : (
          <Scroll contentContainerStyle={[styles.content, width]}>{children}</Scroll>
        )}
      </Bands>
    </View>
  );
}

/** `beside` is a narrow pane to the left, for a tablet. */
export function Screen({ beside, ...pane }: PaneProps & { beside?: ReactNode }): ReactElement {
  // The keyboard covers the home bar, whose room the safe area keeps all the same.
  const { bottom } = useSafeAreaInsets();
  return (
    // Android draws edge to edge, so there too the keyboard does not resize the window.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <SafeAreaView role="main" style={styles.fill}>
        <Room style={styles.panes}>
          {!!beside && <View style={styles.beside}>{beside}</View>}
          <Pane {...pane} />
        </Room>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colour.paper },
  panes: { flexDirection: 'row' },
  beside: { width: size.sidePane, borderRightWidth: size.heavyRule, borderColor: colour.ink },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch + size.heavyRule,
    paddingRight: space.xs,
    borderBottomWidth: size.heavyRule,
    borderColor: colour.ink,
  },
  titles: { flex: 1, paddingVertical: space.xs },
  indented: { paddingLeft: space.l },
  content: { flexGrow: 1, padding: space.l, gap: space.l },
  column,
  footer: { paddingHorizontal: space.l },
});

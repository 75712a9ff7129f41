import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { controlTexts } from '@/i18n/texts';
import { IconButton } from './Button';
import { MessageHost } from './MessageHost';
import { useMessages } from './messages';
import { Overlay, SuddenOverlay } from './Overlay';
import { Panel } from './Panel';
import { Bands } from './Screen';
import { Scroll } from './Scroll';
import { Heading } from './Text';
import { colour, size, space } from './tokens';
import { useTexts } from './useTexts';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Gives a list that scrolls by itself a height, instead of scrolling the children. */
  list?: boolean;
  /** Opened by no tap, from the app's root. */
  sudden?: boolean;
  children: ReactNode;
}

/** A modal sheet from the bottom, open while it is mounted. */
export function Sheet({ title, onClose, footer, list, sudden, children }: Props): ReactElement {
  const t = useTexts(controlTexts);
  const covered = useMessages(({ questions }) => questions.length > 0);
  const Frame = sudden ? SuddenOverlay : Overlay;
  useEffect(() => Keyboard.dismiss(), []);
  const header = (
    <View style={styles.header}>
      <Heading style={styles.title} maxFontSizeMultiplier={1.4}>
        {title}
      </Heading>
      <IconButton kind="quiet" icon={X} label={t.close} onPress={onClose} />
    </View>
  );
  return (
    <Frame label={title} onClose={onClose}>
      <Panel covered={covered}>
        <Bands header={header} footer={footer} footerStyle={styles.content}>
          {list ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <Scroll contentContainerStyle={styles.content}>{children}</Scroll>
          )}
        </Bands>
      </Panel>
      {/* A modal covers the app's own host. */}
      {Frame === Overlay && <MessageHost />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    borderBottomWidth: size.heavyRule,
    borderColor: colour.ink,
  },
  title: { flex: 1 },
  list: { height: 8 * size.touch, flexShrink: 1 },
  content: { padding: space.l, gap: space.m },
});

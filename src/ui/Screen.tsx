import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {
  createContext,
  use,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { controlTexts } from '@/i18n/texts';
import { IconButton } from './Button';
import { Scroll } from './Scroll';
import { Heading, Text } from './Text';
import { useTextScale } from './textScale';
import { colour, column, size, space } from './tokens';
import { useTexts } from './useTexts';

/** A phone on its side. */
const LOW_DP = 400;
/** A title, one field with its label, and the main action, in text of the usual size. */
const TIGHT_DP = 240;
/** On the map there are two titles, and a second row of buttons. */
const TIGHT_TYPING_DP = 320;
const SIDE_BY_SIDE_DP = 520;

/** `flat` is tight, and on its side. */
type Height = 'ample' | 'low' | 'tight' | 'flat';

const isTight = (height: Height): boolean => height === 'tight' || height === 'flat';

const HeightContext = createContext<Height>('ample');
/** The most that a footer may take, where the body would otherwise be left too little. */
const FooterDpContext = createContext<number | undefined>(undefined);

/** Whether the keyboard leaves room only for the field being typed in and the main action. */
export const useTight = (): boolean => isTight(use(HeightContext));

function followKeyboard(listener: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const subscriptions = events.map((event) => Keyboard.addListener(event, listener));
  return () => subscriptions.forEach((each) => each.remove());
}

/** What the keyboard and the safe areas leave of the window. It tells the bands within how high it is. */
export function Room(props: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  const [heightDp, setHeightDp] = useState(Infinity);
  // A browser does not tell of its keyboard, but nothing else makes a window that low.
  const isTyping = useSyncExternalStore(followKeyboard, () => Keyboard.isVisible());
  const textScale = useTextScale();
  const tightDp = isTyping ? Math.max(TIGHT_TYPING_DP, TIGHT_DP * textScale) : TIGHT_DP;
  const footerDp = heightDp * (textScale > 1.2 ? 0.3 : 0.5);
  const tight = useWindowDimensions().width >= SIDE_BY_SIDE_DP ? 'flat' : 'tight';
  return (
    <View
      style={[bands.room, props.style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen beneath another has no size in a browser.
        if (layout.height > 0)
          setHeightDp(layout.height < 2 * TIGHT_DP * textScale ? layout.height : Infinity);
      }}
    >
      <HeightContext value={heightDp < tightDp ? tight : heightDp < LOW_DP ? 'low' : 'ample'}>
        <FooterDpContext
          value={heightDp < Infinity ? Math.max(footerDp, size.mainAction + space.l) : undefined}
        >
          {props.children}
        </FooterDpContext>
      </HeightContext>
    </View>
  );
}

interface BandsProps {
  header?: ReactNode;
  /** It ends with the main action, which stays in sight when the rest of it must scroll. */
  footer?: ReactNode;
  footerStyle?: StyleProp<ViewStyle>;
  /** Takes all the height that there is, and not only what the body needs. */
  fills?: boolean;
  /** The body, which scrolls by itself. */
  children?: ReactNode;
}

/**
 * A header, a body and a footer. On a phone on its side the footer moves beside the body, and the
 * header gives way to a keyboard that leaves too little room. Neither remounts anything.
 */
export function Bands({ header, footer, footerStyle, fills, children }: BandsProps): ReactElement {
  const height = use(HeightContext);
  const foot = useRef<ScrollViewInstance>(null);
  const [isWide, setWide] = useState(false);
  const maxHeight = use(FooterDpContext);
  const beside = height === 'flat' || (height === 'low' && isWide);
  const showEnd = (): void => foot.current?.scrollToEnd({ animated: false });
  return (
    <>
      <View style={isTight(height) && bands.gone}>{header}</View>
      <View
        style={[bands.rest, fills && bands.filling, beside && bands.across]}
        onLayout={({ nativeEvent: { layout } }) => setWide(layout.width >= SIDE_BY_SIDE_DP)}
      >
        <View style={[bands.body, (fills || beside) && bands.filling]}>{children}</View>
        {!!footer && (
          <ScrollView
            ref={foot}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={beside ? bands.beside : [bands.below, { maxHeight }, fills && bands.ruled]}
            contentContainerStyle={[bands.footer, footerStyle, beside && bands.narrow]}
            onLayout={showEnd}
            onContentSizeChange={showEnd}
          >
            {footer}
          </ScrollView>
        )}
      </View>
    </>
  );
}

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

const bands = StyleSheet.create({
  room: { flex: 1 },
  gone: { display: 'none' },
  rest: { flexGrow: 1, flexShrink: 1 },
  across: { flexDirection: 'row' },
  body: { flexGrow: 1, flexShrink: 1 },
  filling: { flexBasis: 0 },
  below: { flexGrow: 0, flexShrink: 0 },
  ruled: { borderTopWidth: size.rule, borderColor: colour.rule },
  beside: {
    flexGrow: 0,
    flexShrink: 0,
    width: '38%',
    borderLeftWidth: size.rule,
    borderColor: colour.rule,
  },
  footer: { flexGrow: 1, justifyContent: 'flex-end', padding: space.s, gap: space.s },
  narrow: { paddingHorizontal: space.s },
});

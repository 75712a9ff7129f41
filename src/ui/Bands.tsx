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
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTextScale } from './textScale';
import { colour, size, space } from './tokens';

/** A phone on its side. */
const LOW_DP = 400;
/** A title, one field with its label, and the main action, in text of the usual size. */
const TIGHT_DP = 240;
const SIDE_BY_SIDE_DP = 520;

/** `flat` is tight, and on its side. */
type Height = 'ample' | 'low' | 'tight' | 'flat';

const isTight = (height: Height): boolean => height === 'tight' || height === 'flat';

const HeightContext = createContext<Height>('ample');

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
  const tightDp = TIGHT_DP * (isTyping ? textScale : 1);
  const tight = useWindowDimensions().width >= SIDE_BY_SIDE_DP ? 'flat' : 'tight';
  return (
    <View
      style={[styles.room, props.style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen beneath another has no size in a browser.
        if (layout.height > 0) setHeightDp(layout.height < 2 * TIGHT_DP ? layout.height : Infinity);
      }}
    >
      <HeightContext value={heightDp < tightDp ? tight : heightDp < LOW_DP ? 'low' : 'ample'}>
        {props.children}
      </HeightContext>
    </View>
  );
}

interface Props {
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
export function Bands({ header, footer, footerStyle, fills, children }: Props): ReactElement {
  const height = use(HeightContext);
  const foot = useRef<ScrollViewInstance>(null);
  const [isWide, setWide] = useState(false);
  const minHeight = size.mainAction * useTextScale();
  const beside = height === 'flat' || (height === 'low' && isWide);
  const showEnd = (): void => foot.current?.scrollToEnd({ animated: false });
  return (
    <>
      <View style={isTight(height) && styles.gone}>{header}</View>
      <View
        style={[styles.rest, fills && styles.filling, beside && styles.across]}
        onLayout={({ nativeEvent: { layout } }) => setWide(layout.width >= SIDE_BY_SIDE_DP)}
      >
        <View style={[styles.body, (fills || beside) && styles.filling, !beside && { minHeight }]}>
          {children}
        </View>
        {!!footer && (
          <ScrollView
            ref={foot}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={beside ? styles.beside : [styles.below, fills && styles.ruled]}
            contentContainerStyle={[styles.footer, footerStyle, beside && styles.narrow]}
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

const styles = StyleSheet.create({
  room: { flex: 1 },
  gone: { display: 'none' },
  rest: { flexGrow: 1, flexShrink: 1 },
  across: { flexDirection: 'row' },
  // It gives way first, down to its least height.
  body: { flexGrow: 1, flexShrink: 10_000 },
  filling: { flexBasis: 0 },
  below: { flexGrow: 0, minHeight: size.touch },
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

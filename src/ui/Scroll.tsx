import { useEffect, useRef, type ReactElement } from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { space } from './tokens';

/** In a browser, a keyboard can scroll only what it can reach. */
const reachable = Platform.select({ web: { tabIndex: 0 } as const });

function revealFocusedField(scroll: ScrollViewInstance | null): void {
  const input = TextInput.State.currentlyFocusedInput();
  const content = scroll?.getInnerViewRef();
  if (!scroll || !input || !content?.contains(input)) return;
  const [field, frame] = [input.getBoundingClientRect(), scroll.getBoundingClientRect()];
  const hiddenDp = field.bottom + space.l - frame.bottom;
  const scrolledDp = frame.top - content.getBoundingClientRect().top;
  if (hiddenDp > 0) scroll.scrollTo({ y: scrolledDp + hiddenDp });
}

/** A tap on a control works at once, also while the keyboard is open. */
export function Scroll(props: ScrollViewProps): ReactElement {
  const ref = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    // When the keyboard shortens a scroll view, only iOS leaves the field out of sight.
    if (Platform.OS !== 'ios') return undefined;
    const shown = Keyboard.addListener('keyboardDidShow', () => revealFocusedField(ref.current));
    return () => shown.remove();
  }, []);
  return <ScrollView ref={ref} keyboardShouldPersistTaps="handled" {...reachable} {...props} />;
}

import clamp from 'lodash/clamp';
import { useRef, type ReactElement } from 'react';
import {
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
  const marginDp = clamp((frame.height - field.height) / 4, 0, space.l);
  const hiddenDp = field.bottom + marginDp - frame.bottom;
  const scrolledDp = frame.top - content.getBoundingClientRect().top;
  if (hiddenDp > 0) scroll.scrollTo({ y: scrolledDp + hiddenDp, animated: false });
}

/** A tap on a control works at once, also while the keyboard is open. */
export function Scroll(props: ScrollViewProps): ReactElement {
  const ref = useRef<ScrollViewInstance>(null);
  // The keyboard shortens the view in steps. A browser keeps the field in sight by itself.
  const onLayout = Platform.OS === 'web' ? undefined : () => revealFocusedField(ref.current);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      {...reachable}
      {...props}
    />
  );
}

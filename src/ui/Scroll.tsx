import clamp from 'lodash/clamp';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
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
  const belowDp = field.bottom + marginDp - frame.bottom;
  // Of a field taller than the view, the end is where one types.
  const byDp = Math.max(belowDp, Math.min(0, field.top - 3 * marginDp - frame.top));
  const scrolledDp = frame.top - content.getBoundingClientRect().top;
  if (byDp !== 0) scroll.scrollTo({ y: Math.max(0, scrolledDp + byDp), animated: false });
}

type Props = ScrollViewProps & { ref?: Ref<ScrollViewInstance> };

/** A tap on a control works at once, also while the keyboard is open. A list can scroll in it too. */
export function Scroll({ ref, ...props }: Props): ReactElement {
  const scroll = useRef<ScrollViewInstance>(null);
  useImperativeHandle(ref, () => scroll.current!, []);
  const onLayout: Props['onLayout'] = (event) => {
    props.onLayout?.(event);
    // The keyboard shortens the view. A browser keeps the field in sight by itself.
    if (Platform.OS !== 'web') revealFocusedField(scroll.current);
  };
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      {...reachable}
      {...props}
      onLayout={onLayout}
    />
  );
}

import type { ReactElement } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** In a browser, a keyboard can scroll only what it can reach. */
const reachable = Platform.select({ web: { tabIndex: 0 } as const });

/** A tap on a control works at once, also while the keyboard is open. */
export function Scroll(props: ScrollViewProps): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...reachable} {...props} />;
}

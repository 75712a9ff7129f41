import { useIsFocused } from 'expo-router';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent, useId, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewInstance, type ViewStyle } from 'react-native';
import Pdf from 'react-native-pdf';
import { create } from 'zustand';
import { fileAt } from './nativeFile';
import { GROUND_BETWEEN_PAGES, type PdfViewProps } from './PdfViewProps';

export const PDF_ZOOMS_BY_ITSELF: boolean = true;

const FIT_WIDTH = 0;
/** Time enough for a fling to end, and for the pages that it asked for to be drawn. */
const LINGER_MS = 8000;

type Source = Omit<PdfViewProps, 'label' | 'zoom'>;

/** On Android any new prop loads the document again, so none here ever changes. */
function Pages({ path, password, onShown, onError }: Source): ReactElement {
  const [isLoaded, setLoaded] = useState(false);
  return (
    <View style={[styles.fill, !isLoaded && styles.hidden]}>
      <Pdf
        password={password}
        source={{ uri: fileAt(path).uri }}
        fitPolicy={FIT_WIDTH}
        maxScale={8}
        trustAllCerts={false}
        onLoadComplete={() => {
          setLoaded(true);
          onShown?.();
        }}
        onError={onError}
        style={styles.ground}
      />
    </View>
  );
}

interface Hosted {
  source: Source;
  /** Where its screen has room for it. */
  frame?: ViewStyle;
  isInSight: boolean;
}

const useHosted = create<Record<string, Hosted>>(() => ({}));

/**
 * Mounted once, over the screens. Android's viewer closes its document as it leaves the window, and
 * takes the app down if its other thread is drawing. So it lies here, where it outlasts its screen.
 */
export function PdfHost(): ReactElement[] {
  return Object.entries(useHosted()).map(([id, { source, frame, isInSight }]) => (
    <View
      key={id}
      aria-hidden
      collapsable={false}
      style={[styles.hosted, frame, !isInSight && styles.hidden]}
    >
      {frame && <Pages {...source} />}
    </View>
  ));
}

function HostedPages({ path, password, onShown, onError }: Source): ReactElement {
  const id = useId();
  const room = useRef<ViewInstance>(null);
  const [frame, setFrame] = useState<ViewStyle>();
  const isInSight = useIsFocused() && frame?.left !== undefined;
  const shown = useEffectEvent(() => onShown?.());
  const failed = useEffectEvent(onError);

  useEffect(() => {
    let isOpen = true;
    const source: Source = {
      path,
      password,
      onShown: () => isOpen && shown(),
      onError: (error) => isOpen && failed(error),
    };
    useHosted.setState({ [id]: { source, isInSight: false } });
    return () => {
      isOpen = false;
      useHosted.setState(({ [id]: hosted }) => ({ [id]: { ...hosted!, isInSight: false } }));
      const remove = (): void =>
        useHosted.setState((all) => pickBy(all, (hosted) => hosted.source !== source), true);
      setTimeout(remove, LINGER_MS);
    };
  }, [id, path, password]);
  useEffect(
    () => useHosted.setState(({ [id]: hosted }) => ({ [id]: { ...hosted!, frame, isInSight } })),
    [id, frame, isInSight],
  );

  return (
    <View
      ref={room}
      collapsable={false}
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        const size = { width: layout.width, height: layout.height };
        setFrame(size);
        room.current?.measure((_x, _y, _width, _height, left, top) =>
          setFrame({ ...size, left, top }),
        );
      }}
    />
  );
}

/** Fills its parent. It scrolls and zooms by itself, so keep it out of a scroll view and a modal. */
export function PdfView({ label, ...source }: PdfViewProps): ReactElement {
  const Shown = Platform.OS === 'android' ? HostedPages : Pages;
  return (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <Shown key={`${source.path} ${source.password}`} {...source} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ground: { flex: 1, backgroundColor: GROUND_BETWEEN_PAGES },
  hosted: { position: 'absolute' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

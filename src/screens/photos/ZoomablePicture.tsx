import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { photoTexts } from '@/i18n/texts/photos';
import { IconButton } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { StoredPicture } from './StoredPicture';

const MOST_ZOOM = 8;

/** Zooms by buttons, which gloves can press, and keeps the middle of the view where it is. */
export function ZoomablePicture(props: { filePath: string; label: string }): ReactElement {
  const t = useTexts(photoTexts);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const across = useRef<ScrollViewInstance>(null);
  const down = useRef<ScrollViewInstance>(null);
  const offset = useRef({ x: 0, y: 0 });
  const aim = useRef({ x: 0, y: 0 });

  function zoomBy(factor: number): void {
    const { x, y } = offset.current;
    aim.current = {
      x: (x + width / 2) * factor - width / 2,
      y: (y + height / 2) * factor - height / 2,
    };
    setZoom(zoom * factor);
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView
        ref={down}
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current.y = nativeEvent.contentOffset.y)}
        onContentSizeChange={() => down.current?.scrollTo({ y: aim.current.y, animated: false })}
      >
        <ScrollView
          ref={across}
          horizontal
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (offset.current.x = nativeEvent.contentOffset.x)}
          onContentSizeChange={() =>
            across.current?.scrollTo({ x: aim.current.x, animated: false })
          }
        >
          <View style={{ width: width * zoom, height: height * zoom }}>
            <StoredPicture {...props} />
          </View>
        </ScrollView>
      </ScrollView>
      <Stack style={styles.buttons}>
        <IconButton
          icon={ZoomIn}
          label={t.zoomIn}
          disabled={zoom >= MOST_ZOOM}
          onPress={() => zoomBy(2)}
        />
        <IconButton
          icon={ZoomOut}
          label={t.zoomOut}
          disabled={zoom <= 1}
          onPress={() => zoomBy(0.5)}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  buttons: { position: 'absolute', right: space.m, bottom: space.m },
});

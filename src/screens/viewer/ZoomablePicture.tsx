import clamp from 'lodash/clamp';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import type { Mark } from '@/trench/schema';
import { Icon } from '@/ui/Icon';
import { colour } from '@/ui/tokens';

import { StoredPicture } from '../photos/StoredPicture';
import { fitted, usePictureSize, type Size } from '../photos/useStoredPicture';
import { ZoomButtons } from './ZoomButtons';

const MOST_ZOOM = 16;
const TARGET_DP = 44;

type Spot = Mark['to'];

interface Props {
  filePath: string;
  label: string;
  marks?: readonly Mark[];
  /** Shown as a target, which zooming then keeps in the middle. */
  spot?: Spot;
  onTap?(spot: Spot): void;
}

/** Zooms by buttons, which gloves can press, and keeps the middle of the view where it is. */
export function ZoomablePicture({ filePath, label, marks, spot, onTap }: Props): ReactElement {
  const picture = usePictureSize(filePath);
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  const across = useRef<ScrollViewInstance>(null);
  const down = useRef<ScrollViewInstance>(null);
  const offset = useRef({ x: 0, y: 0 });
  const middle = useRef({ x: 0.5, y: 0.5 });
  const pressed = useRef({ x: 0.5, y: 0.5 });
  const whole = picture ? fitted(picture, frame) : frame;
  const [width, height] = [whole.width * zoom, whole.height * zoom];

  function zoomBy(steps: number): void {
    const { x, y } = offset.current;
    middle.current = spot ?? {
      x: width > frame.width ? (x + frame.width / 2) / width : 0.5,
      y: height > frame.height ? (y + frame.height / 2) / height : 0.5,
    };
    setZoom(zoom * 2 ** steps);
  }

  const shown = <StoredPicture filePath={filePath} marks={marks} label={onTap ? '' : label} />;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView
        ref={down}
        tabIndex={0}
        contentContainerStyle={styles.centred}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current.y = nativeEvent.contentOffset.y)}
        onContentSizeChange={(_, all) =>
          down.current?.scrollTo({ y: middle.current.y * all - frame.height / 2, animated: false })
        }
      >
        <ScrollView
          ref={across}
          horizontal
          tabIndex={0}
          style={styles.row}
          contentContainerStyle={styles.centred}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (offset.current.x = nativeEvent.contentOffset.x)}
          onContentSizeChange={(all) =>
            across.current?.scrollTo({
              x: middle.current.x * all - frame.width / 2,
              animated: false,
            })
          }
        >
          {onTap ? (
            <Pressable
              role="button"
              aria-label={label}
              style={{ width, height, pointerEvents: 'box-only' }}
              // A browser says where the press began, but not where the click was.
              onPressIn={({ nativeEvent: { locationX = width / 2, locationY = height / 2 } }) => {
                pressed.current = {
                  x: clamp(locationX / width, 0, 1),
                  y: clamp(locationY / height, 0, 1),
                };
              }}
              onPress={() => onTap(pressed.current)}
            >
              {shown}
              {spot && (
                <View style={[styles.target, { left: spot.x * width, top: spot.y * height }]}>
                  <Icon glyph={Crosshair} tone="red" size={TARGET_DP} />
                  <View style={styles.dot} />
                </View>
              )}
            </Pressable>
          ) : (
            <View style={{ width, height }}>{shown}</View>
          )}
        </ScrollView>
      </ScrollView>
      <ZoomButtons atMost={zoom >= MOST_ZOOM} atLeast={zoom <= 1} onZoom={zoomBy} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colour.wash },
  row: { flexGrow: 0, flexShrink: 0 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  target: {
    position: 'absolute',
    margin: -TARGET_DP / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { position: 'absolute', width: 4, height: 4, borderRadius: 2, backgroundColor: colour.red },
});

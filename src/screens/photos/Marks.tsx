import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { markShapes } from '@/drawing/markShapes';
import type { Mark } from '@/trench/schema';
import { usePictureSize } from './useStoredPicture';

interface Props {
  filePath: string;
  marks: readonly Mark[];
}

/** Lies over a picture that is fitted whole into the same parent. */
export function Marks({ filePath, marks }: Props): ReactElement | null {
  const size = usePictureSize(filePath);
  if (!size) return null;
  const { widthPx: width, heightPx: height } = size;
  return (
    <View style={styles.over}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {markShapes(marks, { x: 0, y: 0, width, height }).map(({ d, stroke, strokeWidth }) => (
          <Path
            key={stroke}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...{ d, stroke, strokeWidth }}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ over: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });

import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Text } from 'react-native-svg';
import type { Drawing as Shapes, GroupShape, Shape } from '@/drawing/shapes';
import { font } from './tokens';

const families = { sans: font.regular, bold: font.bold, mono: font.mono };

function Group({ shapes, at = [0, 0], turnDeg = 0, scale = 1, clip }: GroupShape): ReactElement {
  const clipId = useId().replace(/\W/g, '');
  return (
    <G transform={`translate(${at[0]} ${at[1]}) rotate(${turnDeg}) scale(${scale})`}>
      {!!clip && (
        <Defs>
          <ClipPath id={clipId}>
            <Path d={clip} />
          </ClipPath>
        </Defs>
      )}
      <G clipPath={clip && `url(#${clipId})`}>{shapes.map(element)}</G>
    </G>
  );
}

function element(shape: Shape, key: number): ReactElement {
  if (shape.kind === 'group') return <Group key={key} {...shape} />;
  if (shape.kind === 'text') {
    const { text, x, y, size, face, color, anchor } = shape;
    const style = { fontSize: size, fontFamily: families[face], fill: color, textAnchor: anchor };
    return (
      <Text key={key} x={x} y={y} {...style}>
        {text}
      </Text>
    );
  }
  const { d, fill = 'none', stroke, strokeWidth, dash } = shape;
  const strokeDasharray = dash?.length ? dash : undefined;
  return (
    <Path key={key} strokeLinejoin="round" {...{ d, fill, stroke, strokeWidth, strokeDasharray }} />
  );
}

/** Fills its parent's width. `label` is what a screen reader says in place of it, where no button round it speaks. */
export function Drawing({ drawing, label }: { drawing: Shapes; label?: string }): ReactElement {
  const { width, height, shapes } = drawing;
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map(element)}
      </Svg>
    </View>
  );
}

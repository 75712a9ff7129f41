import range from 'lodash/range';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { colour, font } from '@/ui/tokens';

const SIZE_DP = 168;

interface Props {
  /** Clockwise from the top of the screen. */
  northDeg: number;
  northLetter: string;
  /** An arrow's angle from the top of the screen, or a target when the point is too near for one. */
  needle: number | 'here' | undefined;
}

export function Dial({ northDeg, northLetter, needle }: Props): ReactElement {
  return (
    <Svg width={SIZE_DP} height={SIZE_DP} viewBox="-100 -100 200 200">
      <Circle
        r={98}
        fill={needle === 'here' ? colour.markerWash : colour.wash}
        stroke={colour.ink}
        strokeWidth={2}
      />
      <G transform={`rotate(${northDeg})`}>
        {range(15, 360, 15).map((angleDeg) => (
          <Path
            key={angleDeg}
            d={`M0 -98v${angleDeg % 45 === 0 ? 13 : 6}`}
            transform={`rotate(${angleDeg})`}
            stroke={colour.ink}
            strokeWidth={angleDeg % 90 === 0 ? 2.5 : 1}
          />
        ))}
        <Text y={-79} textAnchor="middle" fontFamily={font.bold} fontSize={20} fill={colour.ink}>
          {northLetter}
        </Text>
      </G>
      {typeof needle === 'number' && (
        <Path
          testID="arrow"
          d="M0 -74L44 -10H17V66H-17V-10H-44Z"
          transform={`rotate(${needle})`}
          fill={colour.blue}
        />
      )}
      {needle === 'here' && (
        <G stroke={colour.ink} strokeWidth={3}>
          <Circle r={48} fill={colour.marker} />
          <Circle r={10} fill={colour.ink} />
        </G>
      )}
    </Svg>
  );
}

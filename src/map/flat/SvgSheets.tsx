import type { ReactElement } from 'react';
import type { Position } from '@/trench/schema';
import type { Mercator } from '../mercator';
import type { Sheet } from '../Sheet';

interface Props extends Pick<Mercator, 'toXy'> {
  sheets: Sheet[];
}

export function SvgSheets({ sheets, toXy }: Props): ReactElement[] {
  const xyOf = (position: Position): string =>
    toXy(position)
      .map((dp) => Math.round(dp * 10) / 10)
      .join();
  const pathOf = (path: readonly Position[]): string => `M${path.map(xyOf).join('L')}`;
  return sheets.map(({ fills, strokes }, place) => (
    <g key={place} fill="none" fillRule="evenodd" strokeLinejoin="round">
      {fills.map(({ rings, colour }, index) => (
        <path key={index} d={rings.map(pathOf).join('Z')} fill={colour} />
      ))}
      {strokes.map(({ path, colour, widthDp, dashDp }, index) => (
        <path
          key={index}
          d={pathOf(path)}
          stroke={colour}
          strokeWidth={widthDp}
          strokeDasharray={dashDp?.join(' ')}
          strokeLinecap={dashDp?.length ? 'butt' : 'round'}
        />
      ))}
    </g>
  ));
}

import { memo, type ReactElement } from 'react';
import type { Position } from '@/trench/schema';
import type { Mercator } from '../mercator';
import type { Sheet } from '../Sheet';

interface Props extends Pick<Mercator, 'toXy'> {
  sheet: Sheet;
}

export const SvgSheet = memo(function SvgSheet({ sheet, toXy }: Props): ReactElement {
  const xyOf = (position: Position): string =>
    toXy(position)
      .map((dp) => Math.round(dp * 10) / 10)
      .join();
  const pathOf = (path: readonly Position[]): string => `M${path.map(xyOf).join('L')}`;
  return (
    <g fill="none" fillRule="evenodd" strokeLinejoin="round">
      {sheet.fills.map(({ rings, colour }, index) => (
        <path key={index} d={rings.map(pathOf).join('Z')} fill={colour} />
      ))}
      {sheet.strokes.map(({ path, colour, widthDp, dashDp }, index) => (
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
  );
});

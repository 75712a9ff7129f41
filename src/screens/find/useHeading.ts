import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { watchCompass } from '@/device/location/compass';

const TABLET_FROM_DP = 600;

/**
 * Where the top of the screen points. The compass goes by the device's own top edge, which is
 * sure to be the screen's only on an upright phone.
 */
export function useHeading(hasPosition: boolean): number | undefined {
  const { width, height } = useWindowDimensions();
  const [headingDeg, setHeadingDeg] = useState<number>();
  const isUsable = hasPosition && height > width && width < TABLET_FROM_DP;

  useEffect(() => {
    if (!isUsable) return undefined;
    const stop = watchCompass((latest) => setHeadingDeg(latest && Math.round(latest)));
    return () => {
      stop();
      setHeadingDeg(undefined);
    };
  }, [isUsable]);

  return headingDeg;
}

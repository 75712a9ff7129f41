import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { positions } from '@/device/location/positions';
import { gpsTexts } from '@/i18n/texts/gps';
import { Notice } from '@/ui/Notice';
import { useTexts } from '@/ui/useTexts';
import { accuracyText } from './GpsBadge';
import type { Gps } from './useGps';

interface Props {
  gps: Pick<Gps, 'status'>;
  /** Where no point is placed, the crosshair is no help. */
  onlyObstacles?: boolean;
}

/** Says why the phone's position cannot be had, or is weak. Otherwise nothing. */
export function GpsNotice({ gps: { status }, onlyObstacles }: Props): ReactElement | null {
  const t = useTexts(gpsTexts);
  if (status.kind === 'fix') {
    if (!status.weak || onlyObstacles) return null;
    return <Notice text={t.weak(accuracyText(status.fix.accuracyM!))} />;
  }
  const { kind } = status;
  if (kind === 'searching') return null;
  const { remedy } = positions;
  return (
    <Notice
      icon={LocateOff}
      text={onlyObstacles ? t.obstacle[kind] : `${t.obstacle[kind]} ${t.useCrosshair}`}
      action={remedy && { label: t.remedy[kind], onPress: () => void remedy(kind) }}
    />
  );
}

import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import type { GpsStatus } from '@/device/location/gpsStatus';
import { positions } from '@/device/location/positions';
import { formatAccuracy } from '@/i18n/formatAccuracy';
import { gpsTexts } from '@/i18n/texts';
import { Notice } from '@/ui/Notice';
import { useLanguage, useTexts } from '@/ui/useTexts';

interface Props {
  status: GpsStatus;
  /** Where no point is placed, the crosshair is no help. */
  onlyObstacles?: boolean;
}

/** Says why the phone's position cannot be had, or is weak. Otherwise nothing. */
export function GpsNotice({ status, onlyObstacles }: Props): ReactElement | null {
  const t = useTexts(gpsTexts);
  const language = useLanguage();
  const withAdvice = (text: string): string => (onlyObstacles ? text : `${text} ${t.useCrosshair}`);
  if (status.kind === 'fix') {
    if (!status.weak || onlyObstacles) return null;
    return <Notice text={t.weak(formatAccuracy(status.fix.accuracyM!, language))} />;
  }
  if (status.kind === 'searching') {
    if (!status.inVain) return null;
    return <Notice icon={LocateOff} text={withAdvice(t.inVain)} />;
  }
  const { kind } = status;
  const { remedy } = positions;
  return (
    <Notice
      icon={LocateOff}
      text={withAdvice(t.obstacle[kind])}
      action={remedy && { label: t.remedy[kind], onPress: () => void remedy(kind) }}
    />
  );
}

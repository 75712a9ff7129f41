import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { formTexts, terms } from '@/i18n/texts';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { useTexts } from '@/ui/useTexts';
import { openPage } from './routes';

export function NeedsPoint({ trenchId }: { trenchId: string }): ReactElement {
  const t = useTexts(formTexts);
  const label = useTexts(terms).section.map;
  return (
    <Empty icon={MapPinPlus} title={t.needsPoint} text={t.needsPointHint}>
      <Button icon={MapIcon} label={label} onPress={() => openPage(trenchId, 'map')} />
    </Empty>
  );
}

import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { savePreference, type Preference } from '@/actions/preferences';
import { editorTexts } from '@/i18n/texts/editor';
import { LayerChoice } from '@/map/LayerChoice';
import type { MapHandle, MapLayer } from '@/map/MapViewProps';
import type { Position } from '@/trench/schema';
import { IconButton } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { useLanguage } from '@/ui/useTexts';
import { useAttempt } from '../../shared/useAction';
import { useCore, usePreference } from '../../shared/useCore';

export const layerPreference: Preference<MapLayer> = { key: 'mapLayer', fallback: 'streets' };

export function LayerButton({ map }: { map: MapHandle | null }): ReactElement {
  const core = useCore();
  const attempt = useAttempt();
  const language = useLanguage();
  const layer = usePreference(layerPreference);
  // The layers on offer depend on where the map is. The sheet is open while this is set.
  const [centre, setCentre] = useState<Position>();
  const title = editorTexts[language].layers;

  function choose(chosen: MapLayer): void {
    setCentre(undefined);
    void attempt(() => savePreference(core, layerPreference, chosen));
  }

  const open = async (): Promise<void> => setCentre((await map?.readCamera())?.centre);
  return (
    <>
      <IconButton kind="quiet" icon={Layers} label={title} onPress={open} />
      {centre && (
        <Sheet title={title} onClose={() => setCentre(undefined)}>
          <LayerChoice layer={layer} centre={centre} language={language} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

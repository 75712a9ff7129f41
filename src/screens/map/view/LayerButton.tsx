import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { savePreference, type Preference } from '@/actions/preferences';
import { editorTexts } from '@/i18n/texts';
import { LayerChoice } from '@/map/LayerChoice';
import type { MapLayer } from '@/map/MapViewProps';
import type { Position } from '@/trench/schema';
import { underlaysOf } from '@/trench/underlay';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { useLanguage } from '@/ui/useTexts';
import { useAttempt } from '../../shared/commands/useAction';
import { openPage } from '../../shared/navigation/routes';
import { useCore, usePreference } from '../../shared/state/useCore';
import { useEditor } from '../useEditor';

export const layerPreference: Preference<MapLayer> = {
  key: 'mapLayer',
  fallback: 'streets',
  schema: z.enum(['streets', 'satellite', 'topo', 'plain']),
};

export function LayerButton(): ReactElement {
  const { map, records, hiddenSiteMap, update } = useEditor();
  const core = useCore();
  const attempt = useAttempt();
  const language = useLanguage();
  const layer = usePreference(layerPreference);
  // The layers on offer depend on where the map is. The sheet is open while this is set.
  const [centre, setCentre] = useState<Position>();
  const t = editorTexts[language];
  const siteMapId = underlaysOf(records).at(-1)?.attachment.id;
  const hidesSiteMap = siteMapId === hiddenSiteMap;
  const open = async (): Promise<void> => setCentre((await map.readCamera()).centre);

  function closeAnd(command?: () => unknown): void {
    setCentre(undefined);
    command?.();
  }

  const choose = (chosen: MapLayer): void =>
    closeAnd(() => attempt(() => savePreference(core, layerPreference, chosen)));
  return (
    <>
      <Button kind="quiet" layout="icon" icon={Layers} label={t.layers} onPress={open} />
      {centre && (
        <Sheet title={t.layers} onClose={() => closeAnd()}>
          {siteMapId ? (
            <Button
              icon={hidesSiteMap ? Eye : EyeOff}
              label={hidesSiteMap ? t.showSiteMap : t.hideSiteMap}
              onPress={() =>
                closeAnd(() => update({ hiddenSiteMap: hidesSiteMap ? undefined : siteMapId }))
              }
            />
          ) : (
            <Button
              icon={MapIcon}
              label={t.pinSiteMap}
              onPress={() => closeAnd(() => openPage(records.trench.id, 'attachments'))}
            />
          )}
          <LayerChoice layer={layer} centre={centre} language={language} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { savePreference, type Preference } from '@/actions/preferences';
import { creditTexts, editorTexts, mapTexts } from '@/i18n/texts';
import type { CameraMoves, MapLayer } from '@/map/MapViewProps';
import { layersAt, layerShown, tileServices } from '@/map/tileServices';
import type { Position } from '@/trench/schema';
import { Button, IconButton, type ButtonProps } from '@/ui/Button';
import { Choices } from '@/ui/Choices';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useLanguage } from '@/ui/useTexts';
import { useAttempt } from '../../shared/commands/useAction';
import { useCore, usePreference } from '../../shared/state/useCore';

export const layerPreference: Preference<MapLayer> = {
  key: 'mapLayer',
  fallback: 'streets',
  schema: z.enum(['streets', 'satellite', 'topo', 'plain']),
};

interface Props extends Pick<ButtonProps, 'kind'> {
  map: CameraMoves;
  /** Stands above the layers. */
  command?: Pick<ButtonProps, 'icon' | 'label' | 'onPress'>;
}

export function LayerButton({ map, kind, command }: Props): ReactElement {
  const core = useCore();
  const attempt = useAttempt();
  const language = useLanguage();
  const layer = usePreference(layerPreference);
  // The layers on offer depend on where the map is. The sheet is open while this is set.
  const [centre, setCentre] = useState<Position>();
  const [t, title] = [mapTexts[language], editorTexts[language].layers];
  const open = async (): Promise<void> => setCentre((await map.readCamera()).centre);

  function closeAnd(next?: () => unknown): void {
    setCentre(undefined);
    next?.();
  }

  const choose = (chosen: MapLayer): void =>
    closeAnd(() => attempt(() => savePreference(core, layerPreference, chosen)));
  const creditOf = (value: MapLayer): string =>
    `${t.layer[value]}: ${tileServices[value]?.credit ?? creditTexts[language].overview}`;
  return (
    <>
      <IconButton kind={kind} icon={Layers} label={title} onPress={open} />
      {centre && (
        <Sheet title={title} onClose={() => closeAnd()}>
          {command && <Button {...command} onPress={() => closeAnd(command.onPress)} />}
          <Choices
            list
            label={t.showBeneath}
            choices={layersAt(centre).map((value) => ({ value, label: t.layer[value] }))}
            value={layerShown(layer, centre)}
            onChange={choose}
          />
          <Text variant="small" tone="pencil">
            {layersAt(centre).map(creditOf).join('\n')}
          </Text>
        </Sheet>
      )}
    </>
  );
}

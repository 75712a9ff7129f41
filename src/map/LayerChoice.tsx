import type { ReactElement } from 'react';
import type { Language } from '@/i18n/language';
import { creditTexts, mapTexts } from '@/i18n/texts';
import type { Position } from '@/trench/schema';
import { Choices } from '@/ui/Choices';
import { Text } from '@/ui/Text';
import type { MapLayer } from './MapViewProps';
import { layersAt, layerShown, tileServices } from './tileServices';

interface Props {
  layer: MapLayer;
  centre: Position;
  language: Language;
  onChange(layer: MapLayer): void;
}

export function LayerChoice({ layer, centre, language, onChange }: Props): ReactElement {
  const t = mapTexts[language];
  const layers = layersAt(centre);
  const creditOf = (value: MapLayer): string =>
    `${t.layer[value]}: ${tileServices[value]?.credit ?? creditTexts[language].overview}`;
  return (
    <>
      <Choices
        list
        label={t.showBeneath}
        choices={layers.map((value) => ({ value, label: t.layer[value] }))}
        value={layerShown(layer, centre)}
        onChange={onChange}
      />
      <Text variant="small" tone="pencil">
        {layers.map(creditOf).join('\n')}
      </Text>
    </>
  );
}

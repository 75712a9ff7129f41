import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { tapeTexts } from '@/i18n/texts/tape';
import { anchorName, cornerLetter } from '@/trench/names';
import type { Anchor } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Across } from '@/ui/Stack';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { Half } from './Half';
import { LengthField } from './LengthField';
import { anchorsOf, placesOf } from './readTape';
import type { TapeFieldsProps } from './TapeFieldsProps';

const readings = ['first', 'second'] as const;

export function DistanceFields({ editor, task, tried, set }: TapeFieldsProps): ReactElement {
  const { records } = editor;
  const t = useTexts(tapeTexts);
  const language = useLanguage();
  const [changing, setChanging] = useState<'first' | 'second'>();
  const places = placesOf(records, task);
  if (!places) return <Notice text={t.needsPlaces} />;
  const nameOf = (anchor: Anchor): string => anchorName(records, anchor, language);
  const markOf = (anchor: Anchor): string =>
    'corner' in anchor ? cornerLetter(anchor.corner) : nameOf(anchor);

  return (
    <>
      <Across>
        {readings.map((reading, i) => (
          <Half key={reading}>
            <Button
              layout="stacked"
              icon={ChevronDown}
              label={nameOf(places[i]!)}
              spokenLabel={t.changePlace(nameOf(places[i]!))}
              onPress={() => setChanging(reading)}
            />
            <LengthField
              label={t.distanceFrom(markOf(places[i]!))}
              tried={tried}
              value={task[reading].length}
              onChange={(length) => set({ [reading]: { from: places[i], length } })}
            />
          </Half>
        ))}
      </Across>
      <Choices
        label={t.sideOf(markOf(places[0]), markOf(places[1]))}
        choices={choicesOf(t.side)}
        value={task.side}
        onChange={(side) => set({ side })}
      />
      {changing && (
        <Sheet list title={t.measureFrom} onClose={() => setChanging(undefined)}>
          <FlashList
            data={anchorsOf(records)}
            renderItem={({ item: from }) => (
              <Row
                inset
                title={nameOf(from)}
                onPress={() => {
                  setChanging(undefined);
                  set({ [changing]: { ...task[changing], from } });
                }}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}

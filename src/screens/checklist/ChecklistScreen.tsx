import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { checklistTexts, terms } from '@/i18n/texts';
import { checklistOf, type ChecklistKey } from '@/trench/checklist';
import type { TrenchRecords } from '@/trench/records';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import { openPage, type PageParams, type TrenchPage } from '../shared/navigation/routes';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { ChecklistProgress } from './ChecklistProgress';

/** Where an item of the list is recorded. */
function editorOf(records: TrenchRecords, key: ChecklistKey): [TrenchPage, PageParams?] {
  const pipes = records.linearInstallations;
  switch (key) {
    case 'line':
      return ['map'];
    case 'water':
    case 'sewer':
    case 'drain':
    case 'cable':
      return ['installation', { type: key }];
    case 'connection':
    case 'chamber':
      return ['installation', { kind: key }];
    // These two are fields of a pipe, so they lead to one that is there before a new one.
    case 'fall':
      return [
        'installation',
        { record: pipes.find(({ type }) => type === 'drain')?.id, type: 'drain' },
      ];
    case 'warningTape':
      return [
        'installation',
        { record: (pipes.find((pipe) => pipe.warningTape === 'unknown') ?? pipes[0])?.id },
      ];
    case 'depth':
      return ['depth'];
    case 'photo':
      return ['photos'];
    case 'backfill':
      return ['backfill'];
  }
}

export function ChecklistScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const t = useTexts(checklistTexts);
  const items = checklistOf(records);
  return (
    <SectionScreen trench={trench} title={t.title}>
      <ChecklistProgress label={useTexts(terms).purpose[trench.purpose]} items={items} />
      <View>
        {items.map(({ key, count }) => (
          <Row
            key={key}
            leading={
              <Icon
                glyph={count ? SquareCheckBig : Square}
                tone={count ? 'blue' : 'pencil'}
                size={28}
              />
            }
            title={t.item[key]}
            details={[count ? t.recorded(count) : t.nothing]}
            onPress={() => openPage(trench.id, ...editorOf(records, key))}
          />
        ))}
      </View>
      <Text tone="pencil">{t.meaning}</Text>
    </SectionScreen>
  );
}

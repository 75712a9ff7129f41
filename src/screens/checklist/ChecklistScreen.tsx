import Square from 'lucide-react-native/icons/square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { checklistTexts } from '@/i18n/texts/checklist';
import { terms } from '@/i18n/texts/terms';
import { checklistOf } from '@/trench/checklist';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useTexts } from '@/ui/useTexts';
import { openPage } from '../shared/routes';
import { SectionScreen } from '../shared/SectionScreen';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { ChecklistProgress } from './ChecklistProgress';
import { editorOf } from './editorOf';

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

import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { formTexts } from '@/i18n/texts/forms';
import { terms } from '@/i18n/texts/terms';
import { inPointOrder } from '@/trench/layout';
import { pointName } from '@/trench/names';
import type { Depth } from '@/trench/schema';
import { List } from '@/ui/List';
import { Tag } from '@/ui/Tag';
import { useLanguage } from '@/ui/useTexts';
import { DepthRow } from '../shared/DepthRow';
import { openPage } from '../shared/routes';
import { SectionScreen } from '../shared/SectionScreen';
import type { TrenchScreenProps } from '../shared/trenchRoute';

export function DepthsScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const language = useLanguage();
  const t = formTexts[language].depth;

  function row(depth: Depth): ReactElement {
    return (
      <DepthRow
        inset
        leading={<Tag label={pointName(records, depth.pointId)} />}
        records={records}
        depth={depth}
        onPress={() => openPage(trench.id, 'depth', { record: depth.id })}
      />
    );
  }

  return (
    <SectionScreen
      trench={trench}
      title={terms[language].section.depths}
      body="fill"
      add={{ label: t.add, onPress: () => openPage(trench.id, 'depth') }}
    >
      <List
        rows={inPointOrder(records, records.depths)}
        row={row}
        empty={{ icon: Ruler, title: t.none, text: t.noneHint }}
      />
    </SectionScreen>
  );
}

import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { joined } from '@/i18n/format';
import { checklistTexts } from '@/i18n/texts/checklist';
import { terms } from '@/i18n/texts/terms';
import { trenchTexts } from '@/i18n/texts/trenches';
import { checklistOf } from '@/trench/checklist';
import { Button, IconButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Pane, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useLanguage } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { ChecklistProgress } from '../checklist/ChecklistProgress';
import { goBack, openPage } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useEntitled } from '../shared/useCore';
import { EntitlementNotice } from '../subscription/EntitlementNotice';
import { useTrenchListPane } from '../trenchList/useTrenchListPane';
import { UnfinishedNotice } from '../unfinished/UnfinishedNotice';
import { Glance } from './Glance';
import { Summary } from './Summary';
import { Tiles } from './Tiles';
import { TrenchActions, UndoAndRedo } from './TrenchActions';

export function OverviewScreen(props: TrenchScreenProps): ReactElement {
  const { records } = props;
  const { trench } = records;
  const language = useLanguage();
  const t = terms[language];
  const wide = useWide();
  const list = useTrenchListPane(trench.id);
  return (
    <Screen
      title={trench.name}
      subtitle={joined(
        [
          trench.example && t.example,
          trench.copiedAt && t.copy,
          t.status[trench.status],
          t.count.points(records.points.length),
        ],
        ' · ',
      )}
      onBack={goBack}
      beside={wide && <Pane {...list} />}
      actions={
        <IconButton
          kind="quiet"
          icon={Pencil}
          label={trenchTexts[language].editDetails}
          disabled={!useEntitled()}
          onPress={() => openPage(trench.id, 'details')}
        />
      }
      footer={
        <Button
          kind="main"
          icon={MapIcon}
          label={t.section.map}
          onPress={() => openPage(trench.id, 'map')}
        />
      }
    >
      {!wide && <EntitlementNotice />}
      <UnfinishedNotice records={records} />
      <Glance records={records} />
      <Tiles records={records} />
      <ChecklistProgress label={checklistTexts[language].title} items={checklistOf(records)} />
      <UndoAndRedo {...props} />
      <Summary records={records} />
      {!!trench.note && (
        <Field label={t.field.siteNote}>
          <Text>{trench.note}</Text>
        </Field>
      )}
      <TrenchActions records={records} />
    </Screen>
  );
}

import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { formatDate, formatDay, joined } from '@/i18n/format';
import { checklistTexts, terms, trenchTexts } from '@/i18n/texts';
import { checklistOf } from '@/trench/checklist';
import { trenchLength } from '@/trench/lengths';
import { lengthText } from '@/trench/planWording';
import type { TrenchRecords } from '@/trench/records';
import { Button, IconButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Pane, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TitleBlock } from '@/ui/TitleBlock';
import { useLanguage } from '@/ui/useTexts';
import { useWide } from '@/ui/useWide';
import { ChecklistProgress } from '../checklist/ChecklistProgress';
import { goBack, openPage } from '../shared/navigation/routes';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useEntitled } from '../shared/state/useCore';
import { EntitlementNotice } from '../subscription/EntitlementNotice';
import { useTrenchListPane } from '../trenchList/useTrenchListPane';
import { UnfinishedNotice } from '../unfinished/UnfinishedNotice';
import { Glance } from './Glance';
import { Tiles } from './Tiles';
import { TrenchActions, UndoAndRedo } from './TrenchActions';

function Summary({ records }: { records: TrenchRecords }): ReactElement {
  const { trench } = records;
  const language = useLanguage();
  const { field, purpose } = terms[language];
  return (
    <TitleBlock
      facts={[
        { label: field.purpose, value: purpose[trench.purpose] },
        { label: field.line, value: lengthText(trenchLength(records), language) },
        { label: field.address, value: trench.address },
        { label: field.propertyNo, value: trench.propertyNo },
        { label: field.jobRef, value: trench.jobRef },
        { label: field.caseNo, value: trench.caseNo },
        { label: field.filledOn, value: trench.filledOn && formatDay(trench.filledOn, language) },
        { label: trenchTexts[language].lastEdit, value: formatDate(trench.updatedAt, language) },
      ]}
    />
  );
}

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

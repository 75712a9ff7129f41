import ListChecks from 'lucide-react-native/icons/list-checks';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { linearStyles } from '@/drawing/installationStyle';
import { formatDay, joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { formTexts, terms } from '@/i18n/texts';
import { formatFall } from '@/trench/fall';
import { inPointOrder, laidLine } from '@/trench/layout';
import { lineName, nameInTrench, pointName, type Installation } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { LinearInstallation } from '@/trench/schema';
import { crossingText } from '@/trench/wording';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { Tag } from '@/ui/Tag';
import { useLanguage } from '@/ui/useTexts';
import { openPage } from '../shared/navigation/routes';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useEntitled } from '../shared/state/useCore';

function describePipe(
  records: TrenchRecords,
  pipe: LinearInstallation,
  language: Language,
): string[] {
  const { field, warningTape } = terms[language];
  const t = formTexts[language].installation;
  const line = laidLine(records, pipe.wholeLineId ?? '')?.line;
  const fall = formatFall(pipe, language);
  const facts = [
    line
      ? t.wholeOf(lineName(line, language))
      : `${pointName(records, pipe.fromPointId)}–${pointName(records, pipe.toPointId)}`,
    fall && `${field.fall} ${fall}`,
    `${field.warningTape}: ${warningTape[pipe.warningTape]}`,
    pipe.laidOn && t.laid(formatDay(pipe.laidOn, language)),
  ];
  return [
    joined(facts, ' · '),
    ...pipe.changes.map(({ pointId, note }) => `${pointName(records, pointId)}: ${note}`),
  ];
}

export function InstallationsScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const language = useLanguage();
  const { installation: t, pipes } = formTexts[language];
  const entitled = useEntitled();

  function row(installation: Installation): ReactElement {
    const linear = 'type' in installation;
    const tag = linear
      ? {
          label: terms[language].linearCode[installation.type],
          stripe: linearStyles[installation.type].color,
        }
      : { label: pointName(records, installation.pointId) };
    return (
      <Row
        inset
        leading={<Tag {...tag} />}
        title={nameInTrench(records, installation, language)}
        details={[
          ...(linear
            ? describePipe(records, installation, language)
            : [crossingText(installation, language)]),
          installation.note,
        ]}
        onPress={() => openPage(trench.id, 'installation', { record: installation.id })}
      />
    );
  }

  return (
    <SectionScreen
      trench={trench}
      title={terms[language].section.installations}
      body="fill"
      add={{ label: t.add, onPress: () => openPage(trench.id, 'installation') }}
      footer={
        <Button
          icon={ListChecks}
          label={pipes.add}
          disabled={!entitled}
          onPress={() => openPage(trench.id, 'pipes')}
        />
      }
    >
      <List
        rows={[
          ...records.linearInstallations,
          ...inPointOrder(records, records.pointInstallations),
        ]}
        empty={{ icon: Waypoints, title: t.none, text: t.noneHint }}
        row={row}
      />
    </SectionScreen>
  );
}

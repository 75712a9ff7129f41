import type { ReactElement } from 'react';
import { linearStyles } from '@/drawing/installationStyle';
import { joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { formTexts } from '@/i18n/texts/forms';
import { terms } from '@/i18n/texts/terms';
import { formatFall } from '@/trench/fall';
import { laidLine } from '@/trench/layout';
import { installationName, lineName, pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { LinearInstallation, PointInstallation } from '@/trench/schema';
import { Row } from '@/ui/Row';
import { Tag } from '@/ui/Tag';
import { useLanguage } from '@/ui/useTexts';
import { openPage } from '../shared/routes';

function describePipe(
  records: TrenchRecords,
  pipe: LinearInstallation,
  language: Language,
): string[] {
  const { field, warningTape } = terms[language];
  const line = laidLine(records, pipe.wholeLineId ?? '')?.line;
  const fall = formatFall(pipe, language);
  const facts = [
    line
      ? formTexts[language].installation.wholeOf(lineName(line, language))
      : `${pointName(records, pipe.fromPointId)}–${pointName(records, pipe.toPointId)}`,
    fall && `${field.fall} ${fall}`,
    `${field.warningTape}: ${warningTape[pipe.warningTape]}`,
  ];
  return [
    joined(facts, ' · '),
    ...pipe.changes.map(({ pointId, note }) => `${pointName(records, pointId)}: ${note}`),
  ];
}

interface Props {
  records: TrenchRecords;
  installation: LinearInstallation | PointInstallation;
}

export function InstallationRow({ records, installation }: Props): ReactElement {
  const language = useLanguage();
  const linear = 'type' in installation;
  const code = linear
    ? terms[language].linearCode[installation.type]
    : pointName(records, installation.pointId);
  return (
    <Row
      inset
      leading={
        <Tag label={code} stripe={linear ? linearStyles[installation.type].color : undefined} />
      }
      title={installationName(installation, language)}
      details={[
        ...(linear ? describePipe(records, installation, language) : []),
        installation.note,
      ]}
      onPress={() => openPage(records.trench.id, 'installation', { record: installation.id })}
    />
  );
}

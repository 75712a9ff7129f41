import type { ReactElement } from 'react';

import type { Language } from '@/i18n/language';
import { laidLine, layoutOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import { linearInstallationSchema, pointInstallationSchema, type Point } from '@/trench/schema';
import { useLanguage } from '@/ui/useTexts';
import { RecordGone } from '../shared/RecordGone';
import type { PageParams } from '../shared/routes';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useSubject } from '../shared/useSubject';
import { InstallationEditor } from './InstallationEditor';
import { installationValues, type InstallationValues } from './installationForm';

/** A new one runs the whole of the line it was begun from, or else of the main line. */
function blankValues(
  records: TrenchRecords,
  params: PageParams,
  point: Point | undefined,
  language: Language,
): InstallationValues {
  const laid = (params.point && laidLine(records, point!.lineId)) || layoutOf(records).lines[0];
  const start = {
    type: linearInstallationSchema.shape.type.safeParse(params.type).data,
    kind: pointInstallationSchema.shape.kind.safeParse(params.kind).data,
    pointId: point?.id,
    wholeLineId: laid?.line.id,
    fromPointId: laid?.path[0]?.id,
    toPointId: laid?.points.at(-1)?.id,
  };
  const atPoint = !params.type && (params.kind ?? params.point);
  return installationValues(atPoint ? 'point' : 'linear', start, language);
}

export function InstallationScreen(props: TrenchScreenProps): ReactElement {
  const { records, params } = props;
  const language = useLanguage();
  const all = [...records.linearInstallations, ...records.pointInstallations];
  const { record, point, gone } = useSubject(props, all);
  if (gone) return <RecordGone {...props} />;
  const initial = record
    ? installationValues('type' in record ? 'linear' : 'point', record, language)
    : blankValues(records, params, point, language);
  return <InstallationEditor records={records} params={params} edited={record} initial={initial} />;
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { terms } from '@/i18n/texts/terms';
import { routeOf } from '@/trench/layout';
import { anchorName, installationName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';
import { Row } from '@/ui/Row';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { openPage } from '../../shared/routes';

/** Everything recorded at a point or passing it. Each row opens its record. */
export function PointRecords(props: { records: TrenchRecords; point: Point }): ReactElement {
  const { records, point } = props;
  const language = useLanguage();
  const t = useTexts(terms);
  const trenchId = records.trench.id;
  const here = ({ pointId }: { pointId: string }): boolean => pointId === point.id;
  const pipes = records.linearInstallations.filter((pipe) =>
    routeOf(records, pipe).includes(point),
  );
  const photos = records.photos.filter(here);
  const metres = (distanceM: number): string => `${formatNumber(distanceM, language)} m`;

  return (
    <>
      <View>
        {records.depths.filter(here).map((depth) => {
          const pipe = records.linearInstallations.find(({ id }) => id === depth.installationId);
          return (
            <Row
              key={depth.id}
              title={t.depthReference[depth.reference]}
              details={[pipe && installationName(pipe, language), depth.note]}
              figure={`${depth.depthCm} cm`}
              onPress={() => openPage(trenchId, 'depth', { record: depth.id })}
            />
          );
        })}
        {[...records.pointInstallations.filter(here), ...pipes].map((each) => (
          <Row
            key={each.id}
            title={installationName(each, language)}
            details={'changes' in each ? each.changes.filter(here).map((c) => c.note) : [each.note]}
            onPress={() => openPage(trenchId, 'installation', { record: each.id })}
          />
        ))}
        {point.ties?.map((tie, index) => (
          <Row
            key={index}
            title={tie.from}
            figure={metres(tie.distanceM)}
            onPress={() => openPage(trenchId, 'ties', { point: point.id })}
          />
        ))}
        {point.measurements?.map(({ from, distanceM }, index) => (
          <Row key={index} title={anchorName(records, from, language)} figure={metres(distanceM)} />
        ))}
      </View>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatTaped } from '@/i18n/format';
import { pipesAt } from '@/trench/depths';
import { nameInTrench } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Point } from '@/trench/schema';
import { Row } from '@/ui/Row';
import { useLanguage } from '@/ui/useTexts';
import { DepthRow } from '../../depths/DepthRow';
import { PipeSwatch } from '../../installations/PipeName';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { openPage } from '../../shared/navigation/routes';

/** Everything recorded at a point or passing it. Each row opens its record. */
export function PointRecords(props: { records: TrenchRecords; point: Point }): ReactElement {
  const { records, point } = props;
  const language = useLanguage();
  const trenchId = records.trench.id;
  const here = ({ pointId }: { pointId: string }): boolean => pointId === point.id;
  const pipes = pipesAt(records, point.id);
  const photos = records.photos.filter(here);
  const openTies = (): void => openPage(trenchId, 'ties', { point: point.id });

  return (
    <>
      <View>
        {records.depths.filter(here).map((depth) => (
          <DepthRow
            key={depth.id}
            records={records}
            depth={depth}
            onPress={() => openPage(trenchId, 'depth', { record: depth.id })}
          />
        ))}
        {[...records.pointInstallations.filter(here), ...pipes].map((each) => (
          <Row
            key={each.id}
            title={nameInTrench(records, each, language)}
            leading={'type' in each && <PipeSwatch type={each.type} />}
            details={'changes' in each ? each.changes.filter(here).map((c) => c.note) : [each.note]}
            onPress={() => openPage(trenchId, 'installation', { record: each.id })}
          />
        ))}
        {point.ties?.map(({ from, distanceM }, index) => (
          <Row
            key={index}
            title={from}
            figure={`${formatTaped(distanceM, language)} m`}
            onPress={openTies}
          />
        ))}
      </View>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
    </>
  );
}

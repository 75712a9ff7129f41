import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { addNextPoint } from '@/actions/nextPoint';
import type { WaitingPhoto } from '@/actions/photos/inbox';
import { askAtFirstPoint, moveWaiting, saveAtPoints } from '@/actions/photos/saving';
import { listTrenches } from '@/actions/readTrench';
import { camera } from '@/device/camera';
import { controlTexts, photoTexts, terms } from '@/i18n/texts';
import type { TrenchSummary } from '@/storage/trenchList';
import { nearest } from '@/trench/geometry';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { useLanguage } from '@/ui/useTexts';
import { askIfFar } from '../placing/askIfFar';
import { useAction } from '../shared/commands/useAction';
import { GpsBadge } from '../shared/gps/GpsBadge';
import { currentFix, useFix, useGps } from '../shared/gps/useGps';
import { openPage } from '../shared/navigation/routes';
import { useCore } from '../shared/state/useCore';
import { HeldPhotoSheet } from './HeldPhotoSheet';
import { nearbyPoint, PhotoPointPicker } from './PhotoPointPicker';
import { pointsInTurn, PointsOfPhotos, type PointIds } from './PointsOfPhotos';
import { useAnnounce } from './useSaving';

const TRENCHES_OFFERED = 30;

interface Props {
  records: TrenchRecords;
  photos: readonly WaitingPhoto[];
}

/** For photos that were found with no word of their trench. */
function OtherTrenches({ records, photos }: Props): ReactElement {
  const core = useCore();
  const t = photoTexts[useLanguage()];
  const { run } = useAction();
  const [others, setOthers] = useState<TrenchSummary[]>();
  async function list(): Promise<void> {
    const latest = await listTrenches(core, { limit: TRENCHES_OFFERED });
    setOthers(latest.filter(({ trench }) => trench.id !== records.trench.id));
  }
  const action = others ? undefined : { label: t.otherTrench, onPress: () => run(list) };
  return (
    <>
      <Notice text={t.found(photos.length)} action={action} />
      {others?.map(({ trench: { id, name } }) => (
        <Row key={id} title={name} onPress={() => run(() => moveWaiting(core, photos, id))} />
      ))}
    </>
  );
}

export function WhichPointSheet({ records, photos }: Props): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const t = photoTexts[language];
  const { run } = useAction();
  const announce = useAnnounce();
  const status = useGps();
  const [chosen, setChosen] = useState<PointIds>({});
  const { points, trench } = records;
  const here = useFix();
  const likeliest = here ? nearest(points, here)?.item : points.at(-1);
  // Several are listed from the start of the line, unless the phone is at a point.
  const isSeveral = photos.length > 1;
  const first = isSeveral ? (nearbyPoint(points, here) ?? points[0]) : likeliest;
  const pointIds = first && pointsInTurn(photos, first.id, chosen);
  const choose = (photoId: string, pointId: string): void =>
    setChosen({ ...chosen, [photoId]: pointId });

  async function saveAtNewPoint(): Promise<void> {
    const fix = currentFix();
    if (!fix) return;
    await askIfFar(records, fix, language);
    const point = await addNextPoint(core, trench.id, { ...fix, source: 'gps' });
    announce(await saveAtPoints(core, camera, pointsInTurn(photos, point.id, {})));
  }

  function openMap(): void {
    askAtFirstPoint(core, trench.id, photos);
    openPage(trench.id, 'map');
  }

  const listed = pointIds && {
    records,
    photos: photos.map(({ id, cleanPath }) => ({ id, filePath: cleanPath })),
    pointIds,
    onChoose: choose,
  };
  return (
    <HeldPhotoSheet
      title={t.whichPoint(photos.length)}
      trenchName={trench.name}
      photos={photos}
      list={
        listed && isSeveral
          ? (ending) => <PointsOfPhotos {...listed}>{ending}</PointsOfPhotos>
          : undefined
      }
      footer={
        <>
          {here && !nearbyPoint(points, here) && Object.keys(chosen).length === 0 && (
            <Button
              kind={pointIds ? 'plain' : 'main'}
              icon={MapPinPlus}
              label={t.saveAtNewPoint}
              onPress={() => run(saveAtNewPoint)}
            />
          )}
          {pointIds ? (
            <Button
              kind="main"
              icon={Check}
              label={controlTexts[language].save}
              onPress={() => run(() => saveAtPoints(core, camera, pointIds).then(announce))}
            />
          ) : (
            !here && <Button kind="main" icon={MapIcon} label={t.openMap} onPress={openMap} />
          )}
        </>
      }
    >
      {photos.some((photo) => photo.found) && <OtherTrenches records={records} photos={photos} />}
      {photos.some((photo) => photo.pointId) && <Notice text={t.pointGone} />}
      {pointIds && !isSeveral && (
        <PhotoPointPicker
          label={terms[language].field.point}
          records={records}
          here={here}
          value={pointIds[photos[0]!.id]}
          onChange={(pointId) => choose(photos[0]!.id, pointId)}
        />
      )}
      {!pointIds && !here && <Notice text={t.noPointYet} />}
      {(here || status.kind === 'searching') && <GpsBadge status={status} />}
    </HeldPhotoSheet>
  );
}

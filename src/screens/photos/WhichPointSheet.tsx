import Check from 'lucide-react-native/icons/check';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState, type ReactElement } from 'react';
import { changeWaiting, type WaitingPhoto } from '@/actions/photos/inbox';
import { controlTexts } from '@/i18n/texts/controls';
import { photoTexts } from '@/i18n/texts/photos';
import { terms } from '@/i18n/texts/terms';
import { nearest } from '@/trench/geometry';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { holdTaps } from '@/ui/Touch';
import { useLanguage } from '@/ui/useTexts';
import { GpsBadge } from '../shared/GpsBadge';
import { openPage } from '../shared/routes';
import { useAction } from '../shared/useAction';
import { useCore } from '../shared/useCore';
import { useGps } from '../shared/useGps';
import { addPointHere } from './addPointHere';
import { HeldPhotoSheet } from './HeldPhotoSheet';
import { nearbyPoint } from './nearbyPoint';
import { PhotoPointPicker } from './PhotoPointPicker';
import { putOff, saveWaitingPhotos } from './saveWaitingPhotos';

interface Props {
  records: TrenchRecords;
  photos: readonly WaitingPhoto[];
}

export function WhichPointSheet({ records, photos }: Props): ReactElement {
  const core = useCore();
  const language = useLanguage();
  const t = photoTexts[language];
  const { run } = useAction();
  const { status, currentFix } = useGps();
  const [chosenId, setChosenId] = useState<string>();
  const { points, trench } = records;
  const ids = photos.map(({ id }) => id);
  const here = status.kind === 'fix' ? status.fix : undefined;
  const pointId = chosenId ?? (here ? nearest(points, here)?.item : points.at(-1))?.id;

  async function saveAt(id: string): Promise<void> {
    await changeWaiting(core, photos, { pointId: id });
    holdTaps();
    putOff(ids);
    await saveWaitingPhotos(core, ids, language);
  }

  async function saveAtNewPoint(): Promise<void> {
    const fix = currentFix();
    if (fix) await saveAt((await addPointHere(core, records, fix)).id);
  }

  function openMap(): void {
    putOff(ids);
    openPage(trench.id, 'map');
    const stop = core.state.subscribe(({ trenches }) => {
      if (!trenches.get(trench.id)?.records.points.length) return;
      stop();
      void saveWaitingPhotos(core, ids, language);
    });
  }

  return (
    <HeldPhotoSheet
      title={t.whichPoint(photos.length)}
      trenchName={trench.name}
      photos={photos}
      footer={
        <>
          {here && !nearbyPoint(points, here) && (
            <Button
              kind={pointId ? 'plain' : 'main'}
              icon={MapPinPlus}
              label={t.saveAtNewPoint}
              onPress={() => run(saveAtNewPoint)}
            />
          )}
          {pointId ? (
            <Button
              kind="main"
              icon={Check}
              label={controlTexts[language].save}
              onPress={() => run(() => saveAt(pointId))}
            />
          ) : (
            !here && <Button kind="main" icon={MapIcon} label={t.openMap} onPress={openMap} />
          )}
        </>
      }
    >
      {photos.some((photo) => photo.pointId) && <Notice text={t.pointGone} />}
      {pointId ? (
        <PhotoPointPicker
          label={terms[language].field.point}
          records={records}
          here={here}
          value={pointId}
          onChange={setChosenId}
        />
      ) : (
        !here && <Notice text={t.noPointYet} />
      )}
      {(here || status.kind === 'searching') && <GpsBadge status={status} />}
    </HeldPhotoSheet>
  );
}

import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { editPhotos } from '@/actions/photos';
import { controlTexts, photoTexts, terms } from '@/i18n/texts';
import { pointName } from '@/trench/names';
import type { TrenchRecords } from '@/trench/records';
import type { Photo } from '@/trench/schema';
import { Button } from '@/ui/Button';
import { Choices, choicesOf } from '@/ui/Choices';
import { Sheet } from '@/ui/Sheet';
import { useTexts } from '@/ui/useTexts';
import { useRecording } from '../shared/commands/useRecording';
import { useCore } from '../shared/state/useCore';
import { pointsInTurn, PointsOfPhotos, type PointIds } from './PointsOfPhotos';

interface Props {
  records: TrenchRecords;
  /** One or more, that came in together. */
  photos: readonly Photo[];
}

function MoveSheet({ records, photos, onClose }: Props & { onClose(): void }): ReactElement {
  const core = useCore();
  const [t, { save }] = [useTexts(photoTexts), useTexts(controlTexts)];
  const { record } = useRecording(records);
  const turns = photos.filter(({ pointId }, i) => pointId !== photos[i - 1]?.pointId);
  const [chosen, setChosen] = useState<PointIds>(() =>
    Object.fromEntries(turns.map(({ id, pointId }) => [id, pointId])),
  );
  const pointIds = pointsInTurn(photos, photos[0]!.pointId, chosen);

  async function move(): Promise<void> {
    const moved = photos.filter(({ id, pointId }) => pointIds[id] !== pointId);
    const changes = moved.map(({ id }) => ({ id, pointId: pointIds[id]! }));
    if (moved.length === 0 || (await record(() => editPhotos(core, records.trench.id, changes)))) {
      onClose();
    }
  }

  return (
    <Sheet
      list
      title={t.whichPoint(photos.length)}
      onClose={onClose}
      footer={<Button kind="main" icon={Check} label={save} onPress={move} />}
    >
      <PointsOfPhotos
        records={records}
        photos={photos}
        pointIds={pointIds}
        onChoose={(photoId, pointId) => setChosen({ ...chosen, [photoId]: pointId })}
      />
    </Sheet>
  );
}

/** What can be said of the newest photos in one tap, and the way to give each a point of its own. */
export function JustSaved({ records, photos }: Props): ReactElement {
  const core = useCore();
  const t = useTexts(photoTexts);
  const { record } = useRecording(records);
  const [moving, setMoving] = useState(false);
  const [{ pointId, stage: firstStage }] = photos as [Photo];
  const stage = photos.every((photo) => photo.stage === firstStage) ? firstStage : undefined;

  function tell(chosen: Photo['stage']): void {
    const changes = photos.map(({ id }) => ({ id, stage: chosen === stage ? undefined : chosen }));
    void record(() => editPhotos(core, records.trench.id, changes));
  }

  return (
    <>
      <Choices
        label={t.stageOfNew(photos.length, pointName(records, pointId))}
        choices={choicesOf(useTexts(terms).stage)}
        value={stage}
        onChange={tell}
      />
      {photos.length > 1 && records.points.length > 1 && (
        <Button icon={MapPin} label={t.choosePoints} onPress={() => setMoving(true)} />
      )}
      {moving && <MoveSheet records={records} photos={photos} onClose={() => setMoving(false)} />}
    </>
  );
}

import chunk from 'lodash/chunk';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Clock from 'lucide-react-native/icons/clock';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { FlatList, Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { inboxPreference, waitingIn } from '@/actions/photos/inbox';
import { saveWaiting } from '@/actions/photos/saving';
import { camera } from '@/device/camera';
import { photoTexts, terms } from '@/i18n/texts';
import { inPointOrder, layoutOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';
import { useTextScale } from '@/ui/textScale';
import { size, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { currentFix, useFix } from '../shared/gps/useGps';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore, useEntitled, usePreference } from '../shared/state/useCore';
import { JustSaved } from './JustSaved';
import { nearbyPoint, PhotoPointPicker } from './PhotoPointPicker';
import { PhotoTile } from './PhotoTile';
import { usePhotoCapture } from './usePhotoCapture';
import { useAnnounce, useSaving } from './useSaving';

/** A tile is at least this wide and high. */
const TILE_DP = 160;
/** The least that the title and the buttons take of the screen's height. */
const AROUND_LIST_DP = 210;

/** Follows the phone's position by itself, so that a new fix does not draw the gallery again. */
function NextPhotoPoint(props: {
  records: TrenchRecords;
  chosenId: string | undefined;
  onChange(pointId: string): void;
}): ReactElement {
  const here = useFix();
  return (
    <PhotoPointPicker
      label={useTexts(photoTexts).nextGoesTo}
      records={props.records}
      here={here}
      value={props.chosenId ?? nearbyPoint(props.records.points, here)?.id}
      onChange={props.onChange}
    />
  );
}

/** The trench's photos that are being saved, or that the user put off. */
function WaitingNotice({ trenchId }: { trenchId: string }): ReactElement | null {
  const core = useCore();
  const t = useTexts(photoTexts);
  const announce = useAnnounce();
  const { savingIds } = useSaving();
  const ids = waitingIn(usePreference(inboxPreference), trenchId).map(({ id }) => id);
  if (ids.length === 0) return null;
  if (savingIds.length > 0) {
    return <Notice tone="quiet" icon={Clock} text={t.saving(savingIds.length)} />;
  }
  const onPress = (): unknown => saveWaiting(core, camera, ids).then(announce);
  return (
    <Notice icon={Clock} text={t.notSaved(ids.length)} action={{ label: t.saveNow, onPress }} />
  );
}

export function PhotosScreen({ records, params }: TrenchScreenProps): ReactElement {
  const t = useTexts(photoTexts);
  const entitled = useEntitled();
  const { takePhoto, chooseFromLibrary, cameraAllowed } = usePhotoCapture(records);
  const [chosen, setChosen] = useState(params.point);
  const [newFrom, setNewFrom] = useState<ReadonlySet<string>>();
  const { width, height } = useWindowDimensions();
  const tileDp = TILE_DP * useTextScale();
  const columns = Math.max(1, Math.floor(width / tileDp));
  const { trench, points } = records;
  const photos = inPointOrder(records, records.photos);
  const chosenId = chosen && layoutOf(records).pointById.get(chosen)?.id;
  const justSaved = newFrom ? records.photos.filter(({ id }) => !newFrom.has(id)) : [];

  // A choice holds until a picture has come, and cannot catch a later one taken further along.
  const capture = (open: typeof takePhoto) => async (): Promise<void> => {
    const outcomes = await open(chosenId ?? nearbyPoint(points, currentFix())?.id);
    if (outcomes.every(({ kind }) => kind === 'refused')) return;
    setChosen((now) => (now === chosen ? undefined : now));
    setNewFrom(new Set(records.photos.map(({ id }) => id)));
  };
  const library = { label: t.chooseFromLibrary, icon: Images, onPress: capture(chooseFromLibrary) };

  const header = (
    <Stack style={styles.header}>
      {entitled && !cameraAllowed && (
        <Notice
          icon={CameraOff}
          text={t.cameraDenied}
          action={{ label: t.openSettings, onPress: () => Linking.openSettings() }}
        />
      )}
      {entitled && points.length > 0 && (
        <NextPhotoPoint records={records} chosenId={chosenId} onChange={setChosen} />
      )}
      {entitled && justSaved.length > 0 && <JustSaved records={records} photos={justSaved} />}
    </Stack>
  );

  return (
    <SectionScreen
      title={useTexts(terms).section.photos}
      trench={trench}
      body="fill"
      add={
        cameraAllowed ? { label: t.takePhoto, icon: Camera, onPress: capture(takePhoto) } : library
      }
      footer={
        <>
          <WaitingNotice trenchId={trench.id} />
          {cameraAllowed && <Button {...library} disabled={!entitled} />}
        </>
      }
    >
      {/* Not FlashList, which measures its way to the first screenful in six passes. */}
      <FlatList
        // With `numColumns`, turning the phone would have to mount the list and its header anew.
        data={chunk(photos, columns)}
        renderItem={({ item }) => (
          <View style={styles.row}>
            {item.map((photo) => (
              <View key={photo.id} style={{ width: `${100 / columns}%` }}>
                <PhotoTile labelled photo={photo} style={styles.tile} />
              </View>
            ))}
          </View>
        )}
        initialNumToRender={Math.ceil((height - AROUND_LIST_DP) / tileDp)}
        maxToRenderPerBatch={2}
        windowSize={3}
        ListHeaderComponent={header}
        ListEmptyComponent={<Empty icon={Camera} title={t.noPhotos} text={t.noPhotosHint} />}
        contentContainerStyle={styles.list}
      />
    </SectionScreen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.m },
  header: { padding: space.xs, maxWidth: size.column },
  row: { flexDirection: 'row' },
  tile: { margin: space.xs },
});

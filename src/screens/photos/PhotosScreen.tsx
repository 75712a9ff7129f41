import { FlashList } from '@shopify/flash-list';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useMemo, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, useWindowDimensions } from 'react-native';
import { photoTexts } from '@/i18n/texts/photos';
import { terms } from '@/i18n/texts/terms';
import { inPointOrder } from '@/trench/layout';
import { Button } from '@/ui/Button';
import { Empty } from '@/ui/Empty';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';
import { useTextScale } from '@/ui/textScale';
import { size, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { SectionScreen } from '../shared/SectionScreen';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { useEntitled } from '../shared/useCore';
import { currentFix } from '../shared/useGps';
import { nearbyPoint } from './nearbyPoint';
import { NextPhotoPoint } from './NextPhotoPoint';
import { PhotoTile } from './PhotoTile';
import { usePhotoCapture } from './usePhotoCapture';
import { WaitingNotice } from './WaitingNotice';

const TILE_WIDTH = 160;

export function PhotosScreen({ records, params }: TrenchScreenProps): ReactElement {
  const t = useTexts(photoTexts);
  const entitled = useEntitled();
  const { takePhoto, chooseFromLibrary, cameraAllowed } = usePhotoCapture(records);
  const [chosenId, setChosenId] = useState(params.point);
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const photos = useMemo(() => inPointOrder(records, records.photos), [records]);
  const { trench, points } = records;

  // A choice holds for one capture, so it cannot catch a later photo taken further along.
  const capture = (open: typeof takePhoto) => async (): Promise<void> => {
    await open(chosenId ?? nearbyPoint(points, currentFix())?.id);
    setChosenId((now) => (now === chosenId ? undefined : now));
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
        <NextPhotoPoint records={records} chosenId={chosenId} onChange={setChosenId} />
      )}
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
      <FlashList
        data={photos}
        numColumns={Math.max(1, Math.floor(width / (TILE_WIDTH * textScale)))}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => <PhotoTile labelled photo={item} style={styles.tile} />}
        // About one row ahead. The default draws twice what is in sight before the screen opens.
        drawDistance={60}
        maintainVisibleContentPosition={{ disabled: true }}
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
  tile: { margin: space.xs },
});

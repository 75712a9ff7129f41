import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { photoTexts } from '@/i18n/texts/photos';
import { useTexts } from '@/ui/useTexts';
import { usePhotoCapture } from '../../photos/usePhotoCapture';
import { openPage } from '../../shared/routes';
import { useEditor } from '../useEditor';
import { Tool } from './Tool';

/** Depth, Photo and Installation for one point, each one tap away. */
export function PointTools({ pointId }: { pointId: string }): ReactElement {
  const { records, entitled } = useEditor();
  const t = useTexts(photoTexts);
  const { takePhoto, chooseFromLibrary, cameraAllowed } = usePhotoCapture(records);
  const open = (page: 'depth' | 'installation') => (): void =>
    openPage(records.trench.id, page, { point: pointId });
  const photo = cameraAllowed
    ? { icon: Camera, onPress: () => takePhoto(pointId) }
    : { icon: Images, onPress: () => chooseFromLibrary(pointId), spokenLabel: t.chooseFromLibrary };
  return (
    <>
      <Tool name="depth" icon={ArrowDownToLine} disabled={!entitled} onPress={open('depth')} />
      <Tool name="photo" disabled={!entitled} {...photo} />
      <Tool name="installation" icon={Wrench} disabled={!entitled} onPress={open('installation')} />
    </>
  );
}

import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { photoCopy } from '@/actions/photos/copies';
import { fileUri, releaseUri } from '@/device/files';
import { markShapes } from '@/drawing/markShapes';
import { photoTexts } from '@/i18n/texts';
import type { Mark } from '@/trench/schema';
import { Icon } from '@/ui/Icon';
import { Picture } from '@/ui/Picture';
import { Text } from '@/ui/Text';
import { colour, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useCore } from '../shared/state/useCore';
import { usePictureSize } from './useStoredPicture';

interface MarksProps {
  filePath: string;
  marks: readonly Mark[];
}

/** Lies over a picture that is fitted whole into the same parent. */
function Marks({ filePath, marks }: MarksProps): ReactElement | null {
  const size = usePictureSize(filePath);
  if (!size) return null;
  const { widthPx: width, heightPx: height } = size;
  return (
    <View style={styles.over}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {markShapes(marks, { x: 0, y: 0, width, height }).map(({ d, stroke, strokeWidth }) => (
          <Path
            key={stroke}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...{ d, stroke, strokeWidth }}
          />
        ))}
      </Svg>
    </View>
  );
}

interface Props {
  filePath: string;
  marks?: readonly Mark[];
  /** A small copy. It fills the box, unless that could cut off a mark. */
  thumbnail?: boolean;
  /** Left out where a button round the picture speaks for it. */
  label?: string;
}

/** Shows a stored picture over the whole of its parent. */
export function StoredPicture({ filePath, marks, thumbnail, label = '' }: Props): ReactElement {
  const core = useCore();
  const t = useTexts(photoTexts);
  // A list gives this view to another photo as it scrolls, so the address says whose it is.
  const [found, setFound] = useState<{ filePath: string; uri?: string }>();

  useEffect(() => {
    let wanted = true;
    // With no room for a copy, the original will do.
    const path = thumbnail
      ? photoCopy(core, { filePath }, 'thumbnail', () => wanted).catch(() => filePath)
      : Promise.resolve(filePath);
    const address = path.then((shown) => shown && fileUri(shown)).catch(() => undefined);
    void address.then((uri) => wanted && setFound({ filePath, uri }));
    return () => {
      wanted = false;
      void address.then((uri) => uri && releaseUri(uri));
    };
  }, [core, filePath, thumbnail]);

  if (found?.filePath !== filePath) return <View style={styles.box} />;
  return (
    <View style={styles.box}>
      {found.uri ? (
        <Picture
          uri={found.uri}
          label={label}
          fit={thumbnail && !marks?.length ? 'cover' : 'contain'}
          onError={() => setFound({ filePath })}
        />
      ) : (
        <>
          <Icon glyph={ImageOff} tone="pencil" />
          {!thumbnail && <Text tone="pencil">{t.fileMissing}</Text>}
        </>
      )}
      {!!found.uri && !!marks?.length && <Marks filePath={filePath} marks={marks} />}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  box: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    backgroundColor: colour.wash,
  },
});

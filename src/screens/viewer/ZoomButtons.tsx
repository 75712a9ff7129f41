import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { photoTexts } from '@/i18n/texts';
import { IconButton } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';

interface Props {
  atMost?: boolean;
  atLeast?: boolean;
  onZoom(steps: 1 | -1): void;
}

/** Over the bottom right of their parent. Gloves cannot pinch. */
export function ZoomButtons({ atMost, atLeast, onZoom }: Props): ReactElement {
  const t = useTexts(photoTexts);
  return (
    <Stack style={styles.buttons}>
      <IconButton
        repeats
        icon={ZoomIn}
        label={t.zoomIn}
        disabled={atMost}
        onPress={() => onZoom(1)}
      />
      <IconButton
        repeats
        icon={ZoomOut}
        label={t.zoomOut}
        disabled={atLeast}
        onPress={() => onZoom(-1)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: space.m, bottom: space.xl + space.l },
});

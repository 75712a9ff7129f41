import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PDF_ZOOMS_BY_ITSELF, PdfView } from '@/device/PdfView';
import type { PdfViewProps } from '@/device/PdfViewProps';
import { attachmentTexts } from '@/i18n/texts';
import { Text } from '@/ui/Text';
import { colour, space } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { ZoomButtons } from './ZoomButtons';

const MOST_ZOOM = 8;

/** A stored PDF that says when it is loading, and can be zoomed everywhere. It fills its parent. */
export function PdfPages(props: Omit<PdfViewProps, 'zoom' | 'onShown'>): ReactElement {
  const t = useTexts(attachmentTexts);
  const [isShown, setShown] = useState(false);
  const [zoom, setZoom] = useState(1);
  return (
    <View style={styles.frame}>
      {!isShown && (
        <View role="status" style={styles.loading}>
          <ActivityIndicator aria-hidden size="large" color={colour.blue} />
          <Text tone="pencil">{t.opening}</Text>
        </View>
      )}
      <PdfView {...props} zoom={zoom} onShown={() => setShown(true)} />
      {isShown && !PDF_ZOOMS_BY_ITSELF && (
        <ZoomButtons
          atMost={zoom >= MOST_ZOOM}
          atLeast={zoom <= 1}
          onZoom={(steps) => setZoom(zoom * 2 ** steps)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colour.wash },
  loading: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { fileAt } from './nativeFile';
import { GROUND_BETWEEN_PAGES, type PdfViewProps } from './PdfViewProps';

const FIT_WIDTH = 0;

/** Fills its parent. It scrolls and zooms by itself, so keep it out of a scroll view. */
export function PdfView({ path, password, label, onError }: PdfViewProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <Pdf
        key={`${path} ${password}`}
        password={password}
        source={{ uri: fileAt(path).uri }}
        fitPolicy={FIT_WIDTH}
        maxScale={6}
        trustAllCerts={false}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: GROUND_BETWEEN_PAGES } });

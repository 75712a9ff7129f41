import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { AppProcess } from '../AppProcess';

/** No event tells when the drawing thread has done. A large page takes about this long. */
const DRAWING_MS = 3000;

/**
 * react-native-pdf's view. On Android it loads the document again for any new native prop, and
 * closes it as it leaves the window, whatever its other thread is doing.
 */
export function pdfView(app: AppProcess) {
  const { useEffect } = require('react');
  return function Pdf({ source: { uri }, password, scale, onLoadComplete, onError }) {
    useEffect(() => {
      if (!fs.existsSync(fileURLToPath(uri))) return void onError(new Error('Load pdf failed'));
      const drawnAtMs = Date.now() + DRAWING_MS;
      onLoadComplete?.(1, uri);
      app.world.emit('pdfOpened');
      return () => void app.world.emit('pdfClosed', { isDrawing: Date.now() < drawnAtMs });
    }, [uri, password, scale]);
    return null;
  };
}

import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { nodeImages } from '../../../testing/nodeImages';
import { nativeError, type AppProcess } from '../AppProcess';
import { platform } from '../World';
import { pathOf } from './addresses';

const cacheFile = ({ world }: AppProcess, folder: string, extension: string): string =>
  path.join(world.folder('Caches'), folder, randomUUID() + extension);

/** expo-image-picker's ImagePickerModule. It leaves a file's metadata as it is. */
export function imagePicker(app: AppProcess) {
  const { world } = app;
  function pick(named: boolean) {
    const taken = world.take((name) => cacheFile(app, 'ImagePicker', path.extname(name)));
    if (!taken) return { canceled: true, assets: null };
    const asset = { uri: pathToFileURL(taken.file).href, fileName: named ? taken.name : null };
    return { canceled: false, assets: [asset] };
  }
  return {
    getCameraPermissionsAsync: app.async(() => world.permission('camera')),
    requestCameraPermissionsAsync: app.async(() => {
      world.ask('camera');
      return world.permission('camera');
    }),
    launchCameraAsync: app.async(() => {
      if (platform === 'android') world.ask('camera');
      if (!world.permission('camera').granted) {
        throw nativeError('ERR_MISSING_CAMERA_PERMISSION', 'Missing camera permission');
      }
      if (!world.camera) return pick(false);
      world.camera = 'isOpen';
      return new Promise(() => {});
    }),
    launchImageLibraryAsync: app.async(() => pick(true)),
    // Android's camera is another app, which outlives this one and hands over its picture later.
    ...(platform === 'android' && {
      getPendingResultAsync: app.async(() => (world.camera && world.toGive ? pick(false) : null)),
    }),
  };
}

/** expo-image-manipulator's ImageManipulatorModule, on a real encoder. */
export function imageManipulator(app: AppProcess) {
  const encoder = nodeImages('/');
  function rendered(source: string, maxEdgePx: number) {
    const saveAsync = app.async(async ({ compress: quality }) => {
      const bytes = await encoder.toJpeg(source, { maxEdgePx, quality });
      const file = cacheFile(app, 'ImageManipulator', '.jpg');
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, bytes);
      return { uri: pathToFileURL(file).href };
    });
    return { saveAsync, release() {} };
  }
  return {
    manipulate: (uri: string, { maxWidth }) => ({
      renderAsync: app.async(() => rendered(pathOf(app.world, uri), maxWidth)),
      release() {},
    }),
  };
}

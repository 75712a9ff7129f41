import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { pixelsOfBmp } from '../../../testing/pictures';
import { nativeError, type AppProcess } from '../AppProcess';
import { platform, type World } from '../World';
import { pathOf } from './addresses';

function cacheFile(world: World, folder: string, extension: string, bytes: Uint8Array | string) {
  const file = path.join(world.folder('Caches'), folder, randomUUID() + extension);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return file;
}

/** Android's camera is another app, which outlives this one. This is the file it was told to fill. */
const outputs = new WeakMap<World, string>();

function closeCamera(world: World): void {
  if (world.camera !== 'isOpen') return;
  if (platform === 'android') world.take(() => outputs.get(world)!);
  world.camera = undefined;
}

/** expo-image-picker's ImagePickerModule. It leaves a file's metadata as it is. */
export function imagePicker(app: AppProcess) {
  const { world } = app;
  const cancelled = { canceled: true, assets: null };
  // Only an answer to the launch clears it, and a destroyed Activity's launch gets none.
  let isPickerOpen = false;
  closeCamera(world);
  app.follow('activityDestroyed', () => closeCamera(world));
  globalThis.expo.reloadAppAsync = async () => void world.emit('reloadAsked');

  function pick(named: boolean) {
    if (isPickerOpen) return cancelled;
    const taken = world.take((name) => cacheFile(world, 'ImagePicker', path.extname(name), ''));
    if (!taken) return cancelled;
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
      isPickerOpen = platform === 'android';
      if (isPickerOpen) outputs.set(world, cacheFile(world, 'ImagePicker', '.jpeg', ''));
      return new Promise(() => {});
    }),
    launchImageLibraryAsync: app.async(() => pick(true)),
    // A kill saves no launch, and a new Activity registers under new keys: neither finds a result.
    ...(platform === 'android' && { getPendingResultAsync: app.async(() => null) }),
  };
}

function decoded(file: string) {
  if (!file.endsWith('.bmp')) return sharp(file).autoOrient();
  const { data, info } = pixelsOfBmp(fs.readFileSync(file));
  return sharp(data, { raw: info });
}

/** expo-image-manipulator's ImageManipulatorModule, on a real encoder. */
export function imageManipulator(app: AppProcess) {
  async function render(uri: string, edgePx: number) {
    const image = decoded(pathOf(app.world, uri));
    await image.metadata();
    image.resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });
    const saveAsync = app.async(async ({ compress, format }) => {
      if (format === 'png') image.png({ adaptiveFiltering: true });
      else {
        // Android's bitmaps are premultiplied, and its JPEG encoder drops the alpha.
        image.flatten({ background: platform === 'android' ? 'black' : 'white' });
        image.withIccProfile('srgb').jpeg({ quality: Math.round(compress * 100) });
      }
      const file = cacheFile(app.world, 'ImageManipulator', `.${format}`, await image.toBuffer());
      return { uri: pathToFileURL(file).href };
    });
    return { saveAsync, release() {} };
  }
  return {
    manipulate: (uri: string, { maxWidth }) => ({
      renderAsync: app.async(() => render(uri, maxWidth)),
      release() {},
    }),
  };
}

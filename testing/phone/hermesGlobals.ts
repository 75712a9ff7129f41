import fs from 'node:fs';
import vm from 'node:vm';

const fromHermes = 'TextEncoder TextDecoder atob btoa console';

/** Libraries/Core/setUp*.js in React Native, and src/winter/runtime.native.ts in Expo. */
const fromReactNativeAndExpo = `global performance queueMicrotask structuredClone
  setTimeout clearTimeout setInterval clearInterval setImmediate clearImmediate
  URL URLSearchParams AbortController AbortSignal DOMException Event EventTarget`;

const missingFromHermes = 'WebAssembly SharedArrayBuffer Atomics FinalizationRegistry Iterator';

function keepOnly(object, names) {
  for (const name of Object.getOwnPropertyNames(object)) {
    if (!names.includes(name)) delete object[name];
  }
}

/** React Native's Blob takes only text and other Blobs, and cannot be read. */
class PhoneBlob {
  constructor(parts = []) {
    if (parts.some((part) => part instanceof ArrayBuffer || ArrayBuffer.isView(part))) {
      throw new Error("Creating blobs from 'ArrayBuffer' and 'ArrayBufferView' are not supported");
    }
  }
}

/**
 * Leaves this process with the globals of a phone. Node's own stay under `nodeGlobals`, where the
 * bundle points the code that stands in for the phone's devices.
 */
export function installHermesGlobals() {
  const streams = fs.readFileSync('node_modules/expo/virtual/streams.js', 'utf8');
  const nodeGlobals = { process, Buffer, crypto };
  const ofTheLanguage = vm.runInNewContext('Object.getOwnPropertyNames(globalThis)');
  const lacking = missingFromHermes.split(' ');
  keepOnly(globalThis, [
    ...ofTheLanguage.filter((name) => !lacking.includes(name)),
    ...`${fromHermes} ${fromReactNativeAndExpo}`.split(/\s+/),
  ]);
  keepOnly(Intl, ['Collator', 'NumberFormat', 'DateTimeFormat', 'getCanonicalLocales']);
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete ArrayBuffer.prototype.transfer;
  delete ArrayBuffer.prototype.transferToFixedLength;
  delete Object.getPrototypeOf(Uint8Array.prototype).toSorted;
  Object.assign(globalThis, {
    nodeGlobals,
    window: globalThis,
    self: globalThis,
    navigator: { product: 'ReactNative' },
    process: { env: { NODE_ENV: 'production' } },
    Blob: PhoneBlob,
  });
  vm.runInThisContext(streams);
}

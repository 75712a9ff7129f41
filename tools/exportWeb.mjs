// Builds the browser app: node tools/exportWeb.mjs [FOLDER]
import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import { expo, inProject } from './project.mjs';

/** Files that a library loads by address, so that Metro cannot bundle them. */
const vendorFiles = {
  'maplibre-gl-worker.mjs': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'pdf.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdf.worker.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs/wasm': 'pdfjs-dist/wasm',
  'pdfjs/standard_fonts': 'pdfjs-dist/standard_fonts',
};

/** pdf.js needs these only to run a PDF's scripts, or where there is no WebAssembly. */
const unusedVendorFiles = /quickjs|nowasm/i;

const folder = path.resolve(process.argv[2] ?? inProject('dist'));

expo(['export', '--platform', 'web', '--output-dir', folder]);

for (const [name, source] of Object.entries(vendorFiles)) {
  fs.cpSync(inProject('node_modules', source), path.join(folder, 'vendor', name), {
    recursive: true,
    filter: (file) => !unusedVendorFiles.test(path.basename(file)),
  });
}

const { manifestEntries, count, size } = await getManifest({
  globDirectory: folder,
  globPatterns: ['**/*'],
  // Workbox would leave out assets/node_modules, where the fonts and SQLite are.
  globIgnores: ['metadata.json', '**/LICENSE*'],
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  // These have a hash in their names.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
});
await build({
  entryPoints: [inProject('tools/serviceWorker.mjs')],
  outdir: folder,
  bundle: true,
  minify: true,
  define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
});
console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);

// Builds the browser app: node tools/exportWeb.mjs [FOLDER]
import fs from 'node:fs';
import path from 'node:path';
import { expo, inProject } from './project.mjs';

/** Files that a library loads by address, so that Metro cannot bundle them. */
const vendorFiles = {
  'maplibre-gl-worker.mjs': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'pdf.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdf.worker.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs/wasm': 'pdfjs-dist/wasm',
  'pdfjs/standard_fonts': 'pdfjs-dist/standard_fonts',
};

const folder = path.resolve(process.argv[2] ?? inProject('dist'));

expo(['export', '--platform', 'web', '--output-dir', folder]);
for (const [name, source] of Object.entries(vendorFiles)) {
  fs.cpSync(inProject('node_modules', source), path.join(folder, 'vendor', name), {
    recursive: true,
  });
}

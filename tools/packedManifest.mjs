// The packed browser app is already built, and needs only its server. So while `npm pack` reads
// package.json, that lists nothing else. Run as a script, this puts the whole file back.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { inProject } from './project.mjs';

const [manifest, whole] = [inProject('package.json'), inProject('.cache/whole-package.json')];

export function trimManifest() {
  const { name, version, description, bin, files, dependencies } = JSON.parse(
    fs.readFileSync(manifest, 'utf8'),
  );
  fs.mkdirSync(inProject('.cache'), { recursive: true });
  fs.renameSync(manifest, whole);
  const scripts = { postpack: 'node tools/packedManifest.mjs' };
  const packed = {
    name,
    version,
    description,
    bin,
    files,
    scripts,
    dependencies: { sirv: dependencies.sirv },
  };
  fs.writeFileSync(manifest, JSON.stringify(packed, null, 2));
}

if (process.argv[1] === fileURLToPath(import.meta.url) && fs.existsSync(whole))
  fs.renameSync(whole, manifest);

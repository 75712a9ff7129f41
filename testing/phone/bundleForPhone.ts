import fs from 'node:fs';
import { createRequire, isBuiltin } from 'node:module';
import path from 'node:path';
import { build, transform } from 'esbuild';
import { exports as exported } from 'resolve.exports';
import lighterModules from '../../tools/lighterModules';

/** Files that stand in for the phone's devices, or drive it. Only these may use Node. */
const isHost = (file) =>
  /^(testing|bench|e2e|node_modules\/(uuid|jpeg-js|sharp|detect-libc))\//.test(
    path.relative('.', file).replaceAll('\\', '/'),
  );

const nodeGlobals = Object.fromEntries(
  ['process', 'Buffer', 'crypto'].map((name) => [name, `nodeGlobals.${name}`]),
);

const nodeOnlyForHost = {
  name: 'node-only-for-host',
  setup(bundler) {
    bundler.onResolve({ filter: /^[a-z]/ }, ({ path: name, importer }) =>
      isBuiltin(name) && isHost(importer) ? { path: name, external: true } : undefined,
    );
    bundler.onLoad({ filter: /\.[cm]?[jt]s$/ }, async ({ path: file }) => {
      if (!isHost(file)) return undefined;
      const define = {
        ...nodeGlobals,
        __dirname: JSON.stringify(path.dirname(file)),
        'import.meta.dirname': JSON.stringify(path.dirname(file)),
        'import.meta.url': JSON.stringify(`file://${file}`),
      };
      const { code } = await transform(fs.readFileSync(file, 'utf8'), { loader: 'ts', define });
      return { contents: code };
    });
  },
};

/** esbuild follows "browser" both as a field and as a condition of "exports"; Metro only as a field. */
const withoutBrowserCondition = {
  name: 'without-browser-condition',
  setup(bundler) {
    bundler.onResolve({ filter: /^(@\w|[a-z])/ }, ({ path: name, resolveDir, kind }) => {
      if (lighterModules.has(name)) return { path: lighterModules.get(name) };
      const packageName = /^(@[^/]+\/)?[^/]+/.exec(name)[0];
      const folder = createRequire(path.join(resolveDir, 'any.js'))
        .resolve.paths(`${packageName}/`)
        .map((modules) => path.join(modules, packageName))
        .find((candidate) => fs.existsSync(path.join(candidate, 'package.json')));
      if (!folder) return undefined;
      const manifest = JSON.parse(fs.readFileSync(path.join(folder, 'package.json'), 'utf8'));
      const conditions = ['react-native', kind === 'require-call' ? 'require' : 'import'];
      const [file] = exported(manifest, name, { conditions, unsafe: true }) ?? [];
      return file && { path: path.join(folder, file) };
    });
  },
};

/** Picks modules by the conditions, fields and suffixes that Expo gives Metro for Android. */
export async function bundleForPhone(entry, outfile) {
  await build({
    entryPoints: [entry],
    outfile,
    bundle: true,
    format: 'cjs',
    platform: 'browser',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    resolveExtensions: ['.android.ts', '.native.ts', '.ts', '.native.js', '.mjs', '.js', '.json'],
    external: ['@img/*'],
    alias: { sharp: './node_modules/sharp/dist/index.cjs', '~testing': './testing' },
    define: { __DEV__: 'false', 'import.meta.url': 'null' },
    plugins: [nodeOnlyForHost, withoutBrowserCondition],
    logLevel: 'error',
  });
}

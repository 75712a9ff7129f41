const path = require('node:path');
const { pathToFileURL } = require('node:url');
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');
const memoize = require('lodash/memoize');

const CONTEXT = 'expo-router/build/testing-library/require-context-ponyfill';
const SOURCE = path.join(__dirname, '../../src');
const ASSET = /\.(ttf|db|jpg)$/;
const NEEDS_BABEL =
  /^(?!.*node_modules)|node_modules\/(@?react-native|@?expo(?!-router)|jest-expo|@maplibre\/.*\.ts$)/;
const ES_MODULE = /^(import|export)\b|[;}]export\s*\{/m;

/** What Metro does and Jest does not: `import()`, and `require.context`. */
const metroSyntax = ({ template: { expression } }) => ({
  visitor: {
    CallExpression(call) {
      const [first, ...rest] = call.node.arguments;
      if (call.get('callee').isImport()) {
        call.replaceWith(expression.ast`Promise.resolve().then(() => require(${first}))`);
      } else if (call.get('callee').matchesPattern('require.context')) {
        const folder = expression.ast`require('node:path').join(__dirname, ${first})`;
        call.replaceWith(expression.ast`require('${CONTEXT}').default(${folder}, ${rest})`);
      }
    },
  },
});

/** Outside a release, Babel's output differs by platform only where a file names `EXPO_OS`. */
const compile = memoize(
  (babel, ...source) => babel.process(...source),
  (_, code, file, { config }) => [file, code.includes('EXPO_OS') && config.id, code].join(),
);

/** Babel for the app, React Native and Expo. Plain libraries only need esbuild, which is quicker. */
exports.createTransformer = (babelOptions) => {
  const babelFor = (caller, presets) =>
    babelJest.createTransformer({ ...babelOptions, caller, presets, plugins: [metroSyntax] });
  // As in the app's bundles, React Compiler runs on it and a module is loaded when first used.
  const forApp = babelFor(babelOptions.caller, [
    ['babel-preset-expo', { lazyImports: () => true }],
  ]);
  const babel = babelFor({ ...babelOptions.caller, supportsReactCompiler: false });
  return {
    process(code, file, options) {
      if (ASSET.test(file)) return { code: `module.exports = '${pathToFileURL(file)}';` };
      if (file.startsWith(SOURCE)) return compile(forApp, code, file, options);
      if (NEEDS_BABEL.test(file)) return compile(babel, code, file, options);
      if (!ES_MODULE.test(code) && !code.includes('EXPO_OS')) return { code };
      const define = { 'process.env.EXPO_OS': `'${babelOptions.caller.platform}'` };
      const supported = { 'dynamic-import': false };
      const settings = { format: 'cjs', loader: 'jsx', define, supported, logLevel: 'error' };
      return { code: transformSync(code, settings).code };
    },
  };
};

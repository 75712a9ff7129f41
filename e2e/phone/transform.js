const path = require('node:path');
const { pathToFileURL } = require('node:url');
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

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

/** Babel for the app, React Native and Expo. Plain libraries only need esbuild, which is quicker. */
exports.createTransformer = (babelOptions) => {
  const babelFor = (caller) =>
    babelJest.createTransformer({ ...babelOptions, caller, plugins: [metroSyntax] });
  // Stand-ins outlast a launch and its copy of React, so only the app is compiled.
  const forApp = babelFor(babelOptions.caller);
  const babel = babelFor({ ...babelOptions.caller, supportsReactCompiler: false });
  return {
    process(code, file, options) {
      if (ASSET.test(file)) return { code: `module.exports = '${pathToFileURL(file)}';` };
      if (file.startsWith(SOURCE)) return forApp.process(code, file, options);
      if (NEEDS_BABEL.test(file)) return babel.process(code, file, options);
      if (!ES_MODULE.test(code) && !code.includes('EXPO_OS')) return { code };
      const define = { 'process.env.EXPO_OS': `'${babelOptions.caller.platform}'` };
      const supported = { 'dynamic-import': false };
      const settings = { format: 'cjs', loader: 'jsx', define, supported, logLevel: 'error' };
      return { code: transformSync(code, settings).code };
    },
  };
};

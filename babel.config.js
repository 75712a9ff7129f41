/**
 * zip.js can load a codec from an address, with an `import()` that it asks bundlers to leave as it
 * is. Hermes cannot compile that, and the app registers no codec.
 */
const withoutZipCodecLoading = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      if (/zip\.js.*codec-registry\.js$/.test(filename) && call.get('callee').isImport()) {
        call.replaceWith(template.expression.ast`Promise.reject(new Error('No such codec'))`);
      }
    },
  },
});

module.exports = (api) => {
  api.cache(true);
  return { presets: ['babel-preset-expo'], plugins: [withoutZipCodecLoading] };
};

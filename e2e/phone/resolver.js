const memoize = require('lodash/memoize');

/** Metro's conditions. It has no "node", and also takes a package that offers only ES modules. */
function resolve(request, options) {
  const resolveAs = (kind) =>
    options.defaultResolver(request, { ...options, conditions: ['react-native', kind, 'default'] });
  try {
    return resolveAs('require');
  } catch {
    return resolveAs('import');
  }
}

// Each launch asks again for every module.
module.exports = memoize(
  resolve,
  (request, { basedir, extensions }) => `${request} ${basedir} ${extensions}`,
);

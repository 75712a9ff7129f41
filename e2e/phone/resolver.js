/** Metro's conditions. It has no "node", and also takes a package that offers only ES modules. */
module.exports = (request, options) => {
  const resolveAs = (kind) =>
    options.defaultResolver(request, { ...options, conditions: ['react-native', kind, 'default'] });
  try {
    return resolveAs('require');
  } catch {
    return resolveAs('import');
  }
};

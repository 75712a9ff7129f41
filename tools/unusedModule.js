// Takes the place of the libraries that lighterModules.js leaves out of the app's bundles.
module.exports = {};

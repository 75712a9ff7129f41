const unused = require.resolve('./unusedModule.js');

/**
 * What the app's bundles take in place of a library. pdfkit asks for these to read fonts, break lines
 * and decode PNGs, and the report gives it prepared fonts, laid-out lines and JPEGs.
 */
module.exports = new Map(['fontkit', 'linebreak', 'png-js'].map((name) => [name, unused]));

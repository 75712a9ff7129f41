/** What the app's bundles take in place of a library's whole self. */
module.exports = new Map([
  // pdfkit asks for every font format and script, whose tables are slow to unpack.
  ['fontkit', 'fontkit/core'],
]);

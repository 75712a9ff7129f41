import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The size on paper, in points, of every path on the page, and the number of its pictures. */
function drawnOn({ fnArray, argsArray }) {
  const paths = [];
  const matrices = [[1, 0, 0, 1, 0, 0]];
  for (const [i, operator] of fnArray.entries()) {
    const matrix = matrices.at(-1);
    if (operator === OPS.save) matrices.push(matrix);
    if (operator === OPS.restore) matrices.pop();
    if (operator === OPS.transform) matrices.splice(-1, 1, Util.transform(matrix, argsArray[i]));
    if (operator === OPS.constructPath && argsArray[i][2]) {
      const [left, top, right, bottom] = argsArray[i][2];
      const scale = Math.hypot(matrix[0], matrix[1]);
      paths.push({ width: (right - left) * scale, height: (bottom - top) * scale });
    }
  }
  return { paths, pictures: fnArray.filter((op) => op === OPS.paintImageXObject).length };
}

/** pdf.js parts a line of figures at its wide spaces. */
function between(before, word) {
  const gap = Math.hypot(word.x - before.x, word.y - before.y) - before.width;
  return Math.abs(gap - 0.6 * word.height) < 0.05 ? ' ' : '\n';
}

/** A PDF as pdf.js, an independent reader, sees it. */
export async function readPdf(bytes) {
  const loading = getDocument({ data: Uint8Array.from(bytes), verbosity: 0 });
  const pdf = await loading.promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const words = (await page.getTextContent()).items
      .filter(({ str }) => str.trim())
      .map(({ str, width, height, transform: [, turn, , , x, y] }) => {
        return { text: str, x, y, width, height, level: turn === 0 };
      });
    const text = words
      .map((word, i) => (i ? between(words[i - 1], word) : '') + word.text)
      .join('');
    pages.push({ words, text, ...drawnOn(await page.getOperatorList()) });
  }
  const attachments = {};
  for (const [key, { filename }] of (await pdf.getAttachments()) ?? []) {
    attachments[filename] = new TextDecoder().decode(await pdf.getAttachmentContent(key));
  }
  await loading.destroy();
  return { pages, text: pages.map((page) => page.text).join('\n'), attachments };
}

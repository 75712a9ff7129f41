/** All up to the next bracket that is not in a string, and that bracket. */
const TO_BRACKET = /[^"{}[\]]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}[\]]*)*[{}[\]]/y;
const LAST_KEY = /"(\w*)"\s*:\s*\[$/;
const ROW_DEPTH = 2;
const MOST_DEPTH = 32;
/** For one row, and for all that lies outside the rows. An area of 50,000 corners is less. */
const MOST_CHARS = 4_000_000;

export interface JsonSplitter {
  push(text: string): void;
  /** The document, with each run of rows cut down to one `{}`. Throws if it is not JSON. */
  end(): unknown;
}

/**
 * Cuts the rows out of `{"key": [{row}, {row}], …}` as its text arrives, and leaves the parsing to
 * `JSON.parse`. One call for a whole large document would freeze the screen for seconds.
 */
export function splitJson(onRow: (key: string, json: string) => void): JsonSplitter {
  let [frame, rest, key, depth] = ['', '', '', 0];
  /** Where in `rest` the scan goes on. Inside a row, `rest` begins with that row. */
  let scanned = 0;
  let afterRow = false;
  let unread = '';

  function scan(): void {
    const all = rest + unread;
    unread = '';
    let start = 0;
    TO_BRACKET.lastIndex = scanned;
    while (TO_BRACKET.test(all)) {
      scanned = TO_BRACKET.lastIndex;
      const opens = all[scanned - 1] === '{' || all[scanned - 1] === '[';
      const outerDepth = opens ? depth++ : --depth;
      if (depth > MOST_DEPTH) throw new RangeError();
      if (outerDepth > ROW_DEPTH) continue;
      const piece = all.slice(start, scanned);
      start = scanned;
      if (outerDepth < ROW_DEPTH) {
        frame += piece.trim();
        key = LAST_KEY.exec(piece)?.[1] ?? '';
        afterRow = false;
      } else if (opens) {
        const gap = piece.slice(0, -1).trim();
        if (!afterRow || gap !== ',') frame += `${gap}{}`;
        start--;
      } else {
        onRow(key, piece);
        afterRow = true;
      }
    }
    rest = all.slice(start).trimStart();
    scanned -= start;
    if (frame.length + rest.length > MOST_CHARS) throw new RangeError();
  }

  return {
    push(text) {
      unread += text;
      // Text with no bracket is scanned anew each time, so wait until it has doubled.
      if (unread.length >= rest.length - scanned) scan();
    },
    end() {
      scan();
      return JSON.parse(frame + rest);
    },
  };
}

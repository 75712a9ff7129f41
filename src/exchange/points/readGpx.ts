import { SaxesParser } from 'saxes';
import { parseDecimal } from '@/i18n/parseDecimal';
import { refusal } from '@/i18n/Refusal';
import { pointFileTexts } from '@/i18n/texts';
import { limits } from '@/trench/limits';
import type { Progress } from '@/trench/Progress';
import {
  excerpt,
  PointFileBuilder,
  refusalAt,
  type FileGroup,
  type PointFile,
  type ReadRow,
} from './PointFile';

const CHUNK_CHARS = 16_000;
/** GPX with a maker's extensions goes about seven deep. */
const DEEPEST = 50;

const isPoint = (element = ''): boolean => /^(wpt|trkpt|rtept)$/.test(element);
const isTrack = (element = ''): boolean => element === 'trk' || element === 'rte';

/** Waypoints, tracks and routes. Its `hdop` is no length, so the points get no accuracy. */
export async function readGpx(xml: string, progress: Progress): Promise<PointFile> {
  const file = new PointFileBuilder();
  const parser = new SaxesParser();
  const path: string[] = [];
  let track: FileGroup | undefined;
  let point: ReadRow | undefined;
  let text = '';

  function degrees(written: string | undefined): number {
    if (written === undefined) throw refusalAt(parser.line, (t) => t.noPosition);
    // A number near zero may be written as 1e-5.
    const value = /^-?[\d.]+e-\d+$/i.test(written)
      ? Number(written)
      : parseDecimal(written.slice(0, 40));
    if (value !== undefined && Math.abs(value) <= 180) return value;
    throw refusalAt(parser.line, (t) => t.notACoordinate(excerpt(written)));
  }

  function describe(described: ReadRow, element: string, value: string): void {
    if (element === 'name') described.name = value;
    else if (element === 'ele') {
      described.heightM = parseDecimal(value.slice(0, 40));
      if (described.heightM === undefined)
        throw refusalAt(parser.line, (t) => t.notAHeight(excerpt(value)));
    } else if (/^(cmt|desc|type)$/.test(element) && value.length <= limits.labelChars) {
      described.code = element === 'type' ? value : (described.code ?? value);
    }
  }

  parser.on('error', () => {
    throw refusalAt(parser.line, (t) => t.brokenXml);
  });
  parser.on('opentag', ({ name, attributes: { lat, lon } }) => {
    const element = name.slice(name.indexOf(':') + 1);
    if (path.length === 0 && element !== 'gpx') throw refusal(pointFileTexts, (t) => t.otherFormat);
    if (path.length > DEEPEST) throw refusalAt(parser.line, (t) => t.brokenXml);
    text = '';
    if (path.length === 1 && isTrack(element)) track = file.begin({ kind: 'track' });
    if (isPoint(element) && !path.includes('extensions'))
      point = {
        line: parser.line,
        pair: [degrees(lat), degrees(lon)],
        labelled: true,
        source: 'gps',
      };
    path.push(element);
  });
  parser.on('text', (more) => void (text += more));
  parser.on('cdata', (more) => void (text += more));
  parser.on('closetag', () => {
    const [element, parent, value] = [path.pop()!, path.at(-1), text.trim()];
    text = '';
    if (point && isPoint(element)) {
      file.add(point, track);
      point = undefined;
    } else if (point && isPoint(parent) && value) describe(point, element, value);
    else if (track && isTrack(parent) && element === 'name') track.label = value;
    else if (path.length === 1) track = undefined;
  });

  // Nothing may stand before a declaration, and the bytes have been decoded already.
  const body = xml.replace(/<\?xml [^>\n]{0,200}>/, '');
  for (let start = 0; start < body.length; start += CHUNK_CHARS) {
    await progress(start / body.length);
    parser.write(body.slice(start, start + CHUNK_CHARS));
  }
  parser.close();
  return file;
}

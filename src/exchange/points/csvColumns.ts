import { parseDecimal } from '@/i18n/parseDecimal';
import { withoutSystemNames } from '../coordinates/grids';
import { pairIndexIn } from './PointFile';

/** English and Norwegian headings, in lower case without spaces. The earlier pattern wins. */
const headings = {
  name: [
    /^(point|punkt|pkt|pt)?(name|navn)$/,
    /^(point|punkt|pkt|pt|p)?(id|nr|no|number|nummer)?$/,
  ],
  code: [
    /^(point|punkt|feature|tema|objekt|sosi)?(code|kode)$/,
    /^(desc|description|beskrivelse|type|tema|merknad|kommentar|comment|note|d)$/,
  ],
  lat: [/^(lat|latitude|breddegrad)$/],
  lon: [/^(lon|lng|long|longitude|lengdegrad)$/],
  // These are also a trench's width and length, so they count only when nothing else does.
  shortLat: [/^bredde$/],
  shortLon: [/^lengde$/],
  north: [/^[xy]?(n|nord|north|northing|nordlig)[xy]?$/],
  east: [/^[xy]?(e|ø|øst|ost|oest|aust|east|easting|østlig)[xy]?$/],
  x: [/^(point)?x$/],
  y: [/^(point)?y$/],
  height: [
    /^(ortho(metric)?|ortometrisk)?(h|z|pointz|height|høyde|hoyde|hoeyde|høgde|elevation|elev|ele|kote|kotehøyde|moh)z?$/,
    /^(alt|altitude)$/,
    /^(terreng|ground|topp?(rør)?|bunn)?(høyde|kote|height|elevation)(terreng|top.*|bunn.*)?$/,
  ],
  accuracy: [
    /^(lateralrms|hrms|(horizontal|horisontal|horiz|hz|h)?(accuracy|acc|precision|prec|nøyaktighet|presisjon))$/,
  ],
  system: [/^(csname|crs|srid|epsg|epsgcode|(coordinate|koordinat)?system|koordsys|zone|sone)$/],
  // These two are in the app's own CSV.
  source: [/^source$/],
  recordType: [/^recordtype$/],
};

const axes = [
  ['lat', 'lon'],
  ['north', 'east'],
  ['x', 'y'],
  ['shortLat', 'shortLon'],
] as const;

type Heading = Exclude<keyof typeof headings, (typeof axes)[number][number]>;

/** Where each thing stands in a row, counted from 0. */
export interface Columns extends Partial<Record<Heading, number>> {
  /** Each two columns that hold a position, north first where the headings tell. The best is first. */
  pairs: { at: [number, number]; labelled: boolean }[];
}

const NOISE =
  /[([].*|(?:^|[^a-zæøå])(?:m|cm|mm|ft|meters?|deg|grader|grid|gps|local)(?![a-zæøå])|koordinat(?!s)|coordinate(?! ?s)/g;

function bare(heading: string): string {
  const name = withoutSystemNames(heading.slice(0, 80)).normalize('NFC').toLowerCase();
  return name.replace(NOISE, ' ').replace(/[^a-zæøå]/g, '');
}

/** Nothing unless the row has headings for two coordinates. */
export function columnsNamedBy(cells: readonly string[]): Columns | undefined {
  const names = cells.map(bare);
  const find = (heading: keyof typeof headings): number | undefined =>
    headings[heading]
      .map((pattern) => names.findIndex((name) => name !== '' && pattern.test(name)))
      .find((at) => at >= 0);
  const pairs = axes.flatMap(([one, other]): Columns['pairs'] => {
    const [first, second] = [find(one), find(other)];
    return first === undefined || second === undefined
      ? []
      : [{ at: [first, second], labelled: one !== 'x' }];
  });
  if (pairs.length === 0) return undefined;
  const others = ['name', 'code', 'height', 'accuracy', 'system', 'source', 'recordType'] as const;
  return { pairs, ...Object.fromEntries(others.map((heading) => [heading, find(heading)])) };
}

/** With no headings: a name, two coordinates and a height, and a code before or after those. */
export function columnsLike(cells: readonly string[]): Columns | undefined {
  const at = pairIndexIn(cells);
  if (at < 0) return undefined;
  const next = cells[at + 2] ?? '';
  const hasHeight = next === '' || parseDecimal(next.slice(0, 30)) !== undefined;
  const after = at + (hasHeight ? 3 : 2);
  const before = cells.slice(0, at).flatMap((cell, i) => (cell || i === at - 1 ? i : []));
  return {
    pairs: [{ at: [at, at + 1], labelled: false }],
    height: hasHeight ? at + 2 : undefined,
    name: before[0] ?? after,
    code: before.length === 0 ? after + 1 : (before[1] ?? after),
  };
}

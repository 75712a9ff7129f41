import range from 'lodash/range';

/** A map projection in metres, by its EPSG code. */
export type Grid = number;

const [EUREF_UTM, NORTH_UTM, SOUTH_UTM, NTM] = [25800, 32600, 32700, 5100];

export const eurefUtm = (zone: number): Grid => EUREF_UTM + zone;
export const worldUtm = (zone: number, south: boolean): Grid =>
  (south ? SOUTH_UTM : NORTH_UTM) + zone;
export const ntmGrids: Grid[] = range(NTM + 5, NTM + 31);

export interface GridParts {
  family: 'euref' | 'north' | 'south' | 'ntm';
  zone: number;
}

/** Nothing for a code that the app cannot place. */
export function partsOf(code: number): GridParts | undefined {
  const zone = code % 100;
  if (code - zone === NTM) return ntmGrids.includes(code) ? { family: 'ntm', zone } : undefined;
  if (code - zone === EUREF_UTM)
    return zone > 27 && zone < 39 ? { family: 'euref', zone } : undefined;
  if (zone < 1 || zone > 60) return undefined;
  if (code - zone === NORTH_UTM) return { family: 'north', zone };
  return code - zone === SOUTH_UTM ? { family: 'south', zone } : undefined;
}

export function gridName(grid: Grid): string {
  const { family, zone } = partsOf(grid)!;
  return {
    euref: `EUREF89 UTM ${zone}`,
    ntm: `EUREF89 NTM ${zone}`,
    north: `WGS 84 UTM ${zone}N`,
    south: `WGS 84 UTM ${zone}S`,
  }[family];
}

/** What a file or a text says of its coordinates. `other` is a system that the app cannot place. */
export type Stated = { grid: Grid } | { other: string };

/** Degrees on WGS 84 or EUREF89, and Norway's heights. None of them is a grid, or a foreign datum. */
const neutralCodes = [4326, 4979, 4258, 4937, 5942, 5941, 5776];

/** EPSG has a second code for each grid joined to NN2000 or NN54 heights, or with north first. */
function statedByCode(code: number): Stated | undefined {
  if (neutralCodes.includes(code)) return undefined;
  const withHeights = [5940, 6140].map((base) => code - base).find((zone) => zone > 4 && zone < 37);
  let grid = code > 3040 && code < 3049 ? eurefUtm(code - 3012) : code;
  if (withHeights) grid = withHeights > 30 ? eurefUtm(withHeights) : NTM + withHeights;
  return partsOf(grid) ? { grid } : { other: `EPSG:${code}` };
}

/** The letters C to M are the latitude bands south of the equator. */
export function statedUtm(zone: number, letter = ''): Stated {
  const south = /[c-ms]/i.test(letter);
  const grid = !south && zone > 28 && zone < 37 ? eurefUtm(zone) : worldUtm(zone, south);
  return zone >= 1 && zone <= 60 ? { grid } : { other: `UTM ${zone}` };
}

const epsg = /(?:EPSG[\s:_-]{0,3}|(?<=\d\s?)@)(\d{4,5})(?![\d.])/i;
const zoned =
  /(?:(?:^|[^a-z])([UN]TM)[\s_,:-]{0,3}(?:[sz]one)?|\b[sz]one)[\s_:-]{0,2}(\d{1,2})([c-x](?![a-z]))?(?!\d)/i;
const foreign =
  /(?:^|[^a-z])(ED[ _-]?(?:19)?50|NGO(?: ?(?:19)?48|[ -]akse)|SWEREF|RT ?90|Mercator)/i;

/** The system that a heading, a comment or a pasted text names. */
export function statedIn(text: string): Stated | undefined {
  const code = epsg.exec(text)?.[1];
  const byCode = code && statedByCode(Number(code));
  if (byCode) return byCode;
  const other = foreign.exec(text.replace(/transvers\w+ mercator/gi, ''))?.[1];
  if (other) return { other };
  const [, family = /NTM/i.test(text) ? 'NTM' : '', zone, letter] = zoned.exec(text) ?? [];
  if (!zone) return undefined;
  if (/NTM/i.test(family)) return statedByCode(NTM + Number(zone));
  // "Zone 2" alone is more likely a part of the site.
  const isUtm = /UTM|EU(REF)?[ -]?89|ETRS/i.test(text) || (Number(zone) > 28 && Number(zone) < 37);
  return isUtm ? statedUtm(Number(zone), letter) : undefined;
}

const datum = /\b(?:EU(?:REF)?|ETRS|WGS)[ _-]?(?:19)?8[49]\b|\bNN ?2000\b|\b[UN]TM\b/i;
const systemNames = RegExp([epsg, zoned, datum].map(({ source }) => source).join('|'), 'gi');

export const withoutSystemNames = (text: string): string => text.replace(systemNames, ' ');

/** KOF names a system by its number in SOSI: this much more than the zone's. */
const kofCodes = [
  { base: EUREF_UTM, more: -10, zones: range(29, 37) },
  { base: NORTH_UTM, more: 30, zones: range(29, 37) },
  { base: NTM, more: 200, zones: range(5, 31) },
].flatMap(({ base, more, zones }) =>
  zones.map((zone) => ({ grid: base + zone, code: zone + more })),
);

export const kofCodeOf = (grid: Grid): number | undefined =>
  kofCodes.find((each) => each.grid === grid)?.code;

/** 0 and 99 say nothing, and 84 and 184 are degrees. */
export function statedByKofCode(code: number): Stated | undefined {
  if ([0, 99, 84, 184].includes(code)) return undefined;
  const grid = kofCodes.find((each) => each.code === code)?.grid;
  if (grid) return { grid };
  return { other: code < 10 ? 'NGO1948' : code > 30 && code < 37 ? 'ED50' : `KOF ${code}` };
}

import { parseDecimal } from '@/i18n/parseDecimal';
import type { Role } from '@/trench/edits/imported';
import type { Progress } from '@/trench/Progress';
import { pointSchema } from '@/trench/schema';
import { statedByKofCode, statedIn, type Stated } from '../coordinates/grids';
import { inBatches } from '../inBatches';
import {
  excerpt,
  holdsCoordinate,
  pairIndexIn,
  PointFileBuilder,
  refusalAt,
  type FileGroup,
  type PointFile,
  type ReadRow,
} from './PointFile';

/** Most of its coordinates stand in blocks of type 05. In a list, 05 is one point's number. */
export function isKof(lines: readonly string[]): boolean {
  let [blocks, others] = [0, 0];
  for (const line of lines.slice(0, 5000)) {
    if (/^\s*05\s/.test(line)) blocks++;
    else if (!/^\s*-?0[0259]\s/.test(line) && holdsCoordinate(line)) others++;
  }
  return blocks > others;
}

const NAME_WIDTH = 10;
/** Some programs write this for a point that has no height. */
const NO_HEIGHT_M = -999;

/** Either may be blank, which only their columns tell. With tabs or single spaces there are none. */
function nameAndCode(text: string): Pick<ReadRow, 'name' | 'code'> {
  const inColumns =
    !text.includes('\t') && text.length > 2 * NAME_WIDTH - 1 && text[NAME_WIDTH] === ' ';
  const [name, ...code] = inColumns
    ? [text.slice(0, NAME_WIDTH), text.slice(NAME_WIDTH)]
    : text.trim().split(/\s+/);
  return { name: name!.trim() || undefined, code: code.join(' ').trim() || undefined };
}

/** `text` is what follows "05 ": name, code, two coordinates, and perhaps a height and a remark. */
function coordinateBlock(text: string, line: number): Omit<ReadRow, 'source'> {
  const found = [...text.matchAll(/\S+/g)];
  const fields = found.map(([field]) => field);
  const at = pairIndexIn(fields);
  if (at < 0) throw refusalAt(line, (t) => t.noPair(excerpt(text)));
  const [first, second, height] = fields.slice(at, at + 3).map(parseDecimal);
  const heightText = fields[at + 2] ?? '';
  if (height === undefined && /^-?\d+[.,]/.test(heightText))
    throw refusalAt(line, (t) => t.notAHeight(excerpt(heightText)));
  // A whole number far to the right is the next field, after a blank height.
  const gap = (found[at + 2]?.index ?? 0) - found[at + 1]!.index - fields[at + 1]!.length;
  const isHeight =
    height !== undefined && height > NO_HEIGHT_M && (gap < 10 || /[.,]/.test(heightText));
  return {
    line,
    ...nameAndCode(text.slice(0, found[at]!.index)),
    pair: [first!, second!],
    heightM: isHeight ? height : undefined,
  };
}

/** The system's code stands after the job, the date and the version, any of which may be blank. */
function systemCode(header: string): number {
  const inColumn = /^ 01 .{25} +(\d{1,3})(?: |$)/.exec(header);
  const code =
    inColumn && inColumn[0].trimEnd().length <= 38
      ? inColumn
      : /\s\d{8}\s+\d+\s+(\d{1,3})(?:\s|$)/.exec(header);
  return Number(code?.[1] ?? 0);
}

const roles: Record<string, Role> = {
  main: 'line',
  branch: 'branch',
  existing: 'existing',
  outline: 'outline',
  dug_out: 'dug_out',
};

/** Several lines measured at once: across and back to the first (7n), or to and fro (8n). */
function lineOfTurn(code: number, turn: number): number {
  const count = code % 10;
  const back = code > 80 && Math.floor(turn / count) % 2 === 1;
  return back ? count - 1 - (turn % count) : turn % count;
}

/** The header's flag for the order of the axes is often wrong, so it is not read. */
export async function readKof(lines: readonly string[], progress: Progress): Promise<PointFile> {
  const file = new PointFileBuilder();
  let stated: Stated | undefined;
  let open: { code: number; groups: FileGroup[]; turn: number } | undefined;
  /** What a comment of the app's own says of the next point, and of the next line. */
  let ofPoint: Pick<ReadRow, 'name' | 'source' | 'accuracyM'> | undefined;
  let ofLine: Pick<FileGroup, 'role' | 'label'> | undefined;

  function comment(text: string): void {
    const [, name, source, accuracy] =
      /^(\S+): .*\[source=(\w+)(?: accuracy_m=(\d{1,6}(?:\.\d{1,3})?))?\]$/.exec(text) ?? [];
    const [said, kind = ''] = /\[kind=(main|branch|existing|outline|dug_out)\]$/.exec(text) ?? [];
    const known = pointSchema.shape.source.safeParse(source).data;
    if (known) ofPoint = { name, source: known, accuracyM: Number(accuracy) || undefined };
    else if (said) ofLine = { role: roles[kind], label: text.slice(0, -said.length).trim() };
    else if (file.groups.length === 0) stated ??= statedIn(text);
  }

  /** False for a code that says nothing of lines. */
  function steer(code: number): boolean {
    const several = /^[78][2-9]$/.test(String(code));
    if (code === 96) open?.groups.forEach((group) => (group.kind = 'polygon'));
    if (code === 96 || code === 99) open = undefined;
    else if (code === 91 || several) {
      const groups = Array.from({ length: several ? code % 10 : 1 }, () =>
        file.begin({ kind: 'line', ...ofLine }),
      );
      [open, ofLine] = [{ code, groups, turn: 0 }, undefined];
    } else return false;
    return true;
  }

  function read(text: string, line: number): void {
    const [start = '', block] = /^\s*(-?\d\d)(?:[ \t_]|$)/.exec(text) ?? [];
    const rest = text.slice(start.length).trimEnd();
    const code = block === '09' && (start.endsWith('_') ? /^\d\d\b/ : /^\s*\d\d$/).exec(rest);
    if (block === '05') {
      const group = open?.groups[open.groups.length > 1 ? lineOfTurn(open.code, open.turn++) : 0];
      const row = coordinateBlock(rest, line);
      // The surveyor may have taken out the row that the comment stood before.
      const said = ofPoint?.name === row.name ? ofPoint : undefined;
      file.add({ source: 'survey', ...said, ...row, stated }, group);
      ofPoint = undefined;
    } else if (block === '01') stated = statedByKofCode(systemCode(text)) ?? stated;
    else if (code) {
      if (!steer(Number(code[0]))) file.skip(line, text);
    } else if (block === '00' || block === '09') comment(rest);
    // A minus strikes a block out. Others hold an instrument's raw observations.
    else if (block === undefined && holdsCoordinate(text))
      throw refusalAt(line, (t) => t.noBlock(excerpt(text)));
    else if (text.trim()) file.skip(line, text);
  }

  let line = 0;
  await inBatches(lines, progress, (batch) => batch.forEach((text) => read(text, ++line)));
  return file;
}

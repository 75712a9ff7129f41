import deburr from 'lodash/deburr';
import sumBy from 'lodash/sumBy';
import { dayOf, joined } from '@/i18n/format';
import { factTexts, terms } from '@/i18n/texts';
import { cornerLetter } from '@/trench/names';
import { notASurvey } from '@/trench/notASurvey';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { Corner } from '@/trench/schema';
import { captionsOf, captionText, isMinor, type Caption } from './captions';
import { kofCodeOf } from './coordinates/grids';
import { inBatches } from './inBatches';
import { onGrid, type GridOptions } from './onGrid';
import { shapedIn } from './shapes';
import { stationsOf } from './stations';

const NEWLINE = '\r\n';
const [NAME_WIDTH, CODE_WIDTH, COMMENT_WIDTH] = [10, 8, 76];

const standIns: [RegExp, string][] = [
  [/[–—−]/, '-'],
  [/[⌀∅]/, 'Ø'],
  [/‰/, 'o/oo'],
  [/[“”„]/, '"'],
  [/[‘’]/, "'"],
];
const standInFor = (letter: string): string =>
  standIns.find(([signs]) => signs.test(letter))?.[1] ??
  (deburr(letter.normalize('NFKD')).replace(/[^ -~°]/g, '') || '?');

/** Surveyors' programs count a row's columns in bytes, so the file is Latin-1. */
const inLatin1 = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .replace(/[^ -~\u00a1-\u00ff]/g, standInFor);

const field = (text: string, width: number): string =>
  inLatin1(text).trim().replace(/ /g, '_').slice(0, width);

const commentLines = RegExp(`\\S.{0,${COMMENT_WIDTH - 1}}(?= |$)|\\S{${COMMENT_WIDTH}}`, 'g');
/** Import reads `[name=value]`, so the user's own text never has that form. */
const comment = (text: string): string[] =>
  (
    inLatin1(text)
      .replace(/\[(?=\w+=)/g, '[ ')
      .match(commentLines) ?? []
  ).map((line) => ` 00 ${line}`);

const textsOf = (captions: Caption[]): string[] =>
  captions.filter(({ layer }) => !isMinor(layer)).map(captionText);

async function bytesOf(blocks: readonly string[], progress: Progress): Promise<Uint8Array> {
  const bytes = new Uint8Array(sumBy(blocks, (block) => block.length + NEWLINE.length));
  let at = 0;
  for (const block of blocks) {
    await progress(at / bytes.length);
    const text = block + NEWLINE;
    for (let i = 0; i < text.length; i++) bytes[at++] = text.charCodeAt(i);
  }
  return bytes;
}

/** Points and lines for a surveyor, as the bytes of a KOF file with north first. */
export async function toKof(
  records: TrenchRecords,
  options: GridOptions,
  progress: Progress,
): Promise<Uint8Array> {
  const { language, zone } = options;
  const stations = await stationsOf(records, progress);
  const { spots, outlineOf, warning } = await onGrid(records, options, partOf(progress, 0, 0.4));
  const captions = captionsOf(records, language);
  const names = new Map<Corner, string>();
  const taken = new Set<string>();

  /** A name that is too long is cut, and numbered if another is cut to the same. */
  function shortName(name: string): string {
    let short = field(name, NAME_WIDTH);
    for (let n = taken.size; !short || taken.has(short); n++)
      short = `${field(name, NAME_WIDTH - `~${n}`.length)}~${n}`;
    taken.add(short);
    return short;
  }

  /** What is said of a place stands before its row. Import reads the part in brackets. */
  function rowsOf(place: Corner & { id?: string }, fullName: string): string[] {
    const said: string[] = [];
    if (!names.has(place)) {
      const name = shortName(fullName);
      names.set(place, name);
      const station = stations.get(place.id ?? '');
      const { code = '' } = place;
      const about = [
        name !== fullName && fullName,
        field(code, CODE_WIDTH) !== code && `${terms[language].field.code}: ${code}`,
        ...textsOf(station ? captions.at(station) : []),
      ];
      for (const text of about) if (text) said.push(...comment(`${name}: ${text}`));
    }
    const { source = 'crosshair', accuracyM } = place;
    if (source !== 'survey' || accuracyM) {
      const standing =
        source === 'survey' ? terms[language].source.survey : factTexts[language].notSurveyed;
      const accuracy = accuracyM ? ` accuracy_m=${Number(accuracyM.toFixed(3))}` : '';
      said.push(` 00 ${names.get(place)}: ${standing} [source=${source}${accuracy}]`);
    }
    const { northM, eastM } = spots.get(place)!;
    const columns = [
      names.get(place)!.padEnd(NAME_WIDTH),
      field(place.code ?? '', CODE_WIDTH).padEnd(CODE_WIDTH),
      northM.toFixed(3).padStart(12),
      eastM.toFixed(3).padStart(11),
      place.heightM?.toFixed(3).padStart(8),
    ];
    return [...said, ` 05 ${joined(columns, ' ')}`];
  }

  const { trench } = records;
  const [year, month, day] = dayOf(trench.updatedAt).split('-');
  const system = String(kofCodeOf(zone.grid) ?? '').padStart(7);
  const [job, ...unplaced] = captions.ofJob();
  const about = [job.title, ...job.details, notASurvey(records, language), warning ?? ''];
  const blocks = [
    [
      ` 00 ${zone.name}, EPSG:${zone.grid}`,
      ...about.flatMap(comment),
      ` 01 ${field(trench.name, 12).padEnd(12)} ${day}${month}${year}   2 ${system}      $11100000000`,
    ].join(NEWLINE),
  ];
  let areaNo = 0;
  for (const shaped of shapedIn(records)) {
    const told = captions.along(shaped);
    if (shaped.table !== 'lines' && shaped.table !== 'areas') {
      unplaced.push(...told);
      continue;
    }
    if (shaped.table === 'areas' && shaped.row.note) unplaced.push(told[0]);
    if (shaped.table === 'areas') areaNo++;
    const path = shaped.path();
    const named = path.map((place, i) => ({
      place,
      name: place.name ?? `${cornerLetter(i)}${areaNo}`,
    }));
    const placed = named.filter(({ place }) => spots.has(place));
    const rows = await inBatches(
      placed,
      () => progress(0.7),
      (batch) => batch.flatMap(({ place, name }) => rowsOf(place, name)).join(NEWLINE),
    );
    if (placed.length < 2) {
      blocks.push(...rows);
      continue;
    }
    const end = shaped.closed && outlineOf(shaped)?.ring ? ' 09_96' : ' 09_99';
    blocks.push(
      ` 00 ${inLatin1(told[0].title).slice(0, 55)} [kind=${shaped.row.kind}]`,
      ' 09_91',
      ...rows,
      end,
    );
  }
  return bytesOf(blocks.concat(textsOf(unplaced).flatMap(comment)), partOf(progress, 0.9, 1));
}

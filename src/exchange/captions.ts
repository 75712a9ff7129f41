import { formatDateTime, formatDay, formatNumber, formatTaped, joined } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { factTexts, terms } from '@/i18n/texts';
import { stretchesOf, stretchName, type Stretch } from '@/trench/backfill';
import { areaName, cornerLetter, lineName, nameInTrench } from '@/trench/names';
import { describePhoto } from '@/trench/photoWording';
import { readingText, sourceText } from '@/trench/planWording';
import type { TrenchRecords } from '@/trench/records';
import type { Area, Corner, Depth, Photo, Point, Position, Reading } from '@/trench/schema';
import { describeDepth } from '@/trench/wording';
import { withCompass } from './coordinates/wording';
import { factReader, type Fact, type Facts } from './facts';
import type { Shaped } from './shapes';
import { readingsByPlace, type Station } from './stations';

/** One record in the reader's language: what it is, and then each further fact. */
export interface Caption {
  /** Its untranslated kind. */
  layer: string;
  title: string;
  details: string[];
}

/** The facts that are told as "Label: value", and the term that each is labelled with. */
const fieldOfFact = {
  purpose: 'purpose',
  status: 'status',
  job_ref: 'jobRef',
  address: 'address',
  property_no: 'propertyNo',
  case_no: 'caseNo',
  filled_on: 'filledOn',
  revision_note: 'revisionNote',
  firm: 'firm',
  org_no: 'orgNo',
  phone: 'phone',
  email: 'email',
  recorded_by: 'recordedBy',
  line: 'line',
  source: 'source',
  height_m: 'height',
  code: 'code',
  fall_as_typed: 'fall',
  warning_tape: 'warningTape',
  laid_on: 'laidOn',
  from_point: 'fromPoint',
  to_point: 'toPoint',
  changes: 'changes',
  crossing_deg: 'direction',
  thickness_cm: 'thickness',
  compaction: 'compaction',
  note: 'note',
} as const;

const units: Record<string, string> = { m: ' m', cm: ' cm', deg: '°' };

/** What follows the last underscore of a fact's name tells its unit, or that it is a time. */
const endings: Record<string, string> = {};

/** What a drawing can do without. */
export const isMinor = (layer: string): boolean =>
  layer === 'point_facts' || layer === 'photo' || layer === 'reading';

export const captionText = ({ title, details }: Caption): string =>
  details.length > 0 ? joined([title, details.join('; ')], ' – ') : title;

export interface Captions {
  ofPoint(point: Point): Caption;
  /** One for each thing recorded there. */
  at(station: Station): Caption[];
  /** The record's own, and then its corners' and readings', or its layers'. */
  along(shaped: Shaped): [Caption, ...Caption[]];
  /** The job's own, and then what has no place. */
  ofJob(): [Caption, ...Caption[]];
}

/** The one wording of every fact, for the formats that people read. */
export function captionsOf(records: TrenchRecords, language: Language): Captions {
  const [words, t] = [terms[language], factTexts[language]];
  const facts = factReader(records, language);
  const [readings, stretches] = [readingsByPlace(records), stretchesOf(records)];
  const labels: Record<string, string> = { ...t.labels };
  for (const [name, field] of Object.entries(fieldOfFact)) labels[name] = words.field[field];
  const codes: Record<string, Record<string, string>> = {
    purpose: words.purpose,
    status: words.status,
    warning_tape: words.warningTape,
  };

  function told(name: string, fact: Fact): string {
    if (Array.isArray(fact))
      return joined(
        fact.map((item) => told(name, item)),
        ' / ',
      );
    if (name === 'found') return withCompass(fact as unknown as Position, language, 7);
    if (typeof fact === 'object')
      return joined([(fact.name ?? fact.point) as string, ...detailsOf(fact)]);
    const ending = (endings[name] ??= name.slice(name.lastIndexOf('_') + 1));
    if (typeof fact === 'number') return formatNumber(fact, language) + (units[ending] ?? '');
    const text = String(fact);
    if (ending === 'at') return formatDateTime(text, language);
    return ending === 'on' ? formatDay(text, language) : (codes[name]?.[text] ?? text);
  }

  function detailsOf(own: Facts): string[] {
    const details: string[] = [];
    for (const name in own) {
      const label = labels[name];
      const fact = own[name];
      if (!label || fact === undefined || fact === false) continue;
      const value = fact === true ? undefined : told(name, fact);
      if (value !== '') details.push(value ? `${label}: ${value}` : label);
    }
    return details;
  }

  const caption = (layer: string, title: string, own: Facts = {}): Caption => ({
    layer,
    title,
    details: detailsOf(own),
  });
  const ofPlace = (title: string, place: Corner, own: Facts): Caption =>
    caption(
      'point_facts',
      title,
      Object.assign(own, { source: place.source && sourceText(place, language) }),
    );
  const ofReading = (reading: Reading): Caption =>
    caption('reading', readingText(records, reading, language));
  function ofDepth(depth: Depth): Caption {
    const title = `${words.field.depth} ${depth.depthCm} cm, ${describeDepth(records, depth, language)}`;
    return caption('depth', title, facts.of('depths', depth));
  }
  const ofTie = ({ from, distanceM }: { from: string; distanceM: number }): Caption =>
    caption('tie', `${from}: ${formatTaped(distanceM, language)} m`);
  const ofPhoto = (photo: Photo): Caption =>
    caption('photo', `${t.photo}, ${describePhoto(photo, language)}`, facts.of('photos', photo));

  const ofLayers = ({ layers }: Stretch): Caption[] =>
    layers.map((layer, i) =>
      caption(
        'backfill',
        `${words.field.layer} ${i + 1}: ${layer.material}`,
        facts.of('backfillLayers', layer),
      ),
    );
  const stretchTitle = (stretch: Stretch): string =>
    `${words.section.backfill}: ${stretchName(records, stretch, language)}`;

  function ofArea(area: Area): [Caption, ...Caption[]] {
    const own = facts.of('areas', area);
    const name = areaName(area, language);
    const corners = (own.corners as Facts[]).map((corner, i) =>
      ofPlace(
        joined([words.corner(name, cornerLetter(i)), corner.name as string]),
        area.corners[i]!,
        corner,
      ),
    );
    return [
      caption(area.kind, name, own),
      ...corners.filter(({ details }, i) => details.length > 0 || area.corners[i]!.name),
      ...(readings.get(area.id) ?? []).map(ofReading),
    ];
  }

  return {
    ofPoint: (point) => ofPlace(point.name, point, facts.of('points', point)),
    at: ({ point, installations, depths, photos, readings: taken }) =>
      installations
        .map((part) =>
          caption(
            part.kind,
            nameInTrench(records, part, language),
            facts.of('pointInstallations', part),
          ),
        )
        .concat(
          depths.map(ofDepth),
          point.ties?.map(ofTie) ?? [],
          taken.map(ofReading),
          photos.map(ofPhoto),
        ),
    along({ table, row }) {
      if (table === 'areas') return ofArea(row);
      const own = facts.of(table, row);
      if (table === 'lines') return [caption('trench', lineName(row, language), own)];
      if (table === 'linearInstallations')
        return [caption(row.type, nameInTrench(records, row, language), own)];
      const stretch = stretches.find(({ named }) => named === row)!;
      return [caption('backfill', stretchTitle(stretch), own), ...ofLayers(stretch)];
    },
    ofJob: () => [
      caption('notes', records.trench.name, facts.ofTrench()),
      ...stretches
        .filter(({ named, layers }) => !named && layers.length > 0)
        .flatMap((rest) => [caption('backfill', stretchTitle(rest)), ...ofLayers(rest)]),
      ...records.attachments.map((each) =>
        caption(
          'notes',
          joined([words.attachmentKind[each.kind], each.title], ': '),
          facts.of('attachments', each),
        ),
      ),
    ],
  };
}

import XmlBuilder from 'fast-xml-builder';
import type { Position } from 'geojson';
import escapeHtml from 'lodash/escape';
import { inks } from '@/drawing/inks';
import { linearStyles } from '@/drawing/installationStyle';
import { crossingPaint } from '@/drawing/plan/planPoints';
import { lines } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { nameInTrench } from '@/trench/names';
import { notASurvey } from '@/trench/notASurvey';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import { captionsOf, captionText, type Caption } from './captions';
import { inBatches } from './inBatches';
import { crossingLinesIn, geometryOf, pointAt, shapedIn, type Geometry } from './shapes';
import { stationsOf } from './stations';

/** XML forbids these in text, and the library lets them through. */
const FORBIDDEN = /[\0-\x08\v\f\x0e-\x1f\ufffe\uffff]/g;

const xml = new XmlBuilder({ ignoreAttributes: false });

/** KML writes a colour as opacity, blue, green, red. */
const kmlColour = (hex: string, opacity = 'ff'): string =>
  hex.toLowerCase().replace(/#(..)(..)(..)/, `${opacity}$3$2$1`);

const pen = (colour: string, width: number, opacity?: string): object => ({
  LineStyle: { color: kmlColour(colour, opacity), width },
});
const penAndFill = (colour: string): object => ({
  ...pen(colour, 2),
  PolyStyle: { color: kmlColour(colour, '40') },
});

/**
 * By the captions' layers. Pipes in one trench lie on top of each other, so each type is drawn
 * thinner than the one before, and they show as stripes.
 */
function stylesFor({ linearInstallations }: TrenchRecords): Record<string, object> {
  const types = [...new Set(linearInstallations.map(({ type }) => type))];
  const widest = 3 * types.length;
  return {
    backfill: pen(inks.marker, widest + 9, '80'),
    trench: pen(types.length > 0 ? inks.rule : inks.ink, widest + 3),
    ...Object.fromEntries(
      types.map((type, i) => [type, pen(linearStyles[type].color, widest - 3 * i)]),
    ),
    dug_out: penAndFill(inks.blue),
    outline: penAndFill(inks.pencil),
    existing: pen(inks.pencil, 2),
    crossing: pen(crossingPaint(true).stroke!, 3),
    point_facts: { IconStyle: { scale: 0.6 }, LabelStyle: { scale: 0.8 } },
  };
}

/** Viewers show a description as HTML, so the user's text is escaped for that as well as for XML. */
const asHtml = (parts: string[]): string => escapeHtml(lines(parts)).replace(/\r?\n/g, '<br>');

const named = (title: string, description: string[]): Record<string, unknown> => ({
  name: title.replace(FORBIDDEN, ''),
  description: asHtml(description).replace(FORBIDDEN, '') || undefined,
});

const through = (path: Position[]): object => ({
  coordinates: path.map((at) => `${at[0]},${at[1]}`).join('\n'),
});

function kmlGeometry({ type, coordinates }: Geometry): object {
  if (type === 'Point') return { Point: through([coordinates]) };
  if (type === 'LineString') return { LineString: through(coordinates) };
  if (type === 'MultiLineString')
    return { MultiGeometry: { LineString: coordinates.map(through) } };
  return { Polygon: { outerBoundaryIs: { LinearRing: through(coordinates[0]!) } } };
}

/** Each is built by itself, since 10,000 at once would freeze the screen. */
function placemark(geometry: Geometry, { layer, title }: Caption, description: string[]): string {
  const own = named(title, description);
  own.styleUrl = `#${layer}`;
  return xml.build({ Placemark: Object.assign(own, kmlGeometry(geometry)) });
}

/** One folder of placemarks, in the reader's language, for Google Earth and its like. */
export async function toKml(
  records: TrenchRecords,
  language: Language,
  progress: Progress,
): Promise<string> {
  const stations = [...(await stationsOf(records, progress)).values()];
  const captions = captionsOf(records, language);
  const styles = stylesFor(records);
  const [job, ...unplaced] = captions.ofJob();
  const shapes = new Map(Object.keys(styles).map((layer) => [layer, [] as string[]]));
  for (const shaped of shapedIn(records)) {
    await progress(0);
    const [geometry, [own, ...more]] = [geometryOf(shaped), captions.along(shaped)];
    if (!geometry) unplaced.push(own, ...more);
    else
      shapes
        .get(own.layer)!
        .push(placemark(geometry, own, [...own.details, ...more.map(captionText)]));
  }
  for (const { part, ends } of crossingLinesIn(records)) {
    const geometry = geometryOf({ path: () => ends });
    const own = { layer: 'crossing', title: nameInTrench(records, part, language), details: [] };
    if (geometry) shapes.get(own.layer)!.push(placemark(geometry, own, []));
  }
  const points = await inBatches(stations, progress, (batch) =>
    batch
      .map((station) => {
        const own = captions.ofPoint(station.point);
        const more = captions.at(station).map(captionText);
        return placemark(pointAt(station.point), own, more.concat(own.details));
      })
      .join('\n'),
  );

  const about = [...job.details, ...unplaced.map(captionText), notASurvey(records, language)];
  const Document = {
    Style: Object.entries(styles).map(([id, style]) => ({ '@_id': id, ...style })),
    Folder: named(job.title, about),
  };
  const frame: string = xml.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    kml: { '@_xmlns': 'http://www.opengis.net/kml/2.2', Document },
  });
  const end = frame.lastIndexOf('</Folder>');
  return [frame.slice(0, end), ...shapes.values(), points, frame.slice(end), ''].flat().join('\n');
}

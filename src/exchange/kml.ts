import { foldersToKML, toKML } from '@placemarkio/tokml';
import type { Geometry } from 'geojson';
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
import { crossingLinesIn, geometryOf, pointAt, shapedIn } from './shapes';
import { stationsOf } from './stations';

/** KML writes a colour as opacity, blue, green, red. */
const kmlColour = (hex: string, opacity = 'ff'): string =>
  hex.toLowerCase().replace(/#(..)(..)(..)/, `${opacity}$3$2$1`);

const pen = (colour: string, width: number, opacity?: string): string =>
  `<LineStyle><color>${kmlColour(colour, opacity)}</color><width>${width}</width></LineStyle>`;
const penAndFill = (colour: string): string =>
  `${pen(colour, 2)}<PolyStyle><color>${kmlColour(colour, '40')}</color></PolyStyle>`;

/**
 * By the captions' layers. Pipes in one trench lie on top of each other, so each type is drawn
 * thinner than the one before, and they show as stripes.
 */
function stylesFor({ linearInstallations }: TrenchRecords): { xml: string; order: string[] } {
  const types = [...new Set(linearInstallations.map(({ type }) => type))];
  const widest = 3 * types.length;
  const styles = [
    ['backfill', pen(inks.marker, widest + 9, '80')],
    ['trench', pen(types.length > 0 ? inks.rule : inks.ink, widest + 3)],
    ...types.map((type, i) => [type, pen(linearStyles[type].color, widest - 3 * i)]),
    ['dug_out', penAndFill(inks.blue)],
    ['outline', penAndFill(inks.pencil)],
    ['existing', pen(inks.pencil, 2)],
    ['crossing', pen(crossingPaint(true).stroke!, 3)],
    [
      'point_facts',
      '<IconStyle><scale>0.6</scale></IconStyle><LabelStyle><scale>0.8</scale></LabelStyle>',
    ],
  ];
  return {
    xml: styles.map(([id, style]) => `\n<Style id="${id}">${style}</Style>`).join(''),
    order: styles.map(([id]) => id!),
  };
}

/** Viewers show a description as HTML, so the user's text is escaped for that as well as for XML. */
const asHtml = (parts: string[]): string => escapeHtml(lines(parts)).replace(/\r?\n/g, '<br>');

/** The library writes whole documents with no styles, and 10,000 points would freeze the screen. */
function placemark(geometry: Geometry, { layer, title }: Caption, description: string[]): string {
  const properties = { name: title, description: asHtml(description) };
  const xml = toKML({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', geometry, properties }],
  });
  return xml
    .slice(xml.indexOf('<Placemark'), xml.lastIndexOf('</Document>'))
    .replace('<ExtendedData></ExtendedData>', `<styleUrl>#${layer}</styleUrl>`);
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
  const shapes = new Map(styles.order.map((layer) => [layer, [] as string[]]));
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
        const [own, more] = [captions.ofPoint(station.point), captions.at(station)];
        return placemark(pointAt(station.point), own, [...more.map(captionText), ...own.details]);
      })
      .join('\n'),
  );

  const about = [...job.details, ...unplaced.map(captionText), notASurvey(records, language)];
  const meta = { name: job.title, description: asHtml(about) };
  const frame = foldersToKML({ type: 'root', children: [{ type: 'folder', meta, children: [] }] });
  const [start, end] = frame.replace('<Document>', `$&${styles.xml}`).split('</Folder>');
  const placemarks = [...shapes.values(), points].flat().join('\n');
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n${start}${placemarks}</Folder>${end}\n`;
  // XML forbids these in text, and the library lets them through.
  return xml.replace(/[\ufffe\uffff]/g, '').replace(/]]>/g, ']]&gt;');
}

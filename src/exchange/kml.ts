import { foldersToKML, toKML } from '@placemarkio/tokml';
import type { Feature, Geometry } from 'geojson';
import escapeHtml from 'lodash/escape';
import { formatNumber, joined, lines } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { terms } from '@/i18n/texts/terms';
import { layoutOf, routeOf } from '@/trench/layout';
import { areaName, lineName, pointName } from '@/trench/names';
import type { Progress } from '@/trench/Progress';
import type { TrenchRecords } from '@/trench/records';
import type { LinearInstallation } from '@/trench/schema';
import { captionsAt, linearCaption } from './captions';
import { lineThrough, pointAt, polygonOf } from './geometries';
import { inBatches } from './inBatches';
import { stationsOf, type Station } from './stations';

/** Viewers show a description as HTML, so the user's text is escaped for that as well as for XML. */
const asHtml = (parts: (string | undefined)[]): string =>
  escapeHtml(lines(parts)).replace(/\r?\n/g, '<br>');

function placemark(geometry: Geometry, name: string, parts: (string | undefined)[]): Feature {
  return { type: 'Feature', geometry, properties: { name, description: asHtml(parts) } };
}

/** The library writes only whole documents, and one of 10,000 points would freeze the screen. */
function xmlOf(features: Feature[]): string {
  const xml = toKML({ type: 'FeatureCollection', features });
  return xml.slice(xml.indexOf('<Placemark'), xml.lastIndexOf('</Document>'));
}

function pointPlacemark(records: TrenchRecords, station: Station, language: Language): Feature {
  const { name, source, accuracyM } = station.point;
  const accuracy = accuracyM ? `±${formatNumber(accuracyM, language, 1)} m` : undefined;
  return placemark(pointAt(station.point), name, [
    ...captionsAt(records, station, language).map(({ text, note }) => joined([text, note])),
    joined([terms[language].source[source], accuracy]),
  ]);
}

function linearDetails(
  records: TrenchRecords,
  it: LinearInstallation,
  language: Language,
): string[] {
  const { field, warningTape } = terms[language];
  return [
    `${field.warningTape}: ${warningTape[it.warningTape]}`,
    ...it.changes.map(({ pointId, note }) => `${pointName(records, pointId)}: ${note}`),
    it.note ?? '',
  ];
}

/** One folder of placemarks, in the reader's language, for Google Earth and its like. */
export async function toKml(
  records: TrenchRecords,
  language: Language,
  progress: Progress,
): Promise<string> {
  const stations = [...(await stationsOf(records, progress)).values()];
  const shapes: string[] = [];
  const add = (...shape: Parameters<typeof placemark>): Promise<void> => {
    shapes.push(xmlOf([placemark(...shape)]));
    return progress(0);
  };
  for (const { line, path } of layoutOf(records).lines) {
    if (path.length > 1) await add(lineThrough(path), lineName(line, language), []);
  }
  for (const it of records.linearInstallations) {
    const route = routeOf(records, it);
    if (route.length < 2) continue;
    await add(
      lineThrough(route),
      linearCaption(it, language),
      linearDetails(records, it, language),
    );
  }
  for (const area of records.areas) {
    await add(polygonOf(area.corners), areaName(area, language), [area.note]);
  }
  const points = await inBatches(stations, progress, (batch) =>
    xmlOf(batch.map((station) => pointPlacemark(records, station, language))),
  );

  const { name, address } = records.trench;
  const meta = { name, description: asHtml([address, terms[language].notASurvey]) };
  const frame = foldersToKML({ type: 'root', children: [{ type: 'folder', meta, children: [] }] });
  const [start, end] = frame.split('</Folder>');
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n${start}${shapes.concat(points).join('\n')}</Folder>${end}\n`;
  // XML forbids these in text, and the library lets them through.
  return xml.replace(/[\ufffe\uffff]/g, '').replace(/]]>/g, ']]&gt;');
}

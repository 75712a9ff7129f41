import { toCsv, type CsvDialect } from '@/exchange/csv';
import { exportFileName } from '@/exchange/fileName';
import { toGeoJson } from '@/exchange/geojson';
import { reportTexts, terms } from '@/i18n/texts';
import type { Assets } from '@/storage/Assets';
import type { ByteSink } from '@/storage/Files';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import { PdfFile } from './pdf/PdfFile';
import { reportPages, type PageSources } from './reportPages';

export interface ReportSources extends PageSources {
  assets: Assets;
  csvDialect: CsvDialect;
}

export async function writeReport(
  sources: ReportSources,
  sink: ByteSink,
  progress: Progress,
): Promise<void> {
  const { records, language, csvDialect, utmZone } = sources;
  const { trench } = records;
  await progress(0);
  const pdf = new PdfFile(sink, {
    title: `${reportTexts[language].title}: ${trench.name}`,
    author: trench.firm?.name ?? '',
    creator: terms[language].appName,
    language,
    date: new Date(sources.now),
  });
  const pages = await reportPages(sources, pdf, partOf(progress, 0, 0.65));
  const pageCount = pages.length;
  const painting = partOf(progress, 0.65, 0.9);
  for (let number = 1, page; (page = pages.shift()); number++)
    await pdf.addPage(page, () => painting(number / pageCount));

  const csv = await toCsv(records, csvDialect, partOf(progress, 0.9, 0.95), utmZone);
  await progress(0.95);
  await pdf.attach({ name: exportFileName(trench, 'csv'), mimeType: 'text/csv', text: csv });
  const geoJson = await toGeoJson(records, language, partOf(progress, 0.95, 1));
  await progress(1);
  await pdf.attach({
    name: exportFileName(trench, 'geojson'),
    mimeType: 'application/geo+json',
    text: geoJson,
  });
  await pdf.close(sources.assets, () => progress(1));
}

import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import { joined } from '@/i18n/format';
import { readingTexts, reportTexts } from '@/i18n/texts';
import { areaName, cornerLetter, pointName } from '@/trench/names';
import { readingWords } from '@/trench/planWording';
import type { Reading } from '@/trench/schema';
import { Table, type Column } from '../layout/Table';
import type { Report } from '../Report';
import { findingReadings } from './whereToFind';

interface Entry {
  what: string;
  value: string;
}

/** So many places are named in one entry. */
const MOST_ALIKE = 12;

/** For a reading that holds and is often repeated: what it is, and the one place that it is at. */
function repeated(
  { records, language }: Report,
  reading: Reading,
): [kind: Entry, place: string] | undefined {
  if (reading.kind !== 'turn' || reading.toward) return undefined;
  const { from, at, to, turnDeg } = reading;
  if ('pointId' in at) {
    const isPlain = turnDeg === 0 && 'pointId' in from && 'pointId' in to;
    return isPlain
      ? [{ what: '', value: readingTexts[language].straight }, pointName(records, at.pointId)]
      : undefined;
  }
  const area = records.areas.find(({ id }) => id === at.areaId)!;
  const isOwn = [from, to].every((anchor) => 'areaId' in anchor && anchor.areaId === area.id);
  if (!isOwn || Math.abs(turnDeg) !== 90) return undefined;
  return [
    { what: areaName(area, language), value: reportTexts[language].square },
    cornerLetter(at.corner),
  ];
}

/** The readings that "Where to find it" does not give, each with the plan's figure if that differs. */
export async function readings(report: Report): Promise<void> {
  const { flow, records, language, pause } = report;
  if (records.readings.length === 0) return;
  const t = reportTexts[language];
  const given = new Set(records.points.flatMap((point) => findingReadings(report, point)));
  const entries: Entry[] = [];
  const alike: [kind: Entry, place: string][] = [];
  for (const reading of records.readings.filter((each) => !given.has(each))) {
    await pause();
    const { what, value, onPlan } = readingWords(records, reading, language);
    const short = !onPlan && repeated(report, reading);
    if (short) alike.push(short);
    else
      entries.push({
        what,
        value: onPlan ? `${value} (${readingTexts[language].onPlan(onPlan)})` : value,
      });
  }
  for (const group of Object.values(groupBy(alike, ([{ what, value }]) => `${value} ${what}`))) {
    for (const some of chunk(group, MOST_ALIKE)) {
      const { what, value } = some[0]![0];
      entries.push({
        what: joined(
          [
            what,
            joined(
              some
                .map(([, place]) => place)
                .sort((a, b) => a.length - b.length || (a < b ? -1 : 1)),
            ),
          ],
          ': ',
        ),
        value,
      });
    }
  }

  const half = Math.ceil(entries.length / 2);
  const rows = entries.slice(0, half).map((entry, i) => [entry, entries[half + i]]);
  const columns = [0, 1].flatMap((side): Column<(Entry | undefined)[]>[] => [
    { title: t.where, cell: (row) => row[side]?.what },
    { title: t.reading, cell: (row) => row[side]?.value },
  ]);
  await new Table(columns, rows).addUnder(t.readings, flow, pause);
}

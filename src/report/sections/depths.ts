import groupBy from 'lodash/groupBy';
import { depthMark, depthPlot, type DepthSeries } from '@/drawing/depthPlot';
import { inks } from '@/drawing/inks';
import { linearPaint } from '@/drawing/installationStyle';
import { segment } from '@/drawing/paths';
import { SAMPLE_WIDTH } from '@/drawing/plan/legend';
import { group, path, type Paint } from '@/drawing/shapes';
import { joined } from '@/i18n/format';
import { reportTexts } from '@/i18n/texts/report';
import { terms } from '@/i18n/texts/terms';
import { distanceM } from '@/trench/geometry';
import { layoutOf, type LaidLine } from '@/trench/layout';
import { lineName, pointName } from '@/trench/names';
import type { Depth } from '@/trench/schema';
import { body } from '../layout/Flow';
import { legendBlocks } from '../layout/legendBlocks';
import { table, type Column } from '../layout/table';
import type { Report } from '../Report';
import { depthBasis, pipeMeasuredTo } from '@/trench/wording';

const plainDashes = [[], [1, 2], [4, 2], [6, 2, 1, 2]];

/** A pipe's first series has the pipe's own look. Any other must differ from those before it. */
function paintFor({ records }: Report, depth: Depth, taken: readonly DepthSeries[]): Paint {
  const pipe = records.linearInstallations.find(({ id }) => id === depth.installationId);
  const own = pipe ? linearPaint(pipe.type, 0.9) : { stroke: inks.pencil, strokeWidth: 0.7 };
  const alike = taken.filter(({ paint }) => paint.stroke === own.stroke).length;
  return alike === 0 ? own : { ...own, dash: plainDashes[alike % plainDashes.length] };
}

async function plotAlong(
  report: Report,
  { line, path: way }: LaidLine,
  depthsAt: Record<string, Depth[]>,
): Promise<void> {
  const { flow, records, language, pause } = report;
  const series = new Map<string, DepthSeries & { name: string }>();
  let alongM = 0;
  for (const [i, point] of way.entries()) {
    if (i % 64 === 0) await pause();
    alongM += distanceM(way[i - 1] ?? point, point);
    // A branch starts at a point of another line, whose depths are plotted there.
    for (const depth of (point.lineId === line.id && depthsAt[point.id]) || []) {
      const key = `${depth.installationId} ${depth.reference} ${depth.measuredFrom}`;
      if (!series.has(key)) {
        const paint = paintFor(report, depth, [...series.values()]);
        const name = joined(
          [pipeMeasuredTo(records, depth, language), depthBasis(depth, language)],
          ' · ',
        );
        series.set(key, { name, paint, depths: [] });
      }
      series.get(key)!.depths.push({ pointName: point.name, alongM, depthCm: depth.depthCm });
    }
  }
  if (series.size === 0) return;
  const t = reportTexts[language];
  const entries = [...series.values()].map(({ name, paint }) => ({
    name,
    sample: group([path(segment(0, 0, SAMPLE_WIDTH, 0), paint), depthMark([0, 0], paint)], {}),
  }));
  const legend = legendBlocks(flow, entries, 2);
  flow.heading(t.depthsAlong(lineName(line, language)));
  flow.lead(flow.note(t.depthsNote));
  flow.lead(await depthPlot([...series.values()], alongM, body.width, language, pause));
  flow.addTogether(legend);
}

export async function depths(report: Report): Promise<void> {
  const { flow, records, language, pause } = report;
  if (records.depths.length === 0) return;
  const { field, section, depthReference, measuredFrom } = terms[language];
  const depthsAt = groupBy(records.depths, 'pointId');
  const columns: Column<Depth>[] = [
    { title: field.point, share: 44, face: 'mono', cell: (row) => pointName(records, row.pointId) },
    { title: field.depth, share: 48, figures: true, cell: ({ depthCm }) => `${depthCm} cm` },
    { title: field.measuredTo, share: 86, cell: ({ reference }) => depthReference[reference] },
    {
      title: field.installation,
      share: 116,
      cell: (row) => pipeMeasuredTo(records, row, language),
    },
    {
      title: field.measuredFrom,
      share: 96,
      cell: (row) => row.measuredFrom && measuredFrom[row.measuredFrom],
    },
    { title: field.note, share: 125, note: ({ note }) => note },
  ];
  const { points, lines } = layoutOf(records);
  await pause();
  flow.heading(section.depths);
  await table(
    flow,
    columns,
    points.flatMap(({ id }) => depthsAt[id] ?? []),
    pause,
  );
  for (const laid of lines) await plotAlong(report, laid, depthsAt);
}

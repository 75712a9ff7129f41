import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { pipeSample, SAMPLE_WIDTH } from '@/drawing/plan/legend';
import { formatDay, joined, lines } from '@/i18n/format';
import { reportTexts, terms } from '@/i18n/texts';
import { depthTable, type DepthColumn, type DepthTableRow } from '@/trench/depths';
import { formatFall } from '@/trench/fall';
import { inPointOrder, laidLine, routeOf } from '@/trench/layout';
import { lengthOf } from '@/trench/lengths';
import { areaName, lineName, nameInTrench, pipeCode, pointName } from '@/trench/names';
import { lengthText } from '@/trench/planWording';
import type { Area, LinearInstallation } from '@/trench/schema';
import { depthBasis } from '@/trench/wording';
import { Table, type Column } from '../layout/Table';
import type { Report } from '../Report';

/** More pipes than this go on in another table. */
const PIPES_ACROSS = 7;

export async function pipes({ flow, records, language, pause }: Report): Promise<void> {
  const t = reportTexts[language];
  const { field, warningTape } = terms[language];
  function extent({ wholeLineId, fromPointId, toPointId }: LinearInstallation): string {
    const laid = laidLine(records, wholeLineId ?? '');
    if (laid && (laid.line.ring || laid.path.length < 2)) return lineName(laid.line, language);
    return joined([pointName(records, fromPointId), pointName(records, toPointId)], '–');
  }
  const rows = [];
  for (const pipe of records.linearInstallations) {
    await pause();
    const changes = pipe.changes.length > 0 ? inPointOrder(records, pipe.changes) : [];
    rows.push({
      pipe,
      length: lengthText(lengthOf(records, routeOf(records, pipe)), language),
      notes: lines([
        pipe.note,
        ...changes.map(({ pointId, note }) => t.changeAt(pointName(records, pointId), note)),
      ]),
    });
  }
  const columns: Column<(typeof rows)[number]>[] = [
    {
      title: t.pipe,
      icon: { width: SAMPLE_WIDTH, of: ({ pipe }) => pipeSample(pipe.type) },
      cell: ({ pipe }) => nameInTrench(records, pipe, language),
    },
    { title: t.extent, cell: ({ pipe }) => extent(pipe) },
    { title: t.length, figures: true, face: 'sans', cell: ({ length }) => length },
    // The mono face's ‰ is so narrow that it can be read as %.
    {
      title: field.fall,
      figures: true,
      face: 'sans',
      cell: ({ pipe }) => formatFall(pipe, language),
    },
    { title: field.warningTape, cell: ({ pipe }) => warningTape[pipe.warningTape] },
    { title: field.laidOn, cell: ({ pipe }) => pipe.laidOn && formatDay(pipe.laidOn, language) },
    { title: field.note, note: ({ notes }) => notes },
  ];
  await new Table(columns, rows).addUnder(t.along, flow, pause);
}

/** Points by pipes. A depth to a part stands with that part. */
export async function depths({ flow, records, language, pause }: Report): Promise<void> {
  const { field, section } = terms[language];
  const { columns: all, rows } = depthTable(records);
  const bases = uniq(all.map(({ way }) => depthBasis(way, language)));
  const nameOf = ({ pipe }: DepthColumn): string => (pipe ? pipeCode(records, pipe, language) : '');
  for (const shown of chunk([...all.entries()], PIPES_ACROSS)) {
    await pause();
    const notesOf = ({ cells }: DepthTableRow): string =>
      lines(
        shown.flatMap(([place, column]) =>
          cells[place]!.map(
            ({ note }) =>
              note &&
              joined(
                [shown.length > 1 && (nameOf(column) || depthBasis(column.way, language)), note],
                ': ',
              ),
          ),
        ),
      );
    const columns: Column<DepthTableRow>[] = [
      { title: field.point, face: 'mono', cell: ({ point }) => point.name },
      ...shown.map(([place, column]): Column<DepthTableRow> => ({
        title:
          lines([
            nameOf(column),
            bases.length > 1 && depthBasis(column.way, language).replace(', ', '\n'),
          ]) || field.depth,
        figures: true,
        cell: ({ cells }) => joined(cells[place]!.map(({ depthCm }) => `${depthCm}\u00A0cm`)),
      })),
      { title: field.note, note: notesOf },
    ];
    const filled = rows.filter(({ cells }) => shown.some(([place]) => cells[place]!.length > 0));
    const basis = bases.length === 1 ? `${field.measuredTo}: ${bases[0]}.` : '';
    await new Table(columns, filled).addUnder(section.depths, flow, pause, basis);
  }
}

/** Only those with more to tell than the plan does. */
export async function areas({
  flow,
  records,
  language,
  unnamedAreas,
  pause,
}: Report): Promise<void> {
  const { field, areaKind } = terms[language];
  const columns: Column<Area>[] = [
    { title: field.name, cell: (area) => areaName(area, language) },
    { title: field.kind, cell: ({ kind }) => areaKind[kind] },
    { title: field.note, note: ({ note }) => note },
  ];
  const rows = records.areas.filter((area) => area.note || unnamedAreas.has(area));
  await new Table(columns, rows).addUnder(reportTexts[language].areas, flow, pause);
}

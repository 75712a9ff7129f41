import { anchorPosition, layoutOf } from './layout';
import { tables, type Table, type TrenchRecords } from './records';
import type { Line } from './schema';

export interface Fault {
  table: Table;
  id: string;
  /** The field that points at nothing, or whose value must be unique and is not. */
  field: string;
}

function firstRepeated<R>(rows: readonly R[], key: (row: R) => string): R | undefined {
  const seen = new Set<string>();
  return rows.find((row) => seen.size === seen.add(key(row)).size);
}

/** The first broken reference or repeated identity in a trench, if it has one. */
export function findFault(records: TrenchRecords): Fault | undefined {
  const { pointById } = layoutOf(records);
  const lineById = new Map(records.lines.map((line) => [line.id, line]));
  const pipeIds = new Set(records.linearInstallations.map(({ id }) => id));
  const isPoint = (id: string | undefined): boolean => pointById.has(id ?? '');

  function reachesMain(start: Line): boolean {
    let line: Line | undefined = start;
    for (let steps = 0; line?.kind === 'branch' && steps < lineById.size; steps++) {
      line = lineById.get(pointById.get(line.parentPointId ?? '')?.lineId ?? '');
    }
    return line?.kind === 'main' && line.parentPointId === undefined;
  }

  const [, secondMain] = records.lines.filter((line) => line.kind === 'main');
  const { lines, points, linearInstallations: pipes, depths } = records;
  const suspects: [Table, string, { id: string } | undefined][] = [
    ...tables.map((table): [Table, string, { id: string } | undefined] => [
      table,
      'id',
      firstRepeated<{ id: string }>(records[table], (row) => row.id),
    ]),
    ['lines', 'kind', secondMain],
    ['points', 'lineId', points.find((point) => !lineById.has(point.lineId))],
    ['lines', 'parentPointId', lines.find((line) => !reachesMain(line))],
    ['points', 'name', firstRepeated(points, (point) => point.name)],
    [
      'points',
      'measurements',
      points.find((point) => point.measurements?.some((m) => !anchorPosition(records, m.from))),
    ],
    [
      'linearInstallations',
      'wholeLineId',
      pipes.find(({ wholeLineId }) => wholeLineId && !lineById.has(wholeLineId)),
    ],
    ...(['fromPointId', 'toPointId'] as const).map(
      (end): [Table, string, { id: string } | undefined] => [
        'linearInstallations',
        end,
        pipes.find((pipe) => (pipe[end] || !pipe.wholeLineId) && !isPoint(pipe[end])),
      ],
    ),
    [
      'linearInstallations',
      'changes',
      pipes.find((pipe) => pipe.changes.some((change) => !isPoint(change.pointId))),
    ],
    ['pointInstallations', 'pointId', records.pointInstallations.find((p) => !isPoint(p.pointId))],
    ['depths', 'pointId', depths.find((depth) => !isPoint(depth.pointId))],
    [
      'depths',
      'installationId',
      depths.find(({ installationId }) => installationId && !pipeIds.has(installationId)),
    ],
    ['photos', 'pointId', records.photos.find((photo) => !isPoint(photo.pointId))],
  ];
  for (const [table, field, row] of suspects) if (row) return { table, id: row.id, field };
  return undefined;
}

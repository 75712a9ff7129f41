import { placeFile, runsOf, systemOf } from '@/exchange/points/placing';
import { readPointFile } from '@/exchange/points/readPointFile';

const noProgress = async () => undefined;

/** A file as far as the preview. `chosen` answers the question about its system, if that is asked. */
export async function placedFile(content, near?, chosen?) {
  const file = await readPointFile(Buffer.from(content), noProgress);
  const { system = chosen, candidates } = systemOf(file, near);
  const groups = system ? await placeFile(file, system, noProgress) : [];
  const rows = groups.flatMap((group) => group.rows);
  return {
    ...file,
    system,
    candidates,
    groups,
    rows,
    runs: (picks?) => runsOf(groups, 'survey.txt', picks),
  };
}

const kofRow = (name, code, north, east, height) =>
  ` 05 ${name.padEnd(10)} ${code.padEnd(8)} ${north.toFixed(3).padStart(12)} ${east.toFixed(3).padStart(11)} ${height.toFixed(3).padStart(8)}`;

/** A line of points in Oslo, in each format. */
export function pointList(format: 'kof' | 'csv' | 'gpx', count: number): string {
  const rows = Array.from({ length: count }, (_, i) => ({
    name: `S${i + 1}`,
    north: 6643119 + i * 0.5 + 0.125,
    east: 597980 + 20 * Math.sin(i / 40) + 0.25,
    height: 40 + (i % 50) / 8,
  }));
  const lines = {
    kof: () => [
      ' 01 Job          06012027   2      22      $11100000000',
      ...rows.map((r) => kofRow(r.name, '8245', r.north, r.east, r.height)),
    ],
    csv: () => [
      'Punkt;Nord (UTM32);Øst (UTM32);Høyde',
      ...rows.map((r) =>
        [r.name, ...[r.north, r.east, r.height].map((n) => n.toFixed(3).replace('.', ','))].join(
          ';',
        ),
      ),
    ],
    gpx: () => [
      '<?xml version="1.0"?>\n<gpx version="1.1"><trk><trkseg>',
      ...rows.map(
        (r, i) =>
          `<trkpt lat="${(59.9139 + i * 5e-6).toFixed(7)}" lon="10.7522"><ele>${r.height}</ele><name>${r.name}</name></trkpt>`,
      ),
      '</trkseg></trk></gpx>',
    ],
  };
  return `${lines[format]().join('\n')}\n`;
}

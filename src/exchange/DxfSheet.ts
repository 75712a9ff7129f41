import {
  Colors,
  Dxfier,
  DxfWriter,
  LWPolylineFlags,
  MTextAttachmentPoint,
  point3d,
  Units,
} from '@tarikjabiri/dxf';
import type { Offset } from '@/trench/geometry';

/** Readable when plotted at 1:100. */
export const TEXT_HEIGHT_M = 0.25;

/** AutoCAD's colour numbers nearest to the report's colours. Other layers are black or white. */
const layerColours: Record<string, number> = {
  WATER: Colors.Blue,
  SEWER: Colors.Green,
  COMBINED: Colors.Red,
  DRAIN: 34,
  CABLE: Colors.Magenta,
  DUCT: 30,
  GAS: 42,
  TRENCH: 8,
};

const asCode = (letter: string): string =>
  `\\U+${letter.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;

/**
 * One line of MTEXT in plain ASCII, with nothing that begins a formatting code. Programs disagree
 * on a DXF's encoding, and GDAL reads `\U+00C6` in MTEXT but not in TEXT.
 */
function escaped(text: string): string {
  return text
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .replace(/[\ud800-\udfff]+/g, '?')
    .replace(/[\\{}]/g, '\\$&')
    .replace(/[^ -~]|\^|%(?=%)/g, asCode);
}

/** A drawing in metres. Layers are made as they are used. */
export class DxfSheet {
  private readonly writer = new DxfWriter();
  private readonly written: string[] = [];

  private on(layer: string): { layerName: string } {
    const layerName = layer.toUpperCase();
    if (!this.writer.layer(layerName)) {
      this.writer.addLayer(layerName, layerColours[layerName] ?? Colors.White);
    }
    return { layerName };
  }

  point(layer: string, { eastM, northM }: Offset): void {
    this.writer.addPoint(eastM, northM, 0, this.on(layer));
  }

  text(layer: string, { eastM, northM }: Offset, text: string): void {
    const options = { ...this.on(layer), attachmentPoint: MTextAttachmentPoint.BottomLeft };
    this.writer.addMText(point3d(eastM, northM), TEXT_HEIGHT_M, escaped(text), options);
  }

  path(layer: string, path: readonly Offset[], { closed = false } = {}): void {
    const vertices = path.map(({ eastM, northM }) => ({ point: { x: eastM, y: northM } }));
    const flags = closed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
    this.writer.addLWPolyline(vertices, { ...this.on(layer), flags });
  }

  /** Turns what was added into text now, since 10,000 points at once would freeze the screen. */
  flush(): void {
    const output = new Dxfier();
    for (const entity of this.writer.modelSpace.entities.splice(0)) entity.dxfy(output);
    if (output.lines.length > 0) this.written.push(`${output.stringify()}\n`);
  }

  /** The whole file. It opens on a view of what was added since the last flush. */
  finish(): string {
    this.writer.setUnits(Units.Meters);
    // A point is a dot too small to see, unless it is given a shape (a cross) and a size.
    this.writer.setVariable('$PDMODE', { 70: 3 });
    this.writer.setVariable('$PDSIZE', { 40: TEXT_HEIGHT_M });
    const frame = this.writer.stringify();
    const entities = '\n2\nENTITIES\n';
    const at = frame.indexOf(entities) + entities.length;
    return `${frame.slice(0, at)}${this.written.join('')}${frame.slice(at)}\n`;
  }
}

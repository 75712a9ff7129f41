import {
  Colors,
  Dxfier,
  DxfWriter,
  LWPolylineFlags,
  MTextAttachmentPoint,
  point3d,
  PolylineFlags,
  Units,
} from '@tarikjabiri/dxf';
import type { Offset } from '@/trench/geometry';
import { isMinor } from './captions';

/** Readable when plotted at 1:100. */
export const TEXT_HEIGHT_M = 0.25;
const TEXT_WIDTH_M = 25;
const LETTERS_A_LINE = 110;
/** The most that DXF allows in one value. */
const LONGEST_VALUE = 250;

export interface Spot extends Offset {
  heightM?: number;
}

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
  EXISTING: 8,
  BACKFILL: 36,
};

/** Most texts have none of this, and are spared three passes. */
const UNTIDY = /[^ -[\]-z|~\u00a1-\u00ff–]| {2}/;

const asCode = (letter: string): string =>
  `\\U+${letter.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;

/**
 * One line of MTEXT in plain ASCII, with nothing that begins a formatting code. Programs disagree
 * on a DXF's encoding, and GDAL reads `\U+00C6` in MTEXT but not in TEXT.
 */
function escaped(text: string): string {
  const tidy = UNTIDY.test(text)
    ? text
        .replace(/[\s\u0000-\u001f]+/g, ' ')
        .replace(/[\ud800-\udfff]+/g, '?')
        .replace(/[\\{}]/g, '\\$&')
    : text;
  return tidy.replace(/[^ -~]|\^|%(?=%)/g, asCode);
}

/** The library writes a text of any length as one value. The format wants pieces, the last apart. */
class SplittingDxfier extends Dxfier {
  override primaryText(text: string): void {
    if (text.length <= LONGEST_VALUE) return this.push(1, text);
    const pieces = [''];
    // A code is never cut, and no piece ends in a space that a reader might trim.
    for (const letter of text.match(/ ?(?:\\U\+.{4}|\\.|.)/g) ?? []) {
      if (pieces.at(-1)!.length + letter.length > LONGEST_VALUE) pieces.push('');
      pieces[pieces.length - 1] += letter;
    }
    pieces.forEach((piece, i) => this.push(i < pieces.length - 1 ? 3 : 1, piece));
  }
}

/** A drawing in metres. Layers are made as they are used. */
export class DxfDrawing {
  private readonly writer = new DxfWriter();
  private readonly layers = new Map<string, { layerName: string }>();
  private readonly written: string[] = [];

  private on(layer: string): { layerName: string } {
    if (!this.layers.has(layer)) {
      const layerName = layer.toUpperCase();
      const colour = layerColours[layerName] ?? Colors.White;
      // A layer with a negative colour is switched off until the reader wants it.
      this.writer.addLayer(layerName, isMinor(layer) ? -colour : colour);
      this.layers.set(layer, { layerName });
    }
    return this.layers.get(layer)!;
  }

  point(layer: string, { eastM, northM, heightM = 0 }: Spot): void {
    this.writer.addPoint(eastM, northM, heightM, this.on(layer));
  }

  /** Hangs the text from `topLeft`, and gives about how many lines it is wrapped into. */
  text(layer: string, { eastM, northM }: Offset, text: string): number {
    const lines = Math.ceil(text.length / LETTERS_A_LINE);
    this.writer.addMText(point3d(eastM, northM), TEXT_HEIGHT_M, escaped(text), {
      layerName: this.on(layer).layerName,
      attachmentPoint: MTextAttachmentPoint.TopLeft,
      width: lines > 1 ? TEXT_WIDTH_M : undefined,
    });
    return lines;
  }

  /** It has heights only when all its spots do, since a missing one would be drawn at sea level. */
  path(layer: string, path: readonly Spot[], closed: boolean): void {
    if (path.every(({ heightM }) => heightM !== undefined)) {
      const vertices = path.map((spot) => ({
        point: point3d(spot.eastM, spot.northM, spot.heightM),
      }));
      const flags = PolylineFlags.Polyline3D | (closed ? PolylineFlags.Closed : 0);
      this.writer.addPolyline3D(vertices, { ...this.on(layer), flags });
      return;
    }
    const vertices = path.map(({ eastM, northM }) => ({ point: { x: eastM, y: northM } }));
    const flags = closed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
    this.writer.addLWPolyline(vertices, { ...this.on(layer), flags });
  }

  /** Turns what was added into text now, since 10,000 points at once would freeze the screen. */
  flush(): void {
    const output = new SplittingDxfier();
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

import { positionSchema, type Position } from './schema';

export type CoordinateFault = 'unreadable' | 'outOfRange' | 'projected';

const pair = String.raw`(-?\d+\.\d+)(?:,|%2C|!4d|/|&m?lon=)[+\s]*(-?\d+\.\d+)`;
/** A link can hold both a dropped pin and the middle of the view. The pin is what was meant. */
const linkPatterns = [new RegExp(`(?:!3d|[?&](?:q|query|coordinate|mlat)=)${pair}`), RegExp(pair)];

const labels = /\b(?:lat(?:itude)?|lo?ng?(?:itude)?|bredde(?:grad)?|lengde(?:grad)?)\b\.?/gi;
const tokens = /[-+]?\d+(?:\.\d+)?|(?:north|nord|south|sør|east|øst|west|vest|[nseøwv])/gi;
const separators = /^[\s,;:/()[\]°º˚'′’´"″”]*$/;

/** Degrees, then perhaps minutes and seconds, of which only the last may have decimals. */
function degreesOf(parts: readonly string[], hemisphere = ''): number {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) => Math.abs(Number(part)));
  const malformed = parts.slice(0, -1).some((part) => part.includes('.'));
  if (malformed || minutes >= 60 || seconds >= 60) return NaN;
  const negative = parts[0]!.startsWith('-') || /^[swv]/i.test(hemisphere);
  return (negative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function checked(lat: number, lon: number): Position | CoordinateFault {
  if (Number.isNaN(lat + lon)) return 'unreadable';
  return positionSchema.safeParse({ lat, lon }).data ?? 'outOfRange';
}

/**
 * Reads latitude and longitude as they are typed or pasted: with decimal points or commas, in
 * degrees, minutes and seconds, with English or Norwegian compass letters, or in a map's link.
 */
export function parseCoordinates(typed: string): Position | CoordinateFault {
  if (/https?:\/\/|geo:/i.test(typed)) {
    const match = linkPatterns.map((pattern) => pattern.exec(typed)).find(Boolean);
    return match ? checked(Number(match[1]), Number(match[2])) : 'unreadable';
  }
  const plain = typed.replace(labels, ' ').replace(/[−–—]/g, '-');
  const text = plain.includes('.') ? plain : plain.replace(/(\d),(\d+)/g, '$1.$2');
  if (/(?:^|[^\d.])\d(?: ?\d{3}){2}(?!\d)/.test(text)) return 'projected';
  const found = text.match(tokens) ?? [];
  const numbers = found.filter((token) => /\d/.test(token));
  const letters = found.filter((token) => !/\d/.test(token));
  const [firstIsLat, secondIsLat] = letters.map((letter) => /^[ns]/i.test(letter));
  const wellLettered = letters.length === 0 || (letters.length === 2 && firstIsLat !== secondIsLat);
  const wellFormed = separators.test(text.replace(tokens, '')) && wellLettered;
  if (!wellFormed || ![2, 4, 6].includes(numbers.length)) return 'unreadable';
  const first = degreesOf(numbers.slice(0, numbers.length / 2), letters[0]);
  const second = degreesOf(numbers.slice(numbers.length / 2), letters[1]);
  return secondIsLat ? checked(second, first) : checked(first, second);
}

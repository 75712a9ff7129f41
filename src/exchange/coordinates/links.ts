import type { Pair } from './systems';

export const isLink = (text: string): boolean => /https?:\/\/|geo:|\w\.[a-z]{2,4}\//i.test(text);

const number = String.raw`(-?\d{1,8}(?:\.\d+)?)`;
const decimal = String.raw`(?<![\d.])(-?\d{1,3}\.\d+)`;
const pair = `${decimal}[,~/][+\\s]{0,3}${decimal}`;

function lastMatch(link: string, pattern: string): Pair | undefined {
  const match = [...link.matchAll(RegExp(pattern, 'gi'))].at(-1);
  return match && [Number(match[1]), Number(match[2])];
}

/** Such as `mlat` and `mlon`, in either order. */
function parameters(link: string, prefix: string): Pair | undefined {
  const [lat, lon] = ['lat(?:itude)?', 'lo?ng?(?:itude)?'].map(
    (axis) => RegExp(`[?&#]${prefix}${axis}=${number}`, 'i').exec(link)?.[1],
  );
  return lat && lon ? [Number(lat), Number(lon)] : undefined;
}

/** Where a route ends. Its start and the middle of its view are never what was meant. */
function destinationIn(link: string): Pair | undefined {
  const stops = /\/dir\/([^?]*?)\/?(?:\/@|\/data=|\?|$)/.exec(link)?.[1]?.split('/') ?? [];
  const lonLat = lastMatch(link, `!1d${decimal}!2d${decimal}(?!.*!1s)`);
  return (
    lastMatch(link, `(?:[?&](?:destination|daddr)=|\\+to:|&route=[^&#]*;)${pair}`) ??
    lastMatch(stops.length > 1 ? stops.at(-1)! : '', pair) ??
    (stops.length > 1 && lonLat ? [lonLat[1], lonLat[0]] : undefined)
  );
}

/**
 * The place in a link to a map, north first. A link can hold both a pin and the middle of the view,
 * and the pin is what was meant. Google's links also keep the pins that were dropped before it.
 */
export function pairInLink(text: string): Pair | undefined {
  const link = text.replace(/%(2C|3B|20|21|3A)/gi, decodeURIComponent);
  if (/\/dir\/|\/directions|[?&](saddr|daddr|destination)=/.test(link)) return destinationIn(link);
  const first = RegExp(pair).exec(link);
  return (
    lastMatch(link, `!3d${decimal}!4d${decimal}`) ??
    lastMatch(link, `[?&](?:q|query|coordinate)=(?:loc:)?${pair}`) ??
    parameters(link, '(?:m|marker_?)') ??
    parameters(link, '') ??
    (first ? [Number(first[1]), Number(first[2])] : undefined)
  );
}

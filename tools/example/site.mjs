/** Things that lie in a trench, as SVG seen from above. Light comes from the upper left. */

const WIDTH = 1024;
const HEIGHT = 768;

export const pipeColours = { water: '#1F6FD0', sewer: '#B4562E', stormwater: '#26282C' };

function randomFrom(seed) {
  let state = seed;
  return () => (state = (state * 16807) % 2147483647) / 2147483647;
}

/** Angular stones over a rectangle. `hue` and `saturation` tell crushed rock from soil. */
export function stones({ box, count, radius, seed, hue = 215, saturation = 5, lightness = 55 }) {
  const random = randomFrom(seed * 7919);
  const [left, top, width, height] = box;
  return Array.from({ length: count }, () => {
    const [x, y] = [left + random() * width, top + random() * height];
    const [size, turn] = [radius * (0.5 + random()), random() * 6];
    const corners = [0, 1, 2, 3, 4].map((corner) => {
      const [angle, reach] = [turn + corner * 1.26, size * (0.7 + random() * 0.5)];
      return `${(x + Math.cos(angle) * reach).toFixed(1)},${(y + Math.sin(angle) * reach).toFixed(1)}`;
    });
    const fill = `hsl(${hue},${saturation}%,${Math.round(lightness - 14 + random() * 28)}%)`;
    return `<polygon points="${corners}" transform="translate(1.5 2)" opacity=".35"/>
      <polygon points="${corners}" fill="${fill}"/>`;
  }).join('');
}

/** Crushed stone between two banks of soil, the floor running from `top` to `bottom`. */
export function trenchFloor(top, bottom, seed) {
  const soil = { radius: 9, hue: 28, saturation: 24, lightness: 36 };
  const bank = (y, height, shade) => `
    <g filter="url(#ragged)">
      <rect x="-60" y="${y}" width="${WIDTH + 120}" height="${height}" fill="url(#${shade})"/>
    </g>`;
  return `
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#5B5D60"/>
    ${stones({ box: [0, top - 30, WIDTH, bottom - top + 60], count: 9000, radius: 8, seed })}
    <rect x="-60" y="${top - 40}" width="${WIDTH + 120}" height="95" opacity=".4" filter="url(#soft)"/>
    ${bank(-60, top + 60, 'farBank')}${bank(bottom, HEIGHT - bottom + 60, 'nearBank')}
    ${stones({ ...soil, box: [0, 0, WIDTH, top - 10], count: 70, seed: seed + 1, lightness: 28 })}
    ${stones({ ...soil, box: [0, bottom + 10, WIDTH, HEIGHT - bottom], count: 90, seed: seed + 2 })}`;
}

/** A round thing along an SVG path: its shadow, its body and the light on it. */
export function tube(path, width, colour, cap = 'butt') {
  const stroke = (paint, share, more = '') =>
    `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width * share}"
      stroke-linecap="${cap}" ${more}/>`;
  const lit = (up, opacity) =>
    `opacity="${opacity}" transform="translate(${-width * up * 0.4} ${-width * up})" filter="url(#sheen)"`;
  return [
    stroke(
      '#000',
      1.1,
      `opacity=".6" transform="translate(5 ${4 + width / 6})" filter="url(#shadow)"`,
    ),
    stroke(colour, 1),
    stroke('#000', 1, 'opacity=".3"'),
    stroke(colour, 0.72, lit(0.08, 1)),
    stroke('#FFF', 0.3, lit(0.16, 0.16)),
    stroke('#FFF', 0.07, lit(0.2, 0.45)),
  ].join('');
}

/** A straight 110 mm pipe across the picture, with a socket joint at `socketX`. */
export function drainPipe(y, colour, socketX) {
  return (
    tube(`M-20 ${y}H${WIDTH + 20}`, 92, colour) +
    tube(`M${socketX} ${y}h84`, 102, colour) +
    tube(`M${socketX + 12} ${y}h20`, 112, colour)
  );
}

/** A folding rule, with a mark every centimetre. */
export function rule(x, y, lengthPx, turnDeg) {
  const marks = Array.from({ length: Math.floor(lengthPx / 8.4) }, (_, cm) => {
    const [length, colour] = cm % 10 ? [cm % 5 ? 6 : 10, '#222'] : [22, '#C01818'];
    return `<path d="M${cm * 8.4} 0v${length}" stroke="${colour}" stroke-width="1.6"/>`;
  });
  return `<g transform="translate(${x} ${y}) rotate(${turnDeg})">
    <rect x="4" y="-8" width="${lengthPx}" height="22" opacity=".5" filter="url(#shadow)"/>
    <rect width="${lengthPx}" height="22" rx="3" fill="#F6D646"/>${marks.join('')}</g>`;
}

export function picture(body) {
  const area = `filterUnits="userSpaceOnUse" x="-100" y="-100" width="1300" height="1000"`;
  const blur = (id, by) =>
    `<filter id="${id}" ${area}><feGaussianBlur stdDeviation="${by}"/></filter>`;
  const gradient = (id, from, to) => `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${blur('soft', 22)}${blur('shadow', 6)}${blur('sheen', 2)}
    ${gradient('farBank', '#7A5B3E', '#35261A')}${gradient('nearBank', '#634830', '#A07E58')}
    <filter id="ragged" ${area} color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency=".022" numOctaves="5" result="noise"/>
      <feDiffuseLighting surfaceScale="7" diffuseConstant="1.25" result="relief">
        <feDistantLight azimuth="225" elevation="55"/>
      </feDiffuseLighting>
      <feDisplacementMap in="SourceGraphic" in2="noise" scale="46" xChannelSelector="R" yChannelSelector="G"/>
      <feComposite in2="relief" operator="arithmetic" k1="1"/>
    </filter>
    ${body}</svg>`;
}

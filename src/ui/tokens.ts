import { inks } from '@/drawing/inks';

export const colour = {
  ...inks,
  /** The ground of whatever does something, but is not the main action. */
  tint: '#E0E8FA',
  markerWash: '#FFF4C7',
  red: '#96130F',
  shade: '#0B1633B3',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const size = {
  touch: 56,
  mainAction: 64,
  icon: 24,
  corner: 2,
  rule: 1,
  heavyRule: 2,
  /** The widest that a form or a single column gets. */
  column: 680,
  /** From this width a screen has two columns: every tablet, either way up. */
  wide: 720,
  sidePane: 340,
} as const;

/** A second tap this soon and this near is a bouncing thumb. */
export const doubleTap = { withinMs: 350, withinDp: 24 } as const;

export const font = { regular: 'PlexSans', bold: 'PlexSansBold', mono: 'PlexMono' } as const;

export const MAX_TEXT_SCALE = 2;

export const typeStyle = {
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: font.bold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: font.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: font.regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: font.bold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  figure: { fontFamily: font.mono, fontSize: 17, lineHeight: 23 },
  smallFigure: { fontFamily: font.mono, fontSize: 14, lineHeight: 19 },
  bigFigure: { fontFamily: font.mono, fontSize: 32, lineHeight: 40 },
} as const;

/** The ruled box that controls and panels are drawn in. */
export const box = {
  borderWidth: size.heavyRule,
  borderColor: colour.ink,
  borderRadius: size.corner,
  backgroundColor: colour.paper,
} as const;

/** One column in the middle of whatever room there is. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;

/** A phone's screen as the user holds it, in dp. */
export interface Display {
  width: number;
  height: number;
  fontScale: number;
  insets: { top: number; right: number; bottom: number; left: number };
  /** With the bar above the keys. */
  keyboardDp: number;
}

const display = (width, height, [top, right, bottom, left], keyboardDp): Display => ({
  width,
  height,
  fontScale: 1,
  insets: { top, right, bottom, left },
  keyboardDp,
});

export const usualDisplay = display(390, 844, [47, 0, 34, 0], 336);

/** An iPhone SE upright, an iPhone 13 mini on its side, and a 5-inch Android phone both ways. */
export const smallestDisplays = {
  ios: {
    upright: display(375, 667, [20, 0, 0, 0], 304),
    lying: display(812, 375, [0, 50, 21, 50], 235),
  },
  android: {
    upright: display(360, 640, [24, 0, 48, 0], 320),
    lying: display(640, 360, [24, 48, 0, 0], 200),
  },
};

import takeWhile from 'lodash/takeWhile';
import { colour, size } from '@/ui/tokens';
import type { PhoneDriver } from '../PhoneDriver';
import { ancestry, isCovered, isScroll, styleOf, viewsIn, type Frame, type View } from './Layout';

const SLACK_DP = 1;
/** Enough of a control to read it and hit it. */
const LEAST_SEEN_DP = 44;

const textOf = (view: View): string =>
  view.props['aria-label'] ??
  view.props.accessibilityLabel ??
  view.children.map((child) => (typeof child === 'string' ? child : textOf(child))).join(' ');

const nameOf = (view: View): string => `${view.type} "${textOf(view).trim().slice(0, 40)}"`;

function cutTo(a: Frame, b: Frame): Frame {
  const [x, y] = [Math.max(a.x, b.x), Math.max(a.y, b.y)];
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  return { x, y, width, height: Math.min(a.y + a.height, b.y + b.height) - y };
}

/** The views that the user has before them: those of the top sheet, else of the screen in front. */
function viewsInFront({ app, process }: PhoneDriver): View[] {
  const isFrame = ({ props }: View) => props.role === 'main' || props.accessibilityViewIsModal;
  const within = (view: View): View[] =>
    viewsIn(view)
      .filter((child) => process!.layout.frameOf(child) && !isCovered(child))
      .flatMap((child) => (child.props.testID === 'map' ? [] : [child, ...within(child)]));
  return within(within(app!.screen.container).findLast(isFrame)!);
}

/** How high the part of a view is that no edge, keyboard or scroll view hides. */
function seenDp({ world, process }: PhoneDriver, view: View): number {
  const { width, height, insets, keyboardDp } = world.display;
  const bottomDp = process!.focused ? keyboardDp : insets.bottom;
  const clear = { x: 0, y: insets.top, width, height: height - insets.top - bottomDp };
  const seen = takeWhile(ancestry(view), ({ type }) => type !== 'Modal')
    .filter((each) => each === view || /hidden|scroll/.test(styleOf(each).overflow))
    .reduce((part, each) => cutTo(part, process!.layout.placeOf(each)), clear);
  return seen.width > 0 ? Math.max(0, Math.round(seen.height)) : 0;
}

function overflowOf({ process }: PhoneDriver, view: View): string[] {
  const { frameOf } = process!.layout;
  const [frame, room] = [frameOf(view)!, frameOf(view.parent!)!];
  if (styleOf(view).position === 'absolute' || isScroll(view.parent)) return [];
  const sticksOutDp = Math.max(
    -frame.x,
    -frame.y,
    frame.x + frame.width - room.width,
    frame.y + frame.height - room.height,
  );
  const { marginTop = 0, margin = 0, marginHorizontal = 0, marginVertical = 0 } = styleOf(view);
  const meantDp = -Math.min(marginTop, margin, marginHorizontal, marginVertical, 0);
  const needsDp =
    view.type === 'Text' ? process!.layout.measure(view, frame.width + SLACK_DP).height : 0;
  const contentDp =
    isScroll(view) && !view.props.horizontal ? frameOf(viewsIn(view)[0]!)!.height : 0;
  return [
    sticksOutDp > meantDp + SLACK_DP && `sticks out by ${Math.round(sticksOutDp)} dp`,
    needsDp > frame.height + SLACK_DP && 'is cut off',
    frame.height + SLACK_DP < Math.min(contentDp, LEAST_SEEN_DP) &&
      `has ${Math.round(frame.height)} dp to scroll in`,
  ].flatMap((fault) => (fault ? `${nameOf(view)} ${fault}` : []));
}

function hidden(driver: PhoneDriver, view: View | undefined, wantedDp: number): string[] {
  const seen = view && seenDp(driver, view);
  return seen! < wantedDp - SLACK_DP ? [`${nameOf(view!)} shows only ${seen} dp`] : [];
}

/** The last blue button. One within a scrolling body is reached by scrolling. */
function mainButton(driver: PhoneDriver): View | undefined {
  return viewsInFront(driver).findLast((view) => {
    const { minHeight, backgroundColor } = styleOf(view);
    const isMain =
      minHeight === size.mainAction && [colour.blue, colour.wash].includes(backgroundColor);
    return (
      isMain && !!view.props.onClick && !!ancestry(view).find(isScroll)?.props.onContentSizeChange
    );
  });
}

/** What is wrong with the screen in front, as it is and with the keyboard open on its fields. */
export async function layoutFaults(driver: PhoneDriver): Promise<string[]> {
  const { app, process } = driver;
  const faults = [
    ...viewsInFront(driver).flatMap((view) => overflowOf(driver, view)),
    ...hidden(driver, mainButton(driver), LEAST_SEEN_DP),
  ];
  const fields = viewsInFront(driver).filter(({ type }) => type === 'TextInput');
  // The first and the last are the hardest to keep in sight.
  for (const field of new Set([fields[0], fields.at(-1)].filter((each) => !!each))) {
    const { layout } = process!;
    const scroll = ancestry(field).find(isScroll);
    if (scroll) layout.scrollTo(scroll, 0);
    process!.focused = field;
    app!.showKeyboard(true);
    await driver.settle();
    const lineDp = layout.measure(field, Infinity).height;
    const wantedDp = field.props.multiline
      ? Math.min(lineDp, size.touch)
      : layout.placeOf(field).height;
    const typing = [
      ...hidden(driver, field, wantedDp),
      ...hidden(driver, mainButton(driver), LEAST_SEEN_DP),
    ];
    faults.push(...typing.map((fault) => `with the keyboard, ${fault}`));
    process!.focused = undefined;
    app!.showKeyboard(false);
    await driver.settle();
  }
  return [...new Set(faults)];
}

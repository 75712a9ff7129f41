import type { TestInstance } from 'test-renderer';
import { Direction, Errata, loadYoga, MeasureMode, type Node, type Yoga } from 'yoga-layout/load';
import type { Display } from './Display';
import { measureText, type Run } from './measureText';
import { applyStyle } from './yogaStyle';

export type View = TestInstance;

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

let yoga: Yoga;
export const layoutLoaded = loadYoga().then((loaded) => void (yoga = loaded));

export const flat = (style): Record<string, any> =>
  Array.isArray(style) ? Object.assign({}, ...style.map(flat)) : style || {};

export const isScroll = (view: View | null): boolean => view?.type === 'RCTScrollView';

/** A screen beneath another. It keeps the layout that it had. */
export const isCovered = ({ type, props }: View): boolean =>
  type === 'RNSScreen' && props['aria-hidden'];

export const viewsIn = (view: View): View[] =>
  view.children.filter((child) => typeof child !== 'string');

export const ancestry = (view: View | null): View[] =>
  view ? [view, ...ancestry(view.parent)] : [];

/** With what the real ScrollView adds, which the preset's stand-in leaves out. */
export function styleOf({ props, parent, type }: View): Record<string, any> {
  const axisOf = ({ horizontal }) => ({ flexDirection: horizontal ? 'row' : 'column' });
  if (type === 'RCTScrollView')
    return flat([
      { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
      axisOf(props as any),
      props.style,
    ]);
  if (isScroll(parent))
    return flat([axisOf(parent!.props as any), parent!.props.contentContainerStyle]);
  return flat(props.style);
}

function runsOf(view: View, fontScale: number, inherited = {}): Run[] {
  const type: any = { ...inherited, ...view.props, ...flat(view.props.style) };
  const scale =
    type.allowFontScaling === false
      ? 1
      : Math.min(fontScale, type.maxFontSizeMultiplier || Infinity);
  const { fontFamily, fontSize = 14, lineHeight = fontSize * 1.3 } = type;
  const parts = view.type === 'TextInput' ? [view.props.value || ' '] : view.children;
  return parts.flatMap((text) =>
    typeof text === 'string'
      ? { text, fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale }
      : runsOf(text, fontScale, type),
  );
}

/** Where Yoga puts every native view, with text measured in the app's own fonts. */
export class Layout {
  private readonly frames = new WeakMap<View, Frame>();
  private readonly told = new WeakMap<View, string>();
  private readonly scrolledDp = new WeakMap<View, number>();

  constructor(private readonly display: () => Display) {}

  /** The room that a text or field needs within a width. */
  measure(view: View, roomDp: number) {
    const isOneLine = view.type === 'TextInput' && !view.props.multiline;
    const runs = runsOf(view, this.display().fontScale);
    return measureText(runs, roomDp, isOneLine ? 1 : view.props.numberOfLines);
  }

  /** Lays the app out, and sends the layout events. */
  update(container: View): void {
    const config = yoga.Config.create();
    config.setErrata(Errata.All);
    config.setPointScaleFactor(3);
    const nodes = new Map<View, Node>();
    const windows = [container];
    const build = (view: View, node = yoga.Node.create(config)): Node => {
      nodes.set(view, node);
      if (!windows.includes(view)) applyStyle(node, styleOf(view));
      if (view.type === 'Text' || view.type === 'TextInput') {
        node.setMeasureFunc((roomDp, mode) =>
          this.measure(view, mode === MeasureMode.Undefined ? Infinity : roomDp),
        );
      } else if (!view.type?.startsWith('RNSVG') && !isCovered(view)) {
        for (const child of viewsIn(view)) {
          if (child.type === 'Modal') windows.push(child);
          else if (styleOf(child).display === 'none') this.frames.delete(child);
          else node.insertChild(build(child), node.getChildCount());
        }
      }
      return node;
    };
    const { width, height } = this.display();
    for (const window of windows) build(window).calculateLayout(width, height, Direction.LTR);

    for (const [view, node] of nodes) {
      const { left: x, top: y, width, height } = node.getComputedLayout();
      this.frames.set(view, { x, y, width, height });
    }
    for (const window of windows) nodes.get(window)!.freeRecursive();
    config.free();
    for (const view of nodes.keys()) this.tell(view, this.frames.get(view)!);
  }

  private tell(view: View, layout: Frame): void {
    const { onLayout } = view.props;
    const onSize = isScroll(view.parent) && view.parent!.props.onContentSizeChange;
    if (!onLayout && !onSize) return;
    const key = JSON.stringify(layout);
    if (this.told.get(view) === key) return;
    this.told.set(view, key);
    if (onSize) onSize(layout.width, layout.height);
    else onLayout({ nativeEvent: { layout }, persist() {} });
  }

  /** Within its parent. Nothing for a view that is not displayed. */
  frameOf = (view: View): Frame | undefined => this.frames.get(view);

  /** On the screen, as scrolled. */
  placeOf(view: View): Frame {
    const frame = this.frameOf(view) ?? { x: 0, y: 0, width: 0, height: 0 };
    if (!view.parent || view.type === 'Modal') return frame;
    const { x, y } = this.placeOf(view.parent);
    return { ...frame, x: x + frame.x, y: y + frame.y - this.scrollOf(view.parent) };
  }

  private scrollOf(view: View): number {
    const wantedDp = this.scrolledDp.get(view);
    if (!wantedDp) return 0;
    const [frame, content] = [view, viewsIn(view).at(-1)!].map(this.frameOf);
    return Math.max(0, Math.min(wantedDp, (content?.height ?? 0) - (frame?.height ?? 0)));
  }

  scrollTo(scroll: View, y: number): void {
    this.scrolledDp.set(scroll, y);
    this.scrolledDp.set(scroll, this.scrollOf(scroll));
  }
}

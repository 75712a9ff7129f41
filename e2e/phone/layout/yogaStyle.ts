import memoize from 'lodash/memoize';
import upperFirst from 'lodash/upperFirst';
import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';
import type { Node } from 'yoga-layout/load';

const member = memoize((name: string): string => name.split('-').map(upperFirst).join(''));
const edgeOf = (name: string): Edge => Edge[name || 'All'];

const plain =
  /^(flex|flexGrow|flexShrink|flexBasis|aspectRatio|width|height|(min|max)(Width|Height))$/;

const named: Record<string, (node: Node, value) => void> = {
  flexDirection: (node, value) => node.setFlexDirection(FlexDirection[member(value)]),
  flexWrap: (node, value) => node.setFlexWrap(Wrap[value === 'nowrap' ? 'NoWrap' : member(value)]),
  justifyContent: (node, value) => node.setJustifyContent(Justify[member(value)]),
  alignItems: (node, value) => node.setAlignItems(Align[member(value)]),
  alignSelf: (node, value) => node.setAlignSelf(Align[member(value)]),
  alignContent: (node, value) => node.setAlignContent(Align[member(value)]),
  position: (node, value) => node.setPositionType(PositionType[member(value)]),
  overflow: (node, value) => node.setOverflow(Overflow[member(value)]),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  inset: (node, value) => node.setPosition(Edge.All, value),
};

const setterOf = memoize((name: string): ((node: Node, value) => void) | undefined => {
  const [, kind, edge] = /^(margin|padding|border)(\w*?)(Width)?$/.exec(name) ?? [];
  const set = `set${upperFirst(kind ?? name)}`;
  if (plain.test(name)) return (node, value) => node[set](value);
  const side = /^(top|right|bottom|left)$/.test(name) ? Edge[member(name)] : undefined;
  if (side !== undefined) return (node, value) => node.setPosition(side, value);
  if (kind && (kind !== 'border' || name.endsWith('Width')))
    return (node, value) => node[set](edgeOf(edge!), value);
  return named[name];
});

/** Tells Yoga what React Native would of a flat style. */
export function applyStyle(node: Node, style: Record<string, any>): void {
  for (const name in style) if (style[name] != null) setterOf(name)?.(node, style[name]);
}

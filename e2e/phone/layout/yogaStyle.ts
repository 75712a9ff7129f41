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

const member = (name: string): string => name.split('-').map(upperFirst).join('');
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

/** Tells Yoga what React Native would of a flat style. */
export function applyStyle(node: Node, style: Record<string, any>): void {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined || value === null) continue;
    const [, kind, edge] = /^(margin|padding|border)(\w*?)(Width)?$/.exec(name) ?? [];
    if (plain.test(name)) node[`set${upperFirst(name)}`](value);
    else if (named[name]) named[name](node, value);
    else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(Edge[member(name)], value);
    else if (kind && (kind !== 'border' || name.endsWith('Width')))
      node[`set${upperFirst(kind)}`](edgeOf(edge!), value);
  }
}

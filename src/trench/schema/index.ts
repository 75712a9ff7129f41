export * from './contents';
export * from './files';
export * from './plan';
export * from './trench';
export { anchorSchema, positionSchema, type Anchor, type Position } from './fields';

import type * as z from 'zod';
import type { Table, Tables } from './records';
import type { Anchor } from './schema';

/** The fields of any member of a union. */
type FieldOf<R> = R extends unknown ? keyof R & string : never;
type ValueOf<R, Field> = R extends unknown ? R[Field & keyof R] : never;
type OwnField<R> = Exclude<FieldOf<R>, 'id' | 'trenchId'>;

/** Whether a field named `…Id` lies anywhere inside. */
type HoldsId<Value> = Value extends readonly (infer Item)[]
  ? HoldsId<Item>
  : Value extends object
    ? { [F in keyof Value]-?: F extends `${string}Id` ? true : HoldsId<Value[F]> }[keyof Value]
    : never;

type ReferenceField<R> = {
  [F in OwnField<R>]: F extends `${string}Id` ? F : true extends HoldsId<ValueOf<R, F>> ? F : never;
}[OwnField<R>];

/** A deletion, as the records that it touches see it. */
export interface Loss {
  before: Tables;
  isGone(table: Table, id: string): boolean;
  holds(anchor: Anchor): boolean;
}

/** Gives the record as it is to be after the loss, or nothing when it goes too. */
type Mend<R> = (row: R, loss: Loss) => R | undefined;

export interface Reference<R> {
  /** The field is the id of a record in that table, or has anchors somewhere inside. */
  to: Table | 'anchors';
  whenGone: 'delete' | 'clear' | Mend<R>;
}

/** Each field's name in the exports, or null for the app's own bookkeeping. */
export type FactNames<R> = Record<OwnField<R>, string | null>;

/** All that the app knows of one kind of record. A field left out of it fails the type check. */
export interface Kind<Schema extends z.ZodType, R = z.infer<Schema>> {
  schema: Schema;
  /** How many a trench may have. */
  most?: number;
  /** The field that breaks a rule between fields, which the schema cannot hold and stay a form's. */
  invalidField?(row: R): string | undefined;
  references: Record<ReferenceField<R>, Reference<R>>;
  /** What any deletion does to it, apart from its references. */
  afterLoss?: Mend<R>;
  facts: FactNames<R>;
}

export function anchorsIn(value: unknown): Anchor[] {
  if (typeof value !== 'object' || value === null) return [];
  if ('pointId' in value || 'areaId' in value) return [value as Anchor];
  return Object.values(value).flatMap(anchorsIn);
}

/** The same value, with each anchor inside it replaced. What has none that changes is not copied. */
export function mapAnchors<Value>(value: Value, change: (anchor: Anchor) => Anchor): Value {
  if (typeof value !== 'object' || value === null) return value;
  if ('pointId' in value || 'areaId' in value) return change(value as Anchor) as Value;
  const entries = Object.entries(value).map(([key, old]) => [key, mapAnchors(old, change), old]);
  if (entries.every(([, mapped, old]) => mapped === old)) return value;
  return (
    Array.isArray(value) ? entries.map(([, item]) => item) : Object.fromEntries(entries)
  ) as Value;
}

import isEqual from 'lodash/isEqual';
import type { DraftForm } from './useDraftForm';

interface ListRow<Item> {
  field(name: keyof Item & string): {
    value: string;
    error?: string;
    onChange(value: string): void;
  };
  remove(): void;
}

/** The rows of a form's field that is a list, each with fields of its own. */
export function listIn<Name extends string, Values extends Record<Name, Record<string, string>[]>>(
  form: DraftForm<Values, unknown>,
  name: Name,
): { rows: ListRow<Values[Name][number]>[]; add(item: Values[Name][number]): void } {
  const items = form.values[name];
  const set = (next: Record<string, string>[]): void =>
    form.set({ [name]: next } as Partial<Values>);
  return {
    rows: items.map((item, index) => ({
      field: (key) => ({
        value: item[key]!,
        error: form.errors[`${name}.${index}.${key}`],
        onChange: (value) =>
          set(items.map((each, i) => (i === index ? { ...each, [key]: value } : each))),
      }),
      remove: () => set(items.filter((_, i) => i !== index)),
    })),
    add: (item) => set([...items, item]),
  };
}

/** The places of the rows taken out of a list, when nothing else in the form has changed. */
export function onlyRemoved<Name extends string, Values extends Record<Name, object[]>>(
  initial: Values,
  values: Values,
  name: Name,
): number[] | undefined {
  const [all, kept] = [initial[name], values[name]];
  const removed: number[] = [];
  all.forEach((row, place) => isEqual(row, kept[place - removed.length]) || removed.push(place));
  const isOnlyChange =
    all.length - removed.length === kept.length && isEqual({ ...values, [name]: all }, initial);
  return isOnlyChange && removed.length > 0 ? removed : undefined;
}

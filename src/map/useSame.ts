import isEqual from 'lodash/isEqual';
import { useState } from 'react';

/** The object from the last render, for as long as `value` equals it. */
export function useSame<Value>(value: Value): Value {
  const [kept, keep] = useState(value);
  if (isEqual(kept, value)) return kept;
  keep(value);
  return value;
}

import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

let made = 0;

/** The count orders ids made in one millisecond: `v7` keeps none when it is handed its randomness. */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)), seq: made++ });
}

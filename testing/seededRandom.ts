/** Numbers from 0 up to 1 that depend on the seed alone (the Park-Miller generator). */
export function seededRandom(seed: number): () => number {
  const MODULUS = 2 ** 31 - 1;
  let state = 1 + ((Math.abs(seed) * 1_000_003) % (MODULUS - 1));
  return () => (state = (state * 48_271) % MODULUS) / MODULUS;
}

export const seededUuid = (random: () => number): string =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(random() * 16).toString(16),
  );

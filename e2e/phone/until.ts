import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** Tries `look` until it stops throwing. */
export async function until<Found>(look: () => Found): Promise<Found> {
  const deadline = Date.now() + Number(process.env.E2E_PATIENCE_MS ?? PATIENCE_MS);
  for (;;) {
    await setTimeout(10);
    try {
      return look();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

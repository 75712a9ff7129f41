import { setImmediate } from 'node:timers/promises';
import { Layout, type View } from './layout/Layout';
import type { World } from './World';

/** One run of the app, from launch to kill. */
export class AppProcess {
  callsWaiting = 0;
  readonly layout = new Layout(() => this.world.display);
  /** The field that has the keyboard. */
  focused?: View;
  private alive = true;
  private readonly cleanUps: (() => void)[] = [];

  constructor(readonly world: World) {}

  /** An asynchronous native function: it runs in a later turn, and never once the app is dead. */
  async<Args extends unknown[], Result>(work: (...args: Args) => Result) {
    return async (...args: Args): Promise<Awaited<Result>> => {
      this.callsWaiting++;
      await setImmediate();
      this.callsWaiting--;
      return await (this.alive ? work(...args) : new Promise<never>(() => {}));
    };
  }

  /** React unmounts after the kill, and what it starts then is ended at once. */
  onKill(cleanUp: () => void): void {
    if (this.alive) this.cleanUps.push(cleanUp);
    else cleanUp();
  }

  follow(event: string, listener: () => void): void {
    this.world.on(event, listener);
    this.onKill(() => this.world.off(event, listener));
  }

  kill(): void {
    this.alive = false;
    for (const cleanUp of this.cleanUps) cleanUp();
  }
}

export const nativeError = (code: string, message: string): Error =>
  Object.assign(new Error(message), { code });

/** A native module that can also send events. */
export const emitting = <Members extends object>(members: Members) =>
  Object.assign(new globalThis.expo.NativeModule() as any, members);

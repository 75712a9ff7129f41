import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fakeIap } from '../../testing/fakeIap';
import type { Fix, NamedFile } from '../Driver';
import { usualDisplay } from './layout/Display';

export const platform = process.env.EXPO_OS as 'ios' | 'android';

export type Permission = 'undetermined' | 'granted' | 'denied';

/** All that outlasts the app's process: its disk, the system's settings, the store and the user. */
export class World extends EventEmitter {
  readonly root = fs.mkdtempSync(path.join(os.tmpdir(), 'trench-phone-'));
  online = true;
  /** Connected, but nothing gets through. */
  deadBar = false;
  /** The addresses that the system's HTTP cache can answer for. */
  readonly httpCache = new Set<string>();
  display = usualDisplay;
  fix?: Fix;
  permissions: Record<'location' | 'camera', Permission> = {
    location: 'undetermined',
    camera: 'undetermined',
  };
  readonly store = fakeIap(platform);
  /** What the user will choose in the next camera or picker. With nothing, they back out. */
  toGive?: NamedFile;
  /** Set it, and the user stays in the next camera until the app is killed. */
  camera?: 'staysOpen' | 'isOpen';
  shared: NamedFile[] = [];

  constructor() {
    super();
    this.install();
    this.store.shop.record('trench_recording_monthly', { offerIOS: { type: 'introductory' } });
  }

  /** Where the app's own folders are. Other apps' documents lie beside them. */
  folder(name: 'Documents' | 'Caches' | 'tmp'): string {
    return path.join(this.root, 'app', name);
  }

  install(): void {
    fs.rmSync(path.join(this.root, 'app'), { recursive: true, force: true });
    for (const name of ['Documents', 'Caches', 'tmp'] as const) {
      fs.mkdirSync(this.folder(name), { recursive: true });
    }
  }

  /** The user allows whatever they have not been asked before. */
  ask(name: keyof World['permissions']): void {
    if (this.permissions[name] === 'undetermined') this.permissions[name] = 'granted';
  }

  permission(name: keyof World['permissions']) {
    const status = this.permissions[name];
    return {
      status,
      granted: status === 'granted',
      canAskAgain: status !== 'denied',
      expires: 'never',
    };
  }

  /** Writes the user's choice to the path that `place` gives for its name. */
  take(place: (name: string) => string): { name: string; file: string } | undefined {
    if (!this.toGive) return undefined;
    const { name, bytes } = this.toGive;
    const file = place(name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, bytes);
    this.toGive = undefined;
    return { name, file };
  }
}

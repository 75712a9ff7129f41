import type { Driver } from '../Driver';
import type { App } from '../pages/App';

/** It begins with an empty app, in Oslo, with a trial running. */
export type Flow = (app: App, driver: Driver) => Promise<void>;

import type { Page } from '@playwright/test';

/** expo-sqlite asks its worker with `{ id, isSync }`, and is answered with the same id. */
const tracker = `
  window.underWay = new Set();
  const { postMessage } = Worker.prototype;
  const answered = ({ data }) => underWay.delete(data.id);
  Worker.prototype.postMessage = function (message, ...rest) {
    if (message?.isSync === false) {
      underWay.add(message.id);
      this.addEventListener('message', answered);
    }
    postMessage.call(this, message, ...rest);
  };
  const { go } = History.prototype;
  History.prototype.go = function (steps) {
    underWay.add('back');
    go.call(this, steps);
  };
  addEventListener('popstate', () => underWay.delete('back'));`;

export async function trackWork(page: Page): Promise<void> {
  await page.addInitScript(tracker);
}

/**
 * A script can act again within a millisecond, which no user can. This waits for the last action's
 * save, after which the app holds taps for a moment, and for its step back in the browser's
 * history, which would overtake the next page.
 */
export async function settled(page: Page): Promise<void> {
  await page.waitForFunction('!window.underWay?.size', undefined, { polling: 10 });
}

/** Lets the work that follows an action begin and end. */
export async function atRest(page: Page): Promise<void> {
  await page.evaluate('new Promise((resolve) => requestIdleCallback(resolve, { timeout: 5000 }))');
  await settled(page);
}

import type { Page } from '@playwright/test';

/** expo-sqlite asks its worker with `{ id, isSync }`, and is answered with the same id. */
const counter = `
  window.databaseCalls = new Set();
  const { postMessage } = Worker.prototype;
  const answered = ({ data }) => databaseCalls.delete(data.id);
  Worker.prototype.postMessage = function (message, ...rest) {
    if (message?.isSync === false) {
      databaseCalls.add(message.id);
      this.addEventListener('message', answered);
    }
    postMessage.call(this, message, ...rest);
  };`;

export async function countDatabaseCalls(page: Page): Promise<void> {
  await page.addInitScript(counter);
}

/** A script can type and kill within a millisecond, which no user can. */
export async function databaseIdle(page: Page): Promise<void> {
  await page.waitForFunction('!window.databaseCalls?.size', undefined, { polling: 20 });
}

// Runs before the app's bundle has arrived, so the rest of the app is stored while it starts.

const OPEN_TAB = 'open tab';

/**
 * An update removes files that a running app may still load. So it takes over only at a launch,
 * and only when no other tab is open.
 */
async function takeWaitingUpdate() {
  const update = (await navigator.serviceWorker.getRegistration())?.waiting;
  const { held } = await navigator.locks.query();
  if (!update || held.filter(({ name }) => name === OPEN_TAB).length > 1) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  update.postMessage('take over');
}

if (navigator.serviceWorker) {
  navigator.serviceWorker.register('/serviceWorker.js').catch(console.warn);
  navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => {
    takeWaitingUpdate().catch(console.warn);
    return new Promise(() => {});
  });
}

import { flows } from '../acceptance/flows';
import { test } from '../chromium/fixtures';

for (const [title, flow] of Object.entries(flows)) {
  test.describe(() => {
    // With no network, the app itself comes from its service worker.
    if (/^check (5|9):/.test(title)) test.use({ serviceWorkers: 'allow' });
    test(title, ({ app, driver }) => flow(app, driver));
  });
}

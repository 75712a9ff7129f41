import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../chromium/fixtures';

const topRoutes = ['/', '/new', '/settings', '/backup', '/subscribe', '/strays', '/nowhere'];
const trenchPages =
  'map checklist installations installation depths depth ties backfill layer details photos attachments report find lengths pipes stretch join import';

/** Text that is cut off by its box or by the screen's edge, and controls too small for a glove. */
function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const offMap = (element) => !element.closest('[data-testid=map]') && element.checkVisibility();
    // A table or a strip that scrolls sideways reaches past the screen's edge.
    const reach = (element) =>
      !element
        ? innerWidth
        : getComputedStyle(element).overflowX === 'auto'
          ? element.getBoundingClientRect().left + element.scrollWidth
          : reach(element.parentElement);
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]:not(input, textarea)')];
    const clipped = texts.filter(offMap).filter((text) => {
      const style = getComputedStyle(text);
      // A name or caption may end in "…" where another screen has it whole.
      if (style.textOverflow === 'ellipsis' && text.role !== 'heading') return false;
      const range = document.createRange();
      range.selectNodeContents(text);
      const ink = range.getBoundingClientRect();
      const box = (text.closest('button, [role=radio]') ?? text).getBoundingClientRect();
      const slack = parseFloat(style.fontSize) / 4;
      return (
        ink.width > 0 &&
        (ink.right > Math.min(box.right, reach(text)) + slack || ink.bottom > box.bottom + slack)
      );
    });
    const controls = [...document.querySelectorAll<HTMLElement>('button, [role=radio], input')];
    const small = controls
      .filter(offMap)
      .filter((c) => Math.min(c.offsetWidth, c.offsetHeight) < 56);
    return [
      ...clipped.map((text) => `clipped: ${text.textContent}`),
      ...small.map((control) => `small: ${control.ariaLabel ?? control.textContent}`),
    ];
  });
}

for (const { locale, viewport, textPx } of [
  { locale: 'nb-NO', viewport: { width: 360, height: 640 }, textPx: 32 },
  { locale: 'en-GB', viewport: { width: 1024, height: 768 }, textPx: 16 },
]) {
  test.describe(() => {
    test.use({ locale, viewport });
    test(`every screen is accessible and whole in ${locale} at ${viewport.width} dp, text ${textPx / 0.16} %`, async ({
      driver,
      page,
    }) => {
      test.slow();
      const browser = await page.context().newCDPSession(page);
      await browser.send('Page.enable');
      await browser.send('Page.setFontSizes', { fontSizes: { standard: textPx } });
      async function check() {
        const title = page.getByRole('heading', { level: 1 }).first();
        await expect(title).toHaveCSS('font-size', textPx === 16 ? '22px' : /^3\d/);
        await page.waitForLoadState('networkidle');
        await expect.soft(expectAccessible(page), page.url()).resolves.toBeUndefined();
        expect.soft(await layoutFaults(page), page.url()).toEqual([]);
      }

      await driver.launch('/');
      await check();
      await driver.tap(/example|eksempel/);
      const trench = await driver.route(/^\/trench\//);
      const pages = trenchPages.split(' ').map((name) => `${trench}/${name}`);
      for (const route of [trench, ...topRoutes, ...pages]) {
        await driver.launch(route);
        await check();
      }
    });
  });
}

import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

/** An iPhone's status bar and home indicator. */
const INSETS = { top: 59, bottom: 34 };

/** Every route without a parameter. */
const ROUTES = readdirSync(new URL('../apps/mobile/src/app/(main)', import.meta.url), {
  recursive: true,
})
  .filter((filePath) => filePath.endsWith('.tsx') && !/[[_]/.test(filePath))
  .map((filePath) => `/${filePath.replace('(tabs)/', '').replace(/\/?index\.tsx$|\.tsx$/, '')}`);

/** Runs in the page. Samples both insets and returns the texts and controls that are drawn there. */
function listObscuredElements({ top, bottom }) {
  const rows = [top / 2, top - 2, innerHeight - bottom + 2, innerHeight - bottom / 2];
  const columns = Array.from({ length: 36 }, (_, index) => 15 + 10 * index);
  const elements = rows.flatMap((y) => columns.map((x) => document.elementFromPoint(x, y)));
  return [
    ...new Set(
      elements.map((element) =>
        element?.closest('[role=button], [role=tab], [role=heading], input, textarea, [dir=auto]'),
      ),
    ),
  ]
    .filter(Boolean)
    .map((element) => element.ariaLabel ?? element.textContent);
}

test('no screen draws a text or a control under the notch or the home bar', async ({ page }) => {
  test.slow();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });

  for (const route of ROUTES) {
    await openApp(page, route);
    await expect(page.getByRole('heading').first()).toBeVisible();

    await expect.poll(() => page.evaluate(listObscuredElements, INSETS), route).toEqual([]);
  }
});

test('the check reports a screen that has no insets', async ({ page }) => {
  await openApp(page, '/play');

  await expect.poll(() => page.evaluate(listObscuredElements, INSETS)).toContain('Play');
});

import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

/** Drags across the illustration, between two fractions of the viewport's width. */
async function swipePage(page, startFraction, endFraction) {
  const { width } = page.viewportSize();
  await page.mouse.move(width * startFraction, 200);
  await page.mouse.down();
  await page.mouse.move(width * endFraction, 200, { steps: 10 });
  await page.mouse.up();
}

test('a swipe turns the page, which the library then shows', async ({ page }) => {
  await openApp(page, '/stories');
  await page.getByRole('button', { name: /^Nuh/ }).click();
  await page.getByText('Page 1 of 6').waitFor();

  await swipePage(page, 0.85, 0.15);
  await page.getByRole('link', { name: /29:14/ }).waitFor();
  await page.goBack();

  await expect(page.getByRole('button', { name: /^Nuh.*Page 2 of 6$/ })).toBeVisible();
});

test('a swipe to the right turns forward in Urdu', async ({ page }) => {
  await openApp(page, '/stories/nuh', { settings: { language: 'ur' } });
  await page.getByText('صفحہ 1 از 6').waitFor();

  await swipePage(page, 0.15, 0.85);

  await expect(page.getByText('صفحہ 2 از 6')).toBeVisible();
});

test('narration from the server turns the page and keeps playing', async ({ page }) => {
  await openApp(page, '/stories/yunus');

  await page.getByRole('button', { name: 'Listen' }).click();

  await expect(page.getByText('Page 2 of 6')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
});

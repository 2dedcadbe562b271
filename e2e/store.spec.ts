import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

test('credits a pack that the server verified', async ({ page }) => {
  await openApp(page, '/store');
  const verification = page.waitForResponse('**/v1/purchases');

  await page.getByRole('button', { name: /^Buy 50 gems/ }).click();

  expect((await verification).ok()).toBe(true);
  await expect(page.getByText('60 gems')).toBeVisible();
});

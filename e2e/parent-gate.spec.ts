import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

test('keeps the store closed after a reload until a parent answers', async ({ page }) => {
  await openApp(page, '/parent-gate');
  await page.getByRole('button', { name: 'Start child mode' }).click();
  await expect(page.getByRole('tab')).toHaveCount(2);

  await openApp(page, '/store', { device: { screenLock: 'unavailable' } });
  await expect(page.getByText('This part is for grown-ups')).toBeVisible();
  await page.getByRole('button', { name: 'Leave child mode' }).click();
  const [left, right] = (await page.getByText(/^What is/).innerText()).match(/\d+/g);
  await page.getByRole('textbox').fill(String(left * right));
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: /Buy 50 gems/ })).toBeVisible();
});

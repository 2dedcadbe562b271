import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

/** The sum of the counts in the set. */
const AFTER_PRAYER_TAP_COUNT = 111;

test('a user finishes Fajr by the guide, then counts through the adhkar', async ({ page }) => {
  await openApp(page, '/guides', { settings: { defaultSchool: 'shafii' } });
  await page.getByRole('button', { name: 'Fajr' }).click();
  await page.getByRole('button', { name: 'All steps' }).click();
  await page.getByRole('radio', { name: 'The final sitting' }).click();
  await expect(page.getByText(/^At-tahiyyātul-mubārakāt/)).toBeVisible();
  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await page.getByRole('button', { name: 'Adhkar after prayer' }).click();
  await page.getByRole('button', { name: 'Start reciting' }).click();

  await page
    .getByRole('button', { name: 'Tap to count' })
    .click({ clickCount: AFTER_PRAYER_TAP_COUNT });

  await expect(page.getByText('May Allah accept it from you.')).toBeVisible();
});

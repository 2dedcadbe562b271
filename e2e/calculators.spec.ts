import { expect, test } from '@playwright/test';
import { askQuestion } from './ask-question';
import { openApp } from './open-app';

test('a question about zakat leads to a calculation that survives a reload', async ({ page }) => {
  await openApp(page, '/ask');
  await askQuestion(page, 'How much zakat do I owe on £8,000?');
  // The calculator needs no consent to AI features.
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Zakat calculator' }).click();
  await page.getByLabel('Cash and bank balances').fill('8,000');
  await page.getByLabel('Pure silver, per gram').fill('0.80');
  await page.getByRole('button', { name: 'Calculate', exact: true }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Saved', exact: true }).waitFor();

  await openApp(page, '/calculations');

  await expect(page.getByRole('button', { name: '200.00' })).toBeVisible();
});

test('an estate is divided among a wife, a son and a daughter', async ({ page }) => {
  await openApp(page, '/ask');
  await page.getByRole('button', { name: 'Inheritance calculator' }).click();
  for (const heir of ['Wife', 'Son', 'Daughter']) {
    await page.getByRole('button', { name: `Add: ${heir}`, exact: true }).click();
  }
  await page.getByLabel('Total value').fill('24 000');

  await page.getByRole('button', { name: 'Calculate', exact: true }).click();

  await expect(page.getByText(/^7\/24 · \D+7,000.00$/)).toBeVisible();
});

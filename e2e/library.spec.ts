import { expect, test } from '@playwright/test';
import { askQuestion } from './ask-question';
import { openApp } from './open-app';

test('a follow-up to a library answer scrolls into view with its closest topics', async ({
  page,
}) => {
  await openApp(page, '/ask', { device: { isOnline: false } });
  await askQuestion(page, 'Is wudu broken by sleeping?');
  await expect(page.getByText('From the library')).toBeInViewport();

  await askQuestion(page, 'And vomiting?');

  await expect(page.getByRole('button', { name: 'Try again' })).toBeInViewport();
  await page.getByRole('button', { name: 'Vomiting and wudu' }).click();
  await expect(page).toHaveURL(/topics\/wudu-vomiting/);
});

test('the companion answers a library question on request', async ({ page }) => {
  await openApp(page, '/ask');
  await askQuestion(page, 'Is wudu broken by sleeping?');

  await page.getByRole('button', { name: 'Ask the companion instead' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();

  await expect(page.getByText(/^This answer was drafted by AI/)).toBeVisible();
});

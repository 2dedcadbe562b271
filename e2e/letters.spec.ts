import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

const LETTER_NAMES = { ا: 'Alif', ب: 'Ba', ت: 'Ta', ث: 'Tha' };
const EXERCISE_COUNT = 8;

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('a child learns the first letters and earns three stars', async ({ page }) => {
  await openApp(page, '/letters');
  for (const name of ['Start learning', 'Next', 'Next', 'Next', 'Now you try']) {
    await getButton(page, name).click();
  }

  for (let index = 0; index < EXERCISE_COUNT; index++) {
    const form = await page.getByTestId('lesson-arabic').textContent();
    const name = LETTER_NAMES[form.replaceAll('ـ', '')];
    await page.getByRole('radio', { name, exact: true }).click();
    await getButton(page, 'Continue').click();
  }
  await page.getByRole('heading', { name: 'Lesson complete!' }).waitFor();
  await page.goBack();

  await expect(getButton(page, 'Lesson 1, 3 of 3 stars')).toBeVisible();
});

test('a double tap does not press the button that replaces the first', async ({ page }) => {
  await openApp(page, '/letters/sukun-shadda');

  await getButton(page, 'Next').dblclick();

  await expect(getButton(page, 'Now you try')).toBeVisible();
});

import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

test('downloads a surah, follows its recitation and frees the storage', async ({ page }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openApp(page, '/quran/1?verse=1');

  await pressButton('Listen and memorise');
  await pressButton('Download Al-Fatiha');
  await expect(page.getByText('Downloaded · 1.4 MB')).toBeVisible();
  await pressButton('Play from this verse');
  for (let skipCount = 0; skipCount < 4; skipCount++) await pressButton('Next verse');
  await pressButton('Pause recitation');
  await expect(page.locator('[data-testid^="verse-row-"]').first()).not.toBeInViewport();

  await page.getByLabel(/back$/i).click();
  await pressButton('Stop recitation');
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton('Storage');
  await expect(page.getByText('1.4 MB of audio')).toBeVisible();
  await pressButton('Delete the audio of Al-Fatiha');
  await pressButton('Delete');
  await expect(page.getByText('0 MB of audio')).toBeVisible();
});

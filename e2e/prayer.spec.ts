import { expect, test } from '@playwright/test';
import { openApp } from './open-app';

test('a user chooses a city, turns reminders on and marks a prayer from its notification', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-02-20T10:00Z') });
  await openApp(page, '/', { device: { isLocationAllowed: false } });
  await page.getByRole('button', { name: 'Set your location' }).click();
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByLabel('City name').fill('Kajang');
  await page.getByRole('button', { name: 'Kajang, Selangor, Malaysia' }).click();
  await expect(page.getByText('JAKIM, Malaysia')).toBeVisible();
  await page.getByRole('button', { name: 'Adhan and reminders' }).click();
  await page.getByRole('switch', { name: 'Prayer reminders' }).click();
  await expect(page.getByRole('button', { name: 'Send a test reminder' })).toBeVisible();
  await page.clock.runFor(1000);

  await page.getByRole('button', { name: 'Simulated device' }).click();
  await page.getByRole('radio', { name: 'Press “I prayed”' }).click();
  await page.getByRole('radio', { name: 'Tap', exact: true }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Prayer tracker' }).click();

  await expect(
    page.getByRole('checkbox', { name: 'Maghrib, Saturday, February 20' }),
  ).toBeChecked();
});

import { getTranslatorCredit } from '@companion/scripture/quran-editions';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

it.each([
  ['call audio', /microphone’s sound goes to our server/],
  ['narration', /which story, page and language/],
  ['the product lookup', /Open Food Facts/],
  ["the platform's own traffic", Platform.OS === 'ios' ? /iCloud/ : /ML Kit/],
])('discloses %s', async (_topic, expectedText) => {
  await renderApp({ route: '/privacy' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("credits the Qur'an translators", async () => {
  await renderApp({ route: '/licences' });

  expect(await screen.findByText(getTranslatorCredit('so'))).toBeOnTheScreen();
});

it("opens a source's website", async () => {
  const { device } = await renderApp({ route: '/licences' });

  await pressControl('link', 'Cities');

  expect(device.getState().openedUrls).toEqual(['https://www.geonames.org']);
});

it("shows a font's licence text", async () => {
  await renderApp({ route: '/licences' });

  await pressButton('Software and fonts');
  await pressButton('@expo-google-fonts/amiri-quran');

  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

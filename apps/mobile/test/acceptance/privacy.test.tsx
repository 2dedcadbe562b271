import { getTranslatorCredit } from '@companion/scripture/quran-text';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

it('names the third parties that receive data', async () => {
  await renderApp({ route: '/privacy' });

  expect(await screen.findByText(/Open Food Facts.*ML Kit/)).toBeOnTheScreen();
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

import { getTranslatorCredit } from '@companion/scripture/quran-editions';
import { screen, fireEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../render-app';
import { pressButton, pressControl } from '../user-actions';

it("discloses call audio, narration, recitation, the product lookup and the platform's own traffic", async () => {
  await renderApp({ route: '/privacy' });

  expect(await screen.findByText(/microphone’s sound goes to our server/)).toBeOnTheScreen();
  expect(screen.getByText(/which story, page and language/)).toBeOnTheScreen();
  expect(screen.getByText(/cdn\.islamic\.network/)).toBeOnTheScreen();
  expect(screen.getByText(/Open Food Facts/)).toBeOnTheScreen();
  expect(screen.getByText(Platform.OS === 'ios' ? /iCloud/ : /ML Kit/)).toBeOnTheScreen();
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

it('opens the privacy policy', async () => {
  const { dependencies, device } = await renderApp({ route: '/privacy' });

  fireEvent.press(await screen.findByRole('link', { name: 'Read the privacy policy' }));

  await waitFor(() =>
    expect(device.getState().openedUrls).toEqual([dependencies.system.privacyPolicyUrl]),
  );
});

import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';
import crisisLines from './content/crisis-lines.json';
import { SupportCard } from './support-card';
import { SUPPORTED_COUNTRY_CODES } from './support-numbers';

const LOCATION = { source: 'city', latitude: 0, longitude: 0, accuracyKm: 5 };

it.each([
  ['the saved location', { ...LOCATION, countryCode: 'PK' }, 'FR', 'Numbers for Pakistan'],
  ['the phone’s region without a location', null, 'FR', 'Numbers for France'],
  [
    'the phone’s region for a location without a country',
    { ...LOCATION, countryCode: '' },
    'FR',
    'Numbers for France',
  ],
  ['a region without numbers', null, 'PE', 'We have no numbers for Peru'],
  ['the user when it is unknown', null, undefined, 'Choose your country'],
])('takes the country from %s', async (_source, location, regionCode, expectedText) => {
  await renderComponent(<SupportCard />, { settings: { location }, deviceState: { regionCode } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['Call 999', 'tel:999'],
  ['Call 116 123', 'tel:116123'],
])('opens the dialler for "%s"', async (name, expectedUrl) => {
  const { device } = await renderComponent(<SupportCard />, { deviceState: { regionCode: 'GB' } });

  await fireEvent.press(await screen.findByRole('link', { name }));

  expect(device.getState().openedUrls).toEqual([expectedUrl]);
});

it('shows the numbers of the country that the user chooses', async () => {
  await renderComponent(<SupportCard />, { deviceState: { regionCode: 'FR' } });
  await pressButton('Numbers for France');

  await fireEvent.press(screen.getByText('Malaysia'));

  expect(screen.getByRole('link', { name: 'Call 15555' })).toBeOnTheScreen();
});

it('says that a crisis line is not always open', async () => {
  await renderComponent(<SupportCard />, { deviceState: { regionCode: 'BD' } });

  expect(await screen.findByText('Talk to Kaan Pete Roi (not always open)')).toBeOnTheScreen();
});

it('collapses to its title', async () => {
  await renderComponent(<SupportCard />);

  await pressButton('You are not alone');

  expect(screen.queryByRole('link')).toBeNull();
});

it('has an emergency number for every country with a crisis line', () => {
  const countryCodes = crisisLines.flatMap((crisisLine) => crisisLine.countryCodes);

  expect(SUPPORTED_COUNTRY_CODES).toEqual(expect.arrayContaining(countryCodes));
});

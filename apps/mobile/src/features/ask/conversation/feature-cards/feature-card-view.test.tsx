import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../../test/render-app';
import { FeatureCardView } from './feature-card-view';

afterEach(() => jest.useRealTimers());

it('adds the time until iftar to the prayer times in Ramadan', async () => {
  jest.useFakeTimers({ now: new Date('2027-02-20T17:00Z') });

  await renderComponent(<FeatureCardView card={{ kind: 'prayerTimes', role: 'answer' }} />);

  expect(await screen.findByText('Iftar in 27 min')).toBeOnTheScreen();
});

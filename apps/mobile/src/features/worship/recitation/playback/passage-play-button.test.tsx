import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../../test/render-app';
import { pressButton } from '../../../../../test/user-actions';
import { PassagePlayButton } from './passage-play-button';

it('recites the passage after its basmala', async () => {
  const range = { surahNumber: 112, firstVerse: 1, lastVerse: 4 };
  const { device } = await renderComponent(<PassagePlayButton range={range} />);

  await pressButton('Listen to the recitation');

  expect(device.getState().lockScreenTrack).toMatchObject({
    uri: expect.stringContaining('/1.mp3'),
    nextUri: expect.stringContaining('/6222.mp3'),
  });
  expect(screen.getByRole('button', { name: 'Stop recitation' })).toBeOnTheScreen();
});

import { getArabicVerses } from '@companion/scripture/quran-text';
import { splitVerseWords } from '@companion/scripture/verse-words';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { themes } from '../../src/ui/theme/themes';
import { createMushafContent, layOutMushaf } from '../mushaf-fixture';
import { renderApp } from '../render-app';
import { advanceTime, findButton, startNarration, STORY_ROUTE } from '../story-actions';
import { pressButton, pressControl } from '../user-actions';

const TIMINGS = {
  'timings/alafasy/1': [
    [],
    [
      [0, 0],
      [2, 2000],
    ],
  ],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openReader(route, options = {}) {
  const app = await renderApp({ route, bundledContent: createMushafContent(TIMINGS), ...options });
  return {
    ...app,
    getTrack: () => app.device.getState().lockScreenTrack,
    setDeviceState: (state) => act(async () => app.device.setState(state)),
  };
}

async function openListenSheet(route, options = {}) {
  const app = await openReader(route, options);
  await pressButton('Listen and memorise');
  return app;
}

async function startRecitation(route, options = {}) {
  const app = await openListenSheet(route, options);
  await pressButton('Play from this verse');
  return app;
}

describe('listening', () => {
  it('streams from a tapped verse and names it on the lock screen', async () => {
    const { getTrack } = await openReader('/quran/1');
    await layOutMushaf();

    await pressButton('Verse 1:3');
    await pressButton('Play');

    expect(getTrack()).toMatchObject({
      uri: 'https://cdn.islamic.network/quran/audio/128/ar.alafasy/3.mp3',
      title: 'Al-Fatiha · 3',
      artist: 'Mishary Alafasy',
    });
  });

  it('turns the page with the recitation', async () => {
    const { setDeviceState } = await startRecitation('/quran/1?from=7', {
      settings: { recitationIsContinuous: true },
    });
    await layOutMushaf();

    await setDeviceState({ playbackEvent: 'end' });

    expect(await findButton('Verse 2:1')).toBeOnTheScreen();
  });

  it('does not move a reader that is on another page', async () => {
    const { setDeviceState } = await startRecitation('/quran/1');
    await act(async () => router.push('/quran/2?from=6'));
    await layOutMushaf();

    await setDeviceState({ playbackEvent: 'end' });

    expect(await findButton('Verse 2:6')).toBeOnTheScreen();
  });

  it('keeps the reading position when the mini-player shows another surah', async () => {
    await startRecitation('/quran/1');
    await act(async () => router.push('/quran/2?from=6'));

    await pressButton(/^Show Al-Fatiha/);
    await act(async () => router.back());

    await layOutMushaf();
    expect(await findButton('Verse 2:6')).toBeOnTheScreen();
  });

  it('marks the recited word', async () => {
    await startRecitation('/quran/1?verse=2');

    await advanceTime(2100);

    const thirdWord = splitVerseWords(getArabicVerses(1)[1])[2];
    expect(screen.getByText(thirdWord)).toHaveStyle({ color: themes.light.colors.accent });
  });

  it('restarts the verse in the voice of a new reciter', async () => {
    const { getTrack } = await startRecitation('/quran/1?from=4');

    await pressButton('Listen and memorise');
    await pressControl('radio', /Husary/);

    await waitFor(() => expect(getTrack().uri).toContain('ar.husary/'));
  });

  it('shows a pause from the lock screen in the mini-player on Home', async () => {
    const { setDeviceState } = await startRecitation('/quran/1');
    await act(async () => router.back());

    await setDeviceState({ playbackEvent: 'pause' });

    expect(await findButton('Resume recitation')).toBeOnTheScreen();
  });

  it('retries the verse that failed offline', async () => {
    const { getTrack, setDeviceState } = await startRecitation('/quran/1?from=5', {
      deviceState: { isOnline: false },
    });
    await screen.findByText(/this verse isn’t downloaded/);

    await setDeviceState({ isOnline: true });
    await pressButton('Resume recitation');

    expect(getTrack().title).toBe('Al-Fatiha · 5');
  });

  it('gives up the audio session to narration', async () => {
    const { getTrack } = await startRecitation('/quran/2');
    await act(async () => router.push(STORY_ROUTE));

    await startNarration();

    expect(getTrack()).toBeNull();
  });

  it('gives up the audio session to a call', async () => {
    const { getTrack } = await startRecitation('/quran/2');

    await act(async () => router.push('/call/first'));

    await waitFor(() => expect(getTrack()).toBeNull());
  });
});

describe('memorizing', () => {
  it('stops after a verse has played three times', async () => {
    const { getTrack, setDeviceState } = await openListenSheet('/quran/1?from=2');
    await pressControl('radio', 'Memorise');
    await pressButton('Start repeating');

    await setDeviceState({ playbackEvent: 'end' });
    await setDeviceState({ playbackEvent: 'end' });
    expect(screen.getByText('Repeat 3/3')).toBeOnTheScreen();
    await setDeviceState({ playbackEvent: 'end' });

    expect(getTrack()).toBeNull();
  });

  it('changes the speed while it plays', async () => {
    const { device } = await startRecitation('/quran/1');

    await pressButton('Listen and memorise');
    await pressControl('radio', '0.75×');

    await waitFor(() => expect(device.getState().playbackRate).toBe(0.75));
  });

  it('hides each word until it is tapped', async () => {
    await openListenSheet('/quran/112?verse=1');
    await pressControl('radio', 'Memorise');
    await pressControl('switch', 'Hide the words');
    await pressButton('Close');
    const hiddenWords = screen.getAllByLabelText('Show hidden word');
    expect(hiddenWords).toHaveLength(15);

    fireEvent.press(hiddenWords[0]);

    expect(screen.getAllByLabelText('Show hidden word')).toHaveLength(14);
  });
});

describe('downloads', () => {
  it('completes an interrupted download and then plays it offline', async () => {
    const { getTrack, setDeviceState } = await openListenSheet('/quran/1', {
      deviceState: { isOnline: false },
    });
    await pressButton('Download Al-Fatiha');
    await screen.findByText('Continues when you’re back online');

    await setDeviceState({ isOnline: true });
    await screen.findByText('Downloaded · 1.4 MB');
    await setDeviceState({ isOnline: false });
    await pressButton('Play from this verse');

    expect(getTrack().uri).toMatch(/^file:/);
  });

  it('frees recitation and narration on the storage screen', async () => {
    const { dependencies } = await openListenSheet('/quran/1');
    await dependencies.fileStore.writeFile('narration/page.wav', new Uint8Array(100_000));
    await pressButton('Download Al-Fatiha');
    await pressButton('Close');
    await act(async () => router.push('/storage'));
    await screen.findByText('1.5 MB of audio');

    await pressButton('Delete downloaded surahs');
    await pressButton('Delete');
    await pressButton('Delete story narration');
    await pressButton('Delete');

    expect(await screen.findByText('0 MB of audio')).toBeOnTheScreen();
  });
});

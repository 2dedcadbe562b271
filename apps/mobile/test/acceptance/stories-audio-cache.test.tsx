import { act, screen, waitFor } from '@testing-library/react-native';
import {
  advanceTime,
  findButton,
  findPageText,
  renderStory,
  startNarration,
  STORY_ROUTE,
} from '../story-actions';
import { pressButton } from '../user-actions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('cache', () => {
  it('plays a cached page offline after a restart', async () => {
    const { device, restartApp } = await renderStory();
    await startNarration();
    device.setState({ isOnline: false });
    await restartApp(STORY_ROUTE);

    await pressButton('Listen');

    expect(await findButton('Pause')).toBeOnTheScreen();
  });

  it('keeps the text readable at the first uncached page while offline', async () => {
    const { device } = await renderStory();
    await startNarration();
    device.setState({ isOnline: false });

    await advanceTime();
    await advanceTime();

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(await findPageText(2)).toBeOnTheScreen();
  });

  it('replaces all cached audio when the server has a new voice', async () => {
    const { files, narrate, createNarration } = await renderStory();
    await startNarration();
    narrate.mockImplementation(async (...parameters) => ({
      ...(await createNarration(...parameters)),
      voiceName: 'new',
    }));

    await advanceTime();

    await waitFor(() => expect(files.size).toBe(1));
  });

  it('does not reuse audio of a different text', async () => {
    const { device, narrate, createNarration, restartApp } = await renderStory();
    narrate.mockImplementation(async (...parameters) => ({
      ...(await createNarration(...parameters)),
      text: 'An older version of the page.',
    }));
    await startNarration();
    device.setState({ isOnline: false });
    await restartApp(STORY_ROUTE);

    await pressButton('Listen');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('downloads a page again when its file cannot be played', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { playFile, listRequestedPages } = await renderStory();
    await startNarration();
    act(() => playFile.mock.calls[0][1].onError(new Error('unsupported format')));

    await pressButton('Try again');

    expect(listRequestedPages()).toEqual([0, 1, 0]);
  });

  it('reports audio that cannot be saved', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { dependencies } = await renderStory();
    jest.spyOn(dependencies.fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Listen');

    expect(await screen.findByText(/free storage/)).toBeOnTheScreen();
  });
});

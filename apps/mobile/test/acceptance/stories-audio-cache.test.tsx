import { act, screen, waitFor } from '@testing-library/react-native';
import { trimNarrationFiles } from '../../src/features/play/stories/narration/narration-storage';
import { ApiError } from '../../src/ports/api-error';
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

describe('whole-story download', () => {
  async function downloadStory() {
    await pressButton('Offline audio');
    await pressButton('Download the story');
  }

  it('plays every page offline after a restart', async () => {
    const { device, restartApp } = await renderStory();
    await downloadStory();
    await findButton('Remove download');
    device.setState({ isOnline: false });
    await restartApp(STORY_ROUTE);

    await startNarration();
    for (let pageIndex = 0; pageIndex < 6; pageIndex++) await advanceTime();

    expect(screen.getByText('The end')).toBeOnTheScreen();
  });

  it('resumes at the page that failed', async () => {
    const { narrate, createNarration, listRequestedPages } = await renderStory();
    narrate.mockImplementationOnce(createNarration).mockRejectedValueOnce(new ApiError('timeout'));
    await downloadStory();

    await pressButton('Try again');
    await findButton('Remove download');

    expect(listRequestedPages()).toEqual([0, 1, 1, 2, 3, 4, 5]);
  });

  it('keeps a download when the cache is trimmed', async () => {
    const { dependencies, files } = await renderStory();
    await downloadStory();
    await findButton('Remove download');

    await trimNarrationFiles(dependencies.fileStore, 0);

    expect(files.size).toBe(6);
  });

  it('deletes the files of a removed download', async () => {
    const { files } = await renderStory();
    await downloadStory();

    await pressButton('Remove download');

    expect(files.size).toBe(0);
  });
});

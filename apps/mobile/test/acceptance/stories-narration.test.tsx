import { act, screen } from '@testing-library/react-native';
import { FAKE_NARRATION_DURATION_MS } from '../../dev/fakes/narration-service';
import { createSilentWav } from '../../dev/fakes/silent-wav';
import { NARRATION_TIMEOUT_MS } from '../../src/features/play/stories/narration/fetch-narration';
import { createPendingRequest } from '../pending-request';
import {
  advanceTime,
  findButton,
  findPageText,
  renderStory,
  startNarration,
} from '../story-actions';
import { pressButton, pressControl } from '../user-actions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('playback', () => {
  it('requests the open page and prefetches the next, without asking for consent', async () => {
    const { narrate } = await renderStory({
      settings: { language: 'fr', consentedProvider: null },
    });

    await pressButton('Écouter');

    expect(narrate.mock.calls.map(([request]) => request)).toEqual([
      { storyId: 'nuh', pageIndex: 0, language: 'fr' },
      { storyId: 'nuh', pageIndex: 1, language: 'fr' },
    ]);
  });

  it('turns each page when its audio ends, and downloads each page once', async () => {
    const { listRequestedPages } = await renderStory();
    await startNarration();

    for (const pageIndex of [0, 1, 2, 3, 4, 5]) {
      await findPageText(pageIndex);
      await advanceTime();
    }

    expect(screen.getByText('The end')).toBeOnTheScreen();
    expect(listRequestedPages()).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('keeps the page while paused', async () => {
    await renderStory();
    await startNarration();

    await pressButton('Pause');
    await advanceTime();

    expect(screen.getByText('Page 1 of 6')).toBeOnTheScreen();
  });

  it('resumes where it was paused', async () => {
    await renderStory();
    await startNarration();
    await advanceTime(FAKE_NARRATION_DURATION_MS / 2);
    await pressButton('Pause');

    await pressButton('Listen');
    await advanceTime(FAKE_NARRATION_DURATION_MS / 2);

    expect(screen.getByText('Page 2 of 6')).toBeOnTheScreen();
  });

  it('continues on a page that the user turns to', async () => {
    await renderStory();
    await startNarration();

    await pressButton('Next page');
    await advanceTime();

    expect(screen.getByText('Page 3 of 6')).toBeOnTheScreen();
  });

  it('stays silent on a page that the user turns to while paused', async () => {
    const { playFile } = await renderStory();
    await startNarration();
    await pressButton('Pause');

    await pressButton('Next page');

    expect(playFile).toHaveBeenCalledTimes(1);
  });

  it('offers to listen again after the system pauses the audio', async () => {
    const { playFile } = await renderStory();
    await startNarration();

    act(() => playFile.mock.calls[0][1].onPlayingChange(false));

    expect(await findButton('Listen')).toBeOnTheScreen();
  });

  it('pauses while a cited verse is open', async () => {
    const { playFile } = await renderStory();
    await startNarration();

    await pressControl('link', /71:5/);
    await advanceTime();

    expect(playFile).toHaveBeenCalledTimes(1);
  });

  it('pauses while a cited hadith is open', async () => {
    const { playFile } = await renderStory({ route: '/stories/ismail' });
    await startNarration();

    await pressControl('link', /3364/);
    await advanceTime();

    expect(playFile).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen on only while it plays', async () => {
    const { device } = await renderStory();
    await startNarration();
    const playingLockCount = device.getState().wakeLockCount;

    await pressButton('Pause');

    expect([playingLockCount, device.getState().wakeLockCount]).toEqual([1, 0]);
  });
});

describe('downloads', () => {
  it('aborts a download that the user cancels', async () => {
    const { narrate } = await renderStory({ aiService: { narrate: createPendingRequest() } });
    await pressButton('Listen');

    await pressButton('Preparing…');

    expect(narrate.mock.calls[0][1].aborted).toBe(true);
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('waits for an unfinished prefetch instead of repeating it', async () => {
    const { narrate, createNarration, listRequestedPages } = await renderStory();
    narrate.mockImplementationOnce(createNarration).mockImplementation(createPendingRequest());
    await startNarration();

    await advanceTime();

    expect(await findButton('Preparing…')).toBeOnTheScreen();
    expect(listRequestedPages()).toEqual([0, 1]);
  });

  it('caches nothing when a download fails', async () => {
    const { files } = await renderStory({ deviceState: { nextFailure: 'unreachable' } });

    await pressButton('Listen');

    await findButton('Try again');
    expect(files.size).toBe(0);
  });

  it('offers a retry when the voice hangs for 30 seconds', async () => {
    await renderStory({ aiService: { narrate: createPendingRequest() } });
    await pressButton('Listen');

    await advanceTime(NARRATION_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('reports an empty clip instead of turning the page', async () => {
    const { narrate, createNarration } = await renderStory();
    narrate.mockImplementation(async (...parameters) => ({
      ...(await createNarration(...parameters)),
      wavBase64: Buffer.from(createSilentWav(0)).toString('base64'),
    }));

    await pressButton('Listen');
    await findButton('Try again');

    expect(screen.getByText('Page 1 of 6')).toBeOnTheScreen();
  });
});

describe('voice languages', () => {
  it('does not offer to listen in a language that has no voice', async () => {
    await renderStory({ settings: { language: 'so' } });
    await findPageText(0, 'so');

    expect(screen.queryByRole('button', { name: /^Dhegayso/ })).toBeNull();
  });

  it('offers to listen in a language that the server has added', async () => {
    const getServerInfo = async () => ({ voiceLanguages: ['so'] });

    await renderStory({ settings: { language: 'so' }, aiService: { getServerInfo } });

    expect(await findButton('Dhegayso')).toBeOnTheScreen();
  });
});

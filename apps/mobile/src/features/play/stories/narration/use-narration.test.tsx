import { findStory } from '@companion/stories/catalog';
import { renderComponent } from '../../../../../test/render-app';
import { findButton } from '../../../../../test/story-actions';
import { pressButton } from '../../../../../test/user-actions';
import { NarrationButton } from './narration-button';
import { useNarration } from './use-narration';

jest.mock('../../../../ui/use-is-screen-active', () => ({ useIsScreenActive: () => true }));

function NarratedPage() {
  const narration = useNarration(findStory('nuh'), 0, {
    onProgress: jest.fn(),
    onPageEnd: jest.fn(),
  });
  return <NarrationButton narration={narration} />;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(['offline', 'rate_limited', 'timeout', 'model_error'])(
  'plays on a retry after %s',
  async (nextFailure) => {
    await renderComponent(<NarratedPage />, { deviceState: { nextFailure } });
    await pressButton('Listen');

    await pressButton('Try again');

    expect(await findButton('Pause')).toBeOnTheScreen();
  },
);

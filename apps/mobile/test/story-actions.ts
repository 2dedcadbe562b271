import { loadStoryPages } from '@companion/stories/story-pages';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { FAKE_NARRATION_DURATION_MS } from '../dev/fakes/narration-service';
import { renderApp } from './render-app';
import { pressButton } from './user-actions';

/** Waits for a page of the story of Nuh to be open. Queries skip the pages beneath it. */
export function findPageText(pageIndex: number, language = 'en') {
  return screen.findByText(loadStoryPages('nuh')[pageIndex].text[language]);
}

export const STORY_ROUTE = '/stories/nuh';

export async function renderStory(options = {}) {
  const app = await renderApp({ route: STORY_ROUTE, ...options });
  const { aiService, audioPlayer } = app.dependencies;
  const createNarration = aiService.narrate;
  const narrate = jest.spyOn(aiService, 'narrate');
  return {
    ...app,
    createNarration,
    narrate,
    playFile: jest.spyOn(audioPlayer, 'playFile'),
    listRequestedPages: () => narrate.mock.calls.map(([{ pageIndex }]) => pageIndex),
  };
}

export function findButton(name: string) {
  return screen.findByRole('button', { name });
}

export async function startNarration() {
  await pressButton('Listen');
  await findButton('Pause');
}

export async function advanceTime(durationMs = FAKE_NARRATION_DURATION_MS) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

export async function swipePage(event: object) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('page-turn'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, velocityX: 0, ...event },
    ]),
  );
}

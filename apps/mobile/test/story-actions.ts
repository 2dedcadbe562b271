import { loadStoryPages } from '@companion/stories/story-pages';
import { screen } from '@testing-library/react-native';

/** Waits for a page of the story of Nuh to be open. Queries skip the pages beneath it. */
export function findPageText(pageIndex: number, language = 'en') {
  return screen.findByText(loadStoryPages('nuh')[pageIndex].text[language]);
}

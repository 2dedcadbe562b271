import { findStory } from '@companion/stories/catalog';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { renderComponent } from '../../../../../test/render-app';
import { swipePage } from '../../../../../test/story-actions';
import { pressButton } from '../../../../../test/user-actions';
import { Text } from '../../../../ui';
import { Book } from './book';
import { ReaderControls } from './reader-controls';

function BookWithControls() {
  const story = findStory('nuh');
  const [pageIndex, setPageIndex] = useState(2);
  return (
    <>
      <Book
        pageIndex={pageIndex}
        pageCount={story.pageCount}
        onOpenPage={setPageIndex}
        renderPage={(index) => <Text>{`Index ${index}`}</Text>}
      />
      <ReaderControls
        story={story}
        pageIndex={pageIndex}
        narration={undefined}
        onOpenPage={setPageIndex}
      />
    </>
  );
}

it.each([
  ['Next page', 3],
  ['Previous page', 1],
])('turns the page with the %s button', async (name, expectedIndex) => {
  await renderComponent(<BookWithControls />);

  await pressButton(name);

  expect(await screen.findByText(`Index ${expectedIndex}`)).toBeOnTheScreen();
});

it.each([
  ['turns forward on a swipe to the left', 'en', { translationX: -400 }, 3],
  ['turns back on a swipe to the right', 'en', { translationX: 400 }, 1],
  ['turns forward on a swipe to the right in Urdu', 'ur', { translationX: 400 }, 3],
  ['turns back on a swipe to the left in Urdu', 'ur', { translationX: -400 }, 1],
  ['turns on a short flick', 'en', { translationX: -40, velocityX: -1500 }, 3],
  ['keeps the page after a short drag', 'en', { translationX: -40 }, 2],
  [
    'keeps the page after a cancelled drag',
    'en',
    { translationX: -400, state: State.CANCELLED },
    2,
  ],
])('%s', async (_title, language, event, expectedIndex) => {
  await renderComponent(<BookWithControls />, { settings: { language } });

  await swipePage(event);

  expect(await screen.findByText(new RegExp(`Index ${expectedIndex}`))).toBeOnTheScreen();
});

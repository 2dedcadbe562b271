import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Profiler } from 'react';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { completeJigsaw, placePiece } from '../games/jigsaw-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const FIRST_PIECE = 'Piece from row 1, column 1';
const FRAME_DURATION_MS = 16;

/** A constant random source leaves the pieces in reading order. */
function renderPuzzle(options = {}) {
  return renderApp({ route: '/jigsaw/badshahi/3', randomSource: () => 0, ...options });
}

function getFirstPieceStyle() {
  return getAnimatedStyle(screen.getByTestId('piece-image-0', { includeHiddenElements: true }));
}

/** Releases the first piece off-centre over a cell of the top row. */
async function dragFirstPiece(column: number) {
  const piece = getFirstPieceStyle();
  const [cell] = screen.getByLabelText(`Space at row 1, column ${column}`).props.style;
  const translationX = cell.left + cell.width * 0.8 - (piece.left + piece.width / 2);
  const translationY = cell.top + cell.height * 0.8 - (piece.top + piece.height / 2);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('piece-0'), [{ translationX, translationY }]),
  );
}

it('previews a landmark with its fact and three sizes', async () => {
  await renderApp({ route: '/jigsaw' });

  await pressButton(/^Great Mosque of Djenné/);

  expect(await screen.findByText(/sun-dried mud bricks/)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio', { name: /^(3×3|4×4|5×5)$/ })).toHaveLength(3);
});

it('completes a 5×5 puzzle by tapping', async () => {
  await renderApp({ route: '/jigsaw' });

  await completeJigsaw(5);

  expect(screen.getByText('Puzzle complete!')).toBeOnTheScreen();
  expect(screen.getByText(/three white marble domes/)).toBeOnTheScreen();
});

it('keeps the star and the best score after a restart', async () => {
  const { restartApp } = await renderApp({ route: '/jigsaw' });
  await completeJigsaw();
  await screen.findByText('New best score');

  await restartApp('/jigsaw');
  expect(await screen.findByText('1 of 24 stars')).toBeOnTheScreen();

  await pressButton('Badshahi Mosque');
  expect(await screen.findByText(/^Best: \d{3}$/)).toBeOnTheScreen();
});

it('does not show the best score of another landmark', async () => {
  const { restartApp } = await renderApp({ route: '/jigsaw' });
  await completeJigsaw();
  await restartApp('/jigsaw/badshahi');
  await screen.findByText(/^Best: /);

  await act(async () => router.replace('/jigsaw/djenne'));

  await waitFor(() => expect(screen.queryByText(/^Best: /)).toBeNull());
});

it('starts with an empty board on Play again', async () => {
  await renderApp({ route: '/jigsaw' });
  await completeJigsaw();

  await pressButton('Play again');

  expect(screen.getAllByRole('button', { name: /^Space at/ })).toHaveLength(9);
});

it.each([
  [1, 'It fits!', 'impact', '1/9'],
  [2, 'Not there. Try another space.', 'error', '0/9'],
])('answers a tap on column %i with "%s"', async (column, announcement, hapticEffect, progress) => {
  const { device } = await renderPuzzle();

  await pressButton(FIRST_PIECE);
  await pressButton(`Space at row 1, column ${column}`);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(announcement);
  expect(device.getState().hapticEffects.at(-1)).toBe(hapticEffect);
  expect(screen.getByText(progress)).toBeOnTheScreen();
});

it('marks the tapped piece as selected', async () => {
  await renderPuzzle();

  await pressButton(FIRST_PIECE);

  expect(screen.getByRole('button', { name: FIRST_PIECE })).toBeSelected();
});

it('asks for a piece when a cell is tapped first', async () => {
  await renderPuzzle();

  await pressButton('Space at row 1, column 1');

  expect(screen.getByText('Pick a piece first.')).toBeOnTheScreen();
});

it('shows the remaining pieces on More pieces', async () => {
  await renderPuzzle();

  await pressButton('More pieces');

  expect(screen.getByRole('button', { name: 'Piece from row 3, column 3' })).toBeOnTheScreen();
});

it('shows the picture through the empty cells during the preview', async () => {
  await renderPuzzle();

  await pressButton('Show the picture');

  const cover = screen.getByTestId('board-cover', { includeHiddenElements: true });
  expect(cover.props.fillOpacity).toBeLessThan(1);
});

it('asks before leaving a started puzzle', async () => {
  await renderPuzzle();
  await placePiece(1, 1);

  act(() => router.back());
  await pressButton('Cancel');

  expect(screen.getByText('1/9')).toBeOnTheScreen();
});

it.each(['/jigsaw/unknown', '/jigsaw/unknown/3', '/jigsaw/badshahi/9'])(
  'redirects %s to the list',
  async (route) => {
    await renderApp({ route });

    expect(await screen.findByText('0 of 24 stars')).toBeOnTheScreen();
  },
);

describe('dragging', () => {
  it('snaps a piece that is released over its cell', async () => {
    await renderPuzzle();

    await dragFirstPiece(1);

    expect(await screen.findByText('1/9')).toBeOnTheScreen();
  });

  it('refuses a piece that is released over another cell', async () => {
    const { device } = await renderPuzzle();

    await dragFirstPiece(2);

    await waitFor(() => expect(device.getState().hapticEffects).toEqual(['error']));
    expect(screen.getByRole('button', { name: FIRST_PIECE })).toBeOnTheScreen();
  });

  it('moves a piece for 60 frames without a React commit', async () => {
    const onRender = jest.fn();
    await renderPuzzle({
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      ),
    });
    const { handlerTag } = getByGestureTestId('piece-0');
    const initialCommitCount = onRender.mock.calls.length;
    jest.useFakeTimers();

    // fireGestureHandler emits a whole gesture at once, which React would batch into one commit.
    for (let frame = 1; frame <= 60; frame += 1) {
      const event = { handlerTag, state: State.ACTIVE, translationX: frame, translationY: -frame };
      act(() => {
        DeviceEventEmitter.emit('onGestureHandlerEvent', event);
        // Runs whatever the frame passed to scheduleOnRN.
        jest.advanceTimersByTime(FRAME_DURATION_MS);
      });
    }
    jest.useRealTimers();

    expect(initialCommitCount).toBeGreaterThan(0);
    expect(onRender).toHaveBeenCalledTimes(initialCommitCount);
    await waitFor(() => expect(getFirstPieceStyle().transform).toContainEqual({ translateX: 60 }));
  });
});

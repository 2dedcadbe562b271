import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import seedrandom from 'seedrandom';
import { getCollection } from '../../src/database/collection-definition';
import { createSqliteStorage } from '../../src/database/sqlite-storage';
import { gameScoreCollection } from '../../src/features/play/common/collections';
import { completeJigsaw, playJigsaw } from '../games/jigsaw-actions';
import { completeMemoryRound, getCard, playMemoryRound } from '../games/memory-match-actions';
import { completeMillionaireRound } from '../games/millionaire-actions';
import {
  compareObjects,
  completeSpotRound,
  listObjects,
  playSpotRound,
} from '../games/spot-the-difference-actions';
import { completeScrambleRound, playScrambleRound } from '../games/word-scramble-actions';
import { createLibsqlConnection } from '../../dev/harness/libsql-connection';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

function renderOffline(route, options = {}) {
  return renderApp({
    route,
    deviceState: { isOnline: false },
    randomSource: seedrandom('games'),
    ...options,
  });
}

function seedScores(...roundScores) {
  return async (database) => {
    await getCollection(database, gameScoreCollection).bulkInsert(
      roundScores.map((roundScore, index) => ({
        id: String(index),
        completedAt: '2026-01-01T00:00:00.000Z',
        ...roundScore,
      })),
    );
  };
}

async function findTileText(tileName, text) {
  return within(await screen.findByRole('button', { name: tileName })).findByText(text);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Play', () => {
  it('opens the mosque builder from its tile', async () => {
    await renderOffline('/play');

    await pressButton('Mosque builder');

    expect(await screen.findByRole('button', { name: 'Build a mosque' })).toBeOnTheScreen();
  });

  it.each([
    ['Memory match', completeMemoryRound],
    ['Spot the difference', completeSpotRound],
    ['Millionaire', completeMillionaireRound],
    ['Word scramble', completeScrambleRound],
    ['Jigsaw puzzles', completeJigsaw],
  ])(
    'saves the score of %s when it is played to the end in airplane mode',
    async (gameName, completeRound) => {
      const { restartApp } = await renderOffline('/play');

      await pressButton(gameName);
      await completeRound();
      await screen.findByText('New best score');
      const [totalPoints] = screen.getAllByText(/^[\d,]+ points$/);
      const [score] = totalPoints.props.children.split(' ');
      await restartApp('/play');

      expect(await findTileText(gameName, `Best: ${score}`)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Memory match', playMemoryRound],
    ['Spot the difference', playSpotRound],
    ['Word scramble', playScrambleRound],
    ['Jigsaw puzzles', playJigsaw],
  ])(
    'keeps the score of %s when the player leaves before the result',
    async (gameName, playRound) => {
      await renderOffline('/play');
      await pressButton(gameName);
      await playRound();

      await act(async () => router.back());

      expect(await screen.findByText(/^Best: /)).toBeOnTheScreen();
    },
  );

  it('keeps the star of a jigsaw when the player leaves before the result', async () => {
    await renderOffline('/jigsaw');
    await playJigsaw();

    await act(async () => router.dismissTo('/jigsaw'));

    expect(await screen.findByText('1 of 24 stars')).toBeOnTheScreen();
  });

  it('shows the highest score of all levels of a game', async () => {
    const seed = seedScores(
      { game: 'memory', level: 1, score: 420 },
      { game: 'memory', level: 2, score: 910 },
    );

    await renderOffline('/play', { seed });

    expect(await findTileText('Memory match', 'Best: 910')).toBeOnTheScreen();
  });

  it('shows the gem balance', async () => {
    await renderOffline('/play');

    expect(await screen.findByLabelText('10 gems')).toBeOnTheScreen();
  });
});

describe('Memory match', () => {
  it('deals sixteen face-down cards for the next round', async () => {
    await renderOffline('/memory-match');
    await completeMemoryRound();

    await pressButton('Play again');

    expect(screen.getAllByLabelText(/face down$/)).toHaveLength(16);
  });

  it('asks before Back discards a round', async () => {
    await renderOffline('/memory-match');
    await pressButton('Arabic letters');
    act(() => [1, 2].forEach((cardNumber) => fireEvent.press(getCard(cardNumber))));

    await act(async () => router.back());

    expect(screen.getByText('Leave this round?')).toBeOnTheScreen();
  });

  it('opens the card sets when a link names an unknown set', async () => {
    await renderOffline('/memory-match/99');

    expect(await screen.findByRole('button', { name: 'Animals' })).toBeOnTheScreen();
  });
});

describe('Spot the difference', () => {
  it('asks before Back discards a round', async () => {
    await renderOffline('/spot-the-difference');
    await pressButton('Desert oasis');
    fireEvent.press(listObjects('Top picture')[compareObjects().indexOf(true)]);

    await act(async () => router.back());

    expect(screen.getByText('Leave this round?')).toBeOnTheScreen();
  });

  it('continues with the next scene', async () => {
    await renderOffline('/spot-the-difference');
    await completeSpotRound();

    await pressButton('Next picture');

    expect(await screen.findAllByLabelText('Watermelon')).not.toHaveLength(0);
  });
});

describe('the result screen', () => {
  it('shows the best score of the level when the round does not exceed it', async () => {
    const seed = seedScores({ game: 'spot', level: 2, score: 1000 });
    await renderOffline('/spot-the-difference', { seed });

    await completeSpotRound();

    expect(await screen.findByText('Best: 1,000')).toBeOnTheScreen();
  });

  it('saves the score on retry after a failed save', async () => {
    const connection = await createLibsqlConnection();
    await renderOffline('/spot-the-difference', {
      databaseStorage: createSqliteStorage(async () => connection),
    });
    const runStatement = jest
      .spyOn(connection, 'runAsync')
      .mockRejectedValue(new Error('database or disk is full'));
    await completeSpotRound();
    await screen.findByText("Your score wasn't saved");

    runStatement.mockRestore();
    await pressButton('Try again');

    expect(await screen.findByText('New best score')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText("Your score wasn't saved")).toBeNull());
  });
});

import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../user-actions';

/** Starts at /jigsaw. */
async function startJigsaw(gridSize = 3) {
  await pressButton(/^Badshahi Mosque/);
  await pressControl('radio', `${gridSize}×${gridSize}`);
  await pressButton('Start puzzle');
}

export async function placePiece(row: number | string, column: number | string) {
  await pressButton(`Piece from row ${row}, column ${column}`);
  await pressButton(`Space at row ${row}, column ${column}`);
}

/** Starts at /jigsaw, places every piece by tapping, and stops after the last move. */
export async function playJigsaw(gridSize = 3) {
  await startJigsaw(gridSize);
  for (let placedCount = 0; placedCount < gridSize ** 2; placedCount += 1) {
    const [piece] = await screen.findAllByRole('button', { name: /^Piece from/ });
    const [row, column] = piece.props.accessibilityLabel.match(/\d/g);
    await placePiece(row, column);
  }
}

/** Starts at /jigsaw and ends on the result screen. */
export async function completeJigsaw(gridSize = 3) {
  await playJigsaw(gridSize);
  await screen.findByRole('button', { name: 'Play again' });
}

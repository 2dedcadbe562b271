import { fireEvent, screen, within } from '@testing-library/react-native';
import { pressButton } from '../user-actions';

/** The object buttons of a picture, which are in the same order in both pictures. */
export function listObjects(pictureLabel: string) {
  const [picture] = screen.getAllByLabelText(pictureLabel);
  return within(picture).getAllByRole('button');
}

/** Compares the objects' descriptions in both pictures, and returns true for each difference. */
export function compareObjects() {
  const bottomObjects = listObjects('Bottom picture');
  return listObjects('Top picture').map(
    ({ props }, index) =>
      props.accessibilityLabel !== bottomObjects[index].props.accessibilityLabel,
  );
}

/** Starts at the list of scenes and stops after the last move. */
export async function playSpotRound() {
  await pressButton('Desert oasis');
  await screen.findByLabelText('0 of 5 found');
  const comparisons = compareObjects();
  const differentObjects = listObjects('Top picture').filter((_, index) => comparisons[index]);
  for (const object of differentObjects) fireEvent.press(object);
}

/** Starts at the list of scenes and ends on the result screen. */
export async function completeSpotRound() {
  await playSpotRound();
  await screen.findByText('You spotted all five!');
}

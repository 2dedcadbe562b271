import { act, fireEvent, screen } from '@testing-library/react-native';
import { listUnnamedControls } from './accessible-names';

/** Waits for the enabled control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  expect(listUnnamedControls()).toEqual([]);
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderComponent } from '../../test/render-app';
import { Button } from './button';
import { Touchable } from './touchable';
import { DOUBLE_TAP_TIMEOUT_MS } from './use-double-tap-guard';

function PressCounter({ renderControl }) {
  const [count, setCount] = useState(0);
  return renderControl(`Count ${count}`, () => setCount(count + 1));
}

const renderButton = (label, onPress) => <Button label={label} onPress={onPress} />;

function tapControl() {
  return userEvent.press(screen.getByRole('button'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderCounter(renderControl) {
  await renderComponent(<PressCounter renderControl={renderControl} />);
  // Ends the guard from the touch of a previous test.
  await act(() => jest.runOnlyPendingTimersAsync());
}

it.each([
  ['a button with a new label', renderButton],
  [
    'a control that replaces the first',
    (label, onPress) => <Touchable key={label} aria-label={label} onPress={onPress} />,
  ],
])('does not pass the second tap of a double tap to %s', async (_description, renderControl) => {
  await renderCounter(renderControl);

  await tapControl();
  await tapControl();

  expect(screen.getByLabelText('Count 1')).toBeOnTheScreen();
});

it('presses the new button after the double-tap timeout', async () => {
  await renderCounter(renderButton);
  await tapControl();

  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
  await tapControl();

  expect(screen.getByLabelText('Count 2')).toBeOnTheScreen();
});

it('counts every fast tap on one control', async () => {
  await renderCounter((label, onPress) => <Touchable aria-label={label} onPress={onPress} />);

  await tapControl();
  await tapControl();
  await tapControl();

  expect(screen.getByLabelText('Count 3')).toBeOnTheScreen();
});

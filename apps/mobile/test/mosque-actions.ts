import { screen } from '@testing-library/react-native';
import { seedCity } from './mosque-grids';
import { renderApp } from './render-app';
import { pressButton, pressControl } from './user-actions';

/** Opens `route` without connectivity, in a city of `mosqueCount` mosques. */
export function openMosqueRoute(route: string, { mosqueCount = 0, ...options } = {}) {
  return renderApp({
    route,
    deviceState: { isOnline: false },
    seed: (database) => seedCity(database, mosqueCount),
    ...options,
  });
}

/** Presses the named mode, variant and colour options in order. */
export async function selectTool(...optionNames: string[]) {
  for (const name of optionNames) await pressControl('radio', name);
}

/** `row` and `column` count from 1, as a screen reader announces them. */
export function pressCell(row: number, column: number) {
  return pressButton(new RegExp(`^Row ${row}, column ${column}:`));
}

export async function listBuiltCells() {
  const cells = await screen.findAllByLabelText(/^Row \d/);
  return cells
    .map(({ props }) => props.accessibilityLabel)
    .filter((label) => !label.endsWith('Empty'));
}

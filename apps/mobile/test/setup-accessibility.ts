import { listUnnamedControls } from './accessible-names';

// This file loads before setup.ts, so the hook runs before Testing Library unmounts the screen.
afterEach(() => {
  expect(listUnnamedControls()).toEqual([]);
});

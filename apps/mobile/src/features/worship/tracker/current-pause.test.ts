import { findCurrentPause } from './current-pause';

it('ignores a restored open pause that a later pause follows', () => {
  const pauses = [
    { ref: '2026-11-02', value: { lastDate: null } },
    { ref: '2026-12-01', value: { lastDate: '2026-12-07' } },
  ];

  expect(findCurrentPause(pauses)).toBeUndefined();
});

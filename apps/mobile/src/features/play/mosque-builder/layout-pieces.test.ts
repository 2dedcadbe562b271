import fc from 'fast-check';
import { createGrid, gridArbitrary } from '../../../../test/mosque-grids';
import { layoutPieces } from './layout-pieces';

it('records what each side of a piece touches', () => {
  const pieces = layoutPieces(createGrid('.D.....', 'MWA....'));

  expect(pieces.find(({ variant }) => variant === 'plaster')).toMatchObject({
    above: 'dome',
    below: 'ground',
    left: 'minaret',
    right: 'roof',
  });
});

it('fills the empty cells under a part with supports', () => {
  const pieces = layoutPieces(createGrid('D......', '.......', '.......'));

  expect(pieces.map(({ variant }) => variant)).toEqual(['support', 'support', 'onion']);
});

it('leaves no piece floating', () => {
  fc.assert(
    fc.property(gridArbitrary, (grid) => layoutPieces(grid).every(({ below }) => below !== 'sky')),
    { seed: 1, numRuns: 300 },
  );
});

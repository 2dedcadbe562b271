import { findMissingSection } from './mosque-grid';
import { parseGrid, TEMPLATES } from './templates';

it.each(TEMPLATES)('template $id is a complete mosque', ({ grid }) => {
  expect(findMissingSection(grid)).toBeUndefined();
});

it('rejects a symbol that the legend lacks', () => {
  expect(() => parseGrid(['X'], {})).toThrow('legend has no entry for symbol "X"');
});

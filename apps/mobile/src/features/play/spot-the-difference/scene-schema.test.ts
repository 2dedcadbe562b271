import courtyard from './content/courtyard.json';
import { sceneObjectSchema, sceneSchema } from './scene-schema';

const LANTERN = { motif: 'lantern', x: 50, y: 50, scale: 1 };

it('accepts a change of outline', () => {
  const changes = [{ kind: 'replace', motif: 'jug' }];

  expect(sceneObjectSchema.safeParse({ ...LANTERN, changes }).success).toBe(true);
});

it.each([
  ['a change of colour', { kind: 'recolor', color: 'rose' }],
  ['the mirror image of a symmetric motif', { kind: 'mirror' }],
  ['a replacement by the same motif', { kind: 'replace', motif: 'lantern' }],
])('rejects %s', (_, change) => {
  expect(sceneObjectSchema.safeParse({ ...LANTERN, changes: [change] }).success).toBe(false);
});

it('rejects a scene whose pool is no larger than a round', () => {
  const objects = Array(5).fill({ ...LANTERN, changes: [{ kind: 'remove' }] });

  expect(() => sceneSchema.parse({ ...courtyard, objects })).toThrow('more than 5 objects');
});

import { computeHitArea } from './hit-area';
import { SCENES } from './scenes';

/** Slightly below the scale of the pictures on a 320×568 screen. */
const SMALLEST_PICTURE_SCALE = 0.7;
const MOSQUE = { motif: 'mosque', x: 100, y: 150, scale: 1, isMirrored: false, changes: [] };

function containsCenter(area, otherArea) {
  const x = otherArea.left + otherArea.width / 2 - area.left;
  const y = otherArea.top + otherArea.height / 2 - area.top;
  return x >= 0 && x <= area.width && y >= 0 && y <= area.height;
}

it.each([
  [1, { left: 47, top: 47, width: 106, height: 106 }],
  [2, { left: 94, top: 94, width: 212, height: 212 }],
])('follows a picture scale of %i', (pictureScale, expectedArea) => {
  expect(computeHitArea(MOSQUE, pictureScale)).toEqual(expectedArea);
});

it('gives a small object a 48 dp target', () => {
  expect(computeHitArea({ ...MOSQUE, scale: 0.2 }, 1)).toMatchObject({ width: 48, height: 48 });
});

it('keeps the target of an object in a corner inside the picture', () => {
  expect(computeHitArea({ ...MOSQUE, x: 350, y: 20, scale: 0.2 }, 1)).toMatchObject({
    left: 312,
    top: 0,
  });
});

it('covers a replacement that is wider than the object', () => {
  const minaret = { ...MOSQUE, motif: 'minaret', changes: [{ kind: 'replace', motif: 'mosque' }] };

  expect(computeHitArea(minaret, 1)).toEqual(computeHitArea(MOSQUE, 1));
});

it.each(SCENES)('leaves the centre of each target uncovered in $title.en', ({ objects }) => {
  const areas = objects
    .filter(({ changes }) => changes.length > 0)
    .map((object) => ({ motif: object.motif, ...computeHitArea(object, SMALLEST_PICTURE_SCALE) }));

  const coveredAreas = areas.filter((area) =>
    areas.some((otherArea) => otherArea !== area && containsCenter(otherArea, area)),
  );

  expect(coveredAreas).toEqual([]);
});

import { renderToStaticMarkup } from 'react-dom/server';
import seedrandom from 'seedrandom';
import sharp from 'sharp';
import { getCell, GRID_SIZES, listCellIndexes, PICTURE_SIZE, PICTURE_VIEW_BOX } from './grid';
import { landmarkIdSchema } from './landmarks';
import { LandmarkPicture } from './pictures/landmark-picture';
import { createPiecePaths } from './piece-paths';

// Plain SVG tags let sharp rasterize the components.
jest.mock('react-native-svg', () => ({
  Circle: 'circle',
  Defs: 'defs',
  Ellipse: 'ellipse',
  G: 'g',
  LinearGradient: 'linearGradient',
  Path: 'path',
  Rect: 'rect',
  Stop: 'stop',
}));

/** Euclidean distance in 8-bit RGB above which two pixels count as different. */
const MIN_COLOR_DISTANCE = 48;
const MAX_ELEMENT_COUNT = 120;

function rasterizeSvg(children) {
  const markup = renderToStaticMarkup(<svg viewBox={PICTURE_VIEW_BOX}>{children}</svg>);
  return sharp(Buffer.from(markup));
}

function extractCell(image, cellIndex, gridSize) {
  const { row, column } = getCell(cellIndex, gridSize);
  const size = PICTURE_SIZE / gridSize;
  return image.clone().extract({ left: column * size, top: row * size, width: size, height: size });
}

function computeDifferentFraction(firstPixels, secondPixels) {
  let differentCount = 0;
  for (let offset = 0; offset < firstPixels.length; offset += 3) {
    const red = firstPixels[offset] - secondPixels[offset];
    const green = firstPixels[offset + 1] - secondPixels[offset + 1];
    const blue = firstPixels[offset + 2] - secondPixels[offset + 2];
    if (red ** 2 + green ** 2 + blue ** 2 > MIN_COLOR_DISTANCE ** 2) differentCount += 1;
  }
  return differentCount / (firstPixels.length / 3);
}

describe.each(landmarkIdSchema.options)('the picture of %s', (landmarkId) => {
  const picture = <LandmarkPicture landmarkId={landmarkId} />;

  it('differs in at least 20% of the pixels between any two 5×5 pieces', async () => {
    const image = rasterizeSvg(picture);
    const cells = await Promise.all(
      listCellIndexes(5).map((index) =>
        extractCell(image, index, 5).removeAlpha().raw().toBuffer(),
      ),
    );

    const pairs = cells.flatMap((pixels, index) =>
      cells.slice(0, index).map((otherPixels, otherIndex) => ({
        cellIndexes: [otherIndex, index],
        differentFraction: computeDifferentFraction(pixels, otherPixels),
      })),
    );

    expect(pairs.filter(({ differentFraction }) => differentFraction < 0.2)).toEqual([]);
  });

  it(`has at most ${MAX_ELEMENT_COUNT} elements for each tray piece to mount`, () => {
    const elementCount = renderToStaticMarkup(<svg>{picture}</svg>).match(/<\w/g).length;

    expect(elementCount).toBeLessThanOrEqual(MAX_ELEMENT_COUNT);
  });
});

describe.each(GRID_SIZES)('the outlines of size %i', (gridSize) => {
  const paths = createPiecePaths(gridSize, seedrandom('outlines'));

  it('cover the picture without a gap or an overlap', async () => {
    const image = rasterizeSvg(paths.map((path) => <path key={path} d={path} opacity={0.5} />));

    const alphas = await image.extractChannel('alpha').raw().toBuffer();

    // One layer gives 128 (112 on an antialiased joint), a gap 0 and an overlap 191.
    expect(alphas.filter((alpha) => alpha < 100 || alpha > 140)).toHaveLength(0);
  });

  it('interlock: a tab crosses the edge between the first two pieces', async () => {
    const overhangs = await Promise.all(
      [0, 1].map((index) =>
        extractCell(rasterizeSvg(<path d={paths[index]} />), 1 - index, gridSize)
          .extractChannel('alpha')
          .raw()
          .toBuffer(),
      ),
    );

    const coveredFractions = overhangs.map(
      (alphas) => alphas.filter(Boolean).length / alphas.length,
    );

    expect(Math.max(...coveredFractions)).toBeGreaterThan(0.04);
  });
});

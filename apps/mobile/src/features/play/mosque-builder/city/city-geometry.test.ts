import {
  CITY_HEIGHT,
  CITY_WIDTH,
  clampCamera,
  MAX_ZOOM,
  panCamera,
  zoomCamera,
} from './city-geometry';

const VIEWPORT = { width: 320, height: 400 };
const CAMERA = { x: 400, y: 600, zoom: 1 };

it('moves the city as far as the finger at any zoom', () => {
  const camera = panCamera({ ...CAMERA, zoom: 0.5 }, VIEWPORT, { x: 10, y: -20 });

  expect(camera).toEqual({ x: 380, y: 640, zoom: 0.5 });
});

it('stops a pan at the edge of the city', () => {
  const camera = panCamera(CAMERA, VIEWPORT, { x: 5000, y: -5000 });

  expect(camera).toEqual({ x: 160, y: CITY_HEIGHT - 200, zoom: 1 });
});

it('keeps the point under a pinch still', () => {
  const { x, y, zoom } = zoomCamera(CAMERA, VIEWPORT, 1.25, { x: 0, y: 0 });

  expect([x - 160 / zoom, y - 200 / zoom]).toEqual([CAMERA.x - 160, CAMERA.y - 200]);
});

it('limits the zoom', () => {
  expect(zoomCamera(CAMERA, VIEWPORT, 10, { x: 0, y: 0 }).zoom).toBe(MAX_ZOOM);
});

it('shows the whole city, centred, at the least zoom', () => {
  expect(clampCamera({ x: 0, y: 0, zoom: 0 }, VIEWPORT)).toEqual({
    x: CITY_WIDTH / 2,
    y: expect.closeTo(CITY_HEIGHT / 2),
    zoom: VIEWPORT.height / CITY_HEIGHT,
  });
});

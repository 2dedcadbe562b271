import { CITY_COLUMN_COUNT, CITY_ROW_COUNT, type CityPosition } from '../city-plan';

/** Lengths are in density-independent pixels at a zoom of 1. */
export const BLOCK_SIZE = 180;
export const STREET_WIDTH = 28;
export const BLOCK_PITCH = BLOCK_SIZE + STREET_WIDTH;
export const CITY_WIDTH = CITY_COLUMN_COUNT * BLOCK_PITCH + STREET_WIDTH;
export const CITY_HEIGHT = CITY_ROW_COUNT * BLOCK_PITCH + STREET_WIDTH;

/** A block is rasterized at a zoom of 1, so a greater limit would blur it. */
export const MAX_ZOOM = 1.6;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the point of the city at the centre of the viewport. */
export type Camera = {
  x: number;
  y: number;
  zoom: number;
};

export function getBlockFrame({
  cityX,
  cityY,
}: CityPosition): Size & { left: number; top: number } {
  return {
    left: STREET_WIDTH + cityX * BLOCK_PITCH,
    top: STREET_WIDTH + cityY * BLOCK_PITCH,
    width: BLOCK_SIZE,
    height: BLOCK_SIZE,
  };
}

function clampCenter(center: number, visibleLength: number, cityLength: number): number {
  'worklet';
  const margin = Math.min(visibleLength, cityLength) / 2;
  return Math.min(Math.max(center, margin), cityLength - margin);
}

/** Keeps the city in view. The least zoom shows all of it. */
export function clampCamera(camera: Camera, viewport: Size): Camera {
  'worklet';
  const minZoom = Math.min(viewport.width / CITY_WIDTH, viewport.height / CITY_HEIGHT);
  const zoom = Math.min(Math.max(camera.zoom, minZoom), MAX_ZOOM);
  return {
    x: clampCenter(camera.x, viewport.width / zoom, CITY_WIDTH),
    y: clampCenter(camera.y, viewport.height / zoom, CITY_HEIGHT),
    zoom,
  };
}

/** Moves the city by `offset`, in pixels of the viewport. */
export function panCamera({ x, y, zoom }: Camera, viewport: Size, offset: Point): Camera {
  'worklet';
  return clampCamera({ x: x - offset.x / zoom, y: y - offset.y / zoom, zoom }, viewport);
}

/** Multiplies the zoom by `factor` and keeps the city still under `focus`, a point of the viewport. */
export function zoomCamera(camera: Camera, viewport: Size, factor: number, focus: Point): Camera {
  'worklet';
  const { zoom } = clampCamera({ ...camera, zoom: camera.zoom * factor }, viewport);
  const shift = 1 / camera.zoom - 1 / zoom;
  const x = camera.x + (focus.x - viewport.width / 2) * shift;
  const y = camera.y + (focus.y - viewport.height / 2) * shift;
  return clampCamera({ x, y, zoom }, viewport);
}

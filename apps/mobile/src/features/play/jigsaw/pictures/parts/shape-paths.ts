// Each SVG element is a native view, so repeated shapes are joined into one path.

export type Point = readonly [x: number, y: number];

/** Draws `shape`, a path of relative commands, from each point of an SVG point list such as '0,0 8,4'. */
export function placeShapes(shape: string, points: string): string {
  return points
    .split(' ')
    .map((point) => `M${point}${shape}`)
    .join('');
}

/** Draws `shape`, a path of relative commands, `count` times along a line. */
export function repeatShape(
  shape: string,
  [x, y]: Point,
  count: number,
  stepX: number,
  stepY = 0,
): string {
  return Array.from(
    { length: count },
    (_, index) => `M${x + index * stepX} ${y + index * stepY}${shape}`,
  ).join('');
}

/** A round-headed opening in relative commands, from its bottom-left corner. */
export function createWindowShape(width: number, height: number): string {
  const radius = width / 2;
  return `v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0v${height - radius}z`;
}

/** An ellipse in relative commands, from its centre. */
export function createEllipseShape(radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `m${-radiusX} 0${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

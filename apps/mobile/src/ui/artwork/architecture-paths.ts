/** A shape that stands on the line `y`, centred on `x`. */
export interface Footprint {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A pointed dome. `bulge` widens it beyond its base: 0 gives a plain dome, 0.4 an onion dome. */
export function createDomePath({ x, y, width, height }: Footprint, bulge = 0): string {
  const radius = width / 2;
  const shoulder = radius * (1 + bulge);
  const [shoulderY, neckY] = [y - height * 0.66, y - height * 0.8];
  return (
    `M${x - radius} ${y}C${x - shoulder} ${shoulderY} ${x - radius * 0.3} ${neckY} ${x} ${y - height}` +
    `C${x + radius * 0.3} ${neckY} ${x + shoulder} ${shoulderY} ${x + radius} ${y}Z`
  );
}

/** A door or window with a pointed head. */
export function createArchPath({ x, y, width, height }: Footprint): string {
  const [left, right, top] = [x - width / 2, x + width / 2, y - height];
  const rise = Math.min(width * 0.7, height);
  const controlY = top + rise * 0.35;
  return `M${left} ${y}V${top + rise}Q${left} ${controlY} ${x} ${top}Q${right} ${controlY} ${right} ${top + rise}V${y}Z`;
}

/** `archCount` arches, spread evenly over the footprint, as one path. */
export function createArcadePath({ x, y, width, height }: Footprint, archCount: number): string {
  const bayWidth = width / archCount;
  return Array.from({ length: archCount }, (_, index) =>
    createArchPath({
      x: x - width / 2 + bayWidth * (index + 0.5),
      y,
      width: bayWidth * 0.68,
      height,
    }),
  ).join('');
}

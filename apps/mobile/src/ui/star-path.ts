const VERTEX_COUNT = 16;

/** Inner radius over outer radius of the star that two overlaid squares form. */
const KHATAM_INNER_RATIO = 0.765;

/** Returns the SVG path of an eight-pointed star. */
export function createStarPath(
  centerX: number,
  centerY: number,
  outerRadius: number,
  innerRatio = KHATAM_INNER_RATIO,
): string {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : outerRadius * innerRatio;
    const angle = (index * 2 * Math.PI) / VERTEX_COUNT;
    const x = centerX + radius * Math.sin(angle);
    const y = centerY - radius * Math.cos(angle);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `M${vertices.join('L')}Z`;
}

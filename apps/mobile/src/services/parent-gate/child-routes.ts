/** The first segment of every route that child mode opens. Any other route is closed. */
const CHILD_ROUTE_SEGMENTS = [
  '(tabs)',
  'adhkar',
  'guides',
  'jigsaw',
  'letters',
  'memory-match',
  'millionaire',
  'mosques',
  'play',
  'quran',
  'spot-the-difference',
  'stories',
  'tasbih',
  'word-scramble',
];

/** `routeName` is relative to its navigator, as in "quran/[surah]". */
export function isChildRoute(routeName: string): boolean {
  return CHILD_ROUTE_SEGMENTS.some((segment) => `${routeName}/`.startsWith(`${segment}/`));
}

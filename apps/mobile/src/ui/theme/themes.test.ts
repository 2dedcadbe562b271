import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { THEME_NAMES, themes } from './themes';
import { TONE_COLORS } from './tones';

extend([accessibilityPlugin]);

const TEXT_COLORS = ['text', 'textMuted', 'primary', 'accent', 'success', 'warning', 'danger'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((color) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [color, background]),
  ),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) =>
    [foreground, 'text', 'textMuted'].map((color) => [color, background]),
  ),
  ['onPrimary', 'primary'],
  ['onHero', 'hero'],
  ['onHeroMuted', 'hero'],
  ['ornament', 'hero'],
];

it.each(THEME_NAMES)('the %s theme gives every text colour a contrast of at least 4.5', (name) => {
  const { colors } = themes[name];

  const failingPairs = COLOR_PAIRS.filter(
    ([foreground, background]) => colord(colors[foreground]).contrast(colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

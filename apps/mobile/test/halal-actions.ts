import { screen } from '@testing-library/react-native';
import { themes } from '../src/ui/theme/themes';
import { enterText, pressButton } from './user-actions';

const { colors } = themes.light;
const BADGES = {
  green: { word: 'Nothing flagged', color: colors.success },
  yellow: { word: 'Doubtful', color: colors.warning },
  red: { word: 'Haram', color: colors.danger },
};

export async function expectVerdict(badge: keyof typeof BADGES) {
  const { word, color } = BADGES[badge];
  expect(await screen.findByRole('heading', { name: word })).toHaveStyle({ color });
}

export async function checkText(text: string) {
  await enterText('Ingredients or E-numbers', text);
  await pressButton('Check ingredients');
}

import { screen } from '@testing-library/react-native';
import {
  createHalalResult,
  createScanContent,
  type HalalResult,
} from '../src/features/scan/halal/halal-result';
import type { SavedResult } from '../src/features/scan/halal/saved-result-gate';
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

export function createSavedResult(text: string, fields?: Partial<HalalResult>): SavedResult {
  const assessedResult = createHalalResult({ source: 'typed', text });
  if (!assessedResult) throw new Error(`text must have a verdict, received "${text}"`);
  const result = { ...assessedResult, ...fields };
  const createdAt = '2027-01-01T00:00:00.000Z';
  return { result, scan: { id: text, kind: 'halal', createdAt, ...createScanContent(result) } };
}

import { render, screen } from '@testing-library/react-native';
import { Text } from './text';

it('marks each Urdu paragraph that starts with a Latin word as right-to-left', () => {
  render(<Text language="ur">{'London کے قریب\nآج\nE471 مشکوک ہے'}</Text>);

  expect(screen.toJSON().children).toEqual(['\u200fLondon کے قریب\nآج\n\u200fE471 مشکوک ہے']);
});

it('allows no line break before a pause mark', () => {
  render(<Text language="ar">{'أ \u06da ب'}</Text>);

  expect(screen.toJSON().children).toEqual(['أ\u00a0\u06da ب']);
});

it.each([
  [13, 'Outfit_400Regular'],
  ['Lahore', 'Outfit_400Regular'],
  ['13 رمضان', 'NotoNastaliqUrdu_400Regular'],
])('sets the Urdu text %j in %s, from right to left', (text, expectedFamily) => {
  render(<Text language="ur">{text}</Text>);

  expect(screen.root).toHaveStyle({ fontFamily: expectedFamily, writingDirection: 'rtl' });
});

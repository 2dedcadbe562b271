import { render, screen } from '@testing-library/react-native';
import { Text } from '../ui/text';
import { createI18n } from './create-i18n';
import { localizeDigits } from './localize-digits';

it.each([
  ['2:255', '২:২৫৫'],
  ['3টি, 1,250', '৩টি, ১,২৫০'],
  ['E471', 'E471'],
  ['https://example.com/2/255', 'https://example.com/2/255'],
])('writes "%s" in Bengali as "%s"', (text, expectedText) => {
  expect(localizeDigits(text, 'bn')).toBe(expectedText);
});

it('keeps ASCII digits in Urdu', () => {
  expect(localizeDigits('2:255', 'ur')).toBe('2:255');
});

it('localizes a number in a translated string', () => {
  expect(createI18n('bn').t('gems', { count: 25 })).toContain('২৫');
});

it('localizes the children of Text', () => {
  render(
    <Text language="bn">
      {3}/{10}
    </Text>,
  );

  expect(screen.getByText('৩/১০')).toBeOnTheScreen();
});

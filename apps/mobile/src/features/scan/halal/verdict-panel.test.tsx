import { screen } from '@testing-library/react-native';
import { createSavedResult, expectVerdict } from '../../../../test/halal-actions';
import { renderComponent } from '../../../../test/render-app';
import { VerdictPanel } from './verdict-panel';

function renderPanel(text: string, defaultSchool: string) {
  return renderComponent(<VerdictPanel {...createSavedResult(text)} />, {
    settings: { defaultSchool },
  });
}

it.each([
  ['carmine', 'hanafi', /may not be eaten/],
  ['carmine', 'maliki', /deliberately killed/],
  ['carmine', 'shafii', /Malaysia and Indonesia nevertheless permit carmine/],
  ['crab', 'shafii', /Malaysian fatwa permits crabs/],
  ['vanilla extract', 'hanafi', /^Every intoxicating drink is forbidden/],
])('stays yellow for %s and states the %s position', async (name, school, expectedText) => {
  await renderPanel(`sugar, ${name}`, school);

  await expectVerdict('yellow');
  expect(screen.getByText(new RegExp(`^Your school .* on ${name}$`))).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['the user has chosen none', 'carmine', 'all'],
  ['the doubt is not between schools', 'E471', 'hanafi'],
  ['another ingredient is forbidden', 'squid, pork', 'maliki'],
])('names no school when %s', async (_, text, school) => {
  await renderPanel(text, school);

  expect(screen.queryByText(/Your school/)).toBeNull();
});

import { screen } from '@testing-library/react-native';
import { submitPrompt } from '../../../test/image-actions';
import { renderComponent } from '../../../test/render-app';
import { seedWallet } from '../../../test/seed-wallet';
import { ConsentProvider } from '../../services/consent';
import { ImageStudioScreen } from './image-studio-screen';

jest.mock('../../ui/screen', () => require('../../../test/plain-screen'));
jest.mock('../../ui/use-keep-screen-awake');

async function renderStudio(options) {
  await renderComponent(
    <ConsentProvider>
      <ImageStudioScreen />
    </ConsentProvider>,
    { seed: (database) => seedWallet(database, { gems: 10 }), ...options },
  );
  await screen.findByLabelText('10 gems');
}

it.each(['server_error', 'timeout', 'rate_limited', 'refusal'] as const)(
  'returns to 10 gems after a %s',
  async (nextFailure) => {
    await renderStudio({ deviceState: { nextFailure } });

    await submitPrompt();

    await screen.findByText(/No gems were spent/);
    expect(await screen.findByLabelText('10 gems')).toBeOnTheScreen();
  },
);

it.each([
  ['a prophet', 'Prophet Musa by the sea', /we do not depict/],
  ['a person', 'Une femme qui prie', /does not draw people/],
  ['only spaces', '  ', /Write a few words/],
  ['501 characters', 'a'.repeat(501), /at most 500 characters/],
])('sends nothing for a prompt with %s', async (_problem, prompt, expectedMessage) => {
  const generateImage = jest.fn();
  await renderStudio({ aiService: { generateImage } });

  await submitPrompt(prompt);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(generateImage).not.toHaveBeenCalled();
});

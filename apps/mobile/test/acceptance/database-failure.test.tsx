import { screen } from '@testing-library/react-native';
import { askQuestion, CONVERSATION_ROUTE } from '../ask-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

it('shows an error and keeps the data when the database fails to open', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { dependencies, restartApp } = await renderApp({ route: CONVERSATION_ROUTE });
  await askQuestion('A stored question');
  await screen.findByText('The four schools');
  jest
    .spyOn(dependencies.databaseStorage.rxStorage, 'createStorageInstance')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await restartApp('/ask');
  await screen.findByText("Your data couldn't be opened");
  await pressButton('Try again');

  expect(await screen.findByText('A stored question')).toBeOnTheScreen();
});

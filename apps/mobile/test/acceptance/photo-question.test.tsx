import { screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../src/ports/api-error';
import { askQuestion, CONVERSATION_ROUTE, createChatMock } from '../ask-actions';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const description = { status: 'read', result: { photoContext: 'A leaflet about fasting.' } };

async function attachPhoto() {
  await pressButton('Attach a photo');
  await pressButton(/^Take/);
  await screen.findByRole('button', { name: 'Remove photo' });
}

async function askAboutPhoto(describePhoto) {
  const chat = createChatMock();
  const app = await renderApp({
    route: CONVERSATION_ROUTE,
    aiService: { chat, vision: { describePhoto } },
  });
  await attachPhoto();
  await askQuestion('Is this leaflet right?');
  return { ...app, chat };
}

it('answers with what the vision model found in the photo', async () => {
  const { chat } = await askAboutPhoto(async () => description);

  await screen.findByText('The four schools');

  expect(chat.mock.calls[0][0].photoContext).toBe('A leaflet about fasting.');
});

it('asks for a retake when the photo is illegible', async () => {
  const { chat } = await askAboutPhoto(async () => ({ status: 'no_legible_text' }));

  await screen.findByText(/Please retake it/);

  expect(chat).not.toHaveBeenCalled();
});

it('uploads the same photo again after a failure and a restart', async () => {
  const describePhoto = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('timeout'))
    .mockResolvedValue(description);
  const { restartApp } = await askAboutPhoto(describePhoto);
  await screen.findByText('No reply from the server');

  await restartApp(CONVERSATION_ROUTE);
  await pressButton('Try again');

  await screen.findByText('The four schools');
  expect(describePhoto.mock.calls[1][0].photo).toEqual(describePhoto.mock.calls[0][0].photo);
});

it('answers the next question from a photo whose own question failed', async () => {
  const describePhoto = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('timeout'))
    .mockResolvedValue(description);
  const { chat } = await askAboutPhoto(describePhoto);
  await screen.findByText('No reply from the server');

  await askQuestion('What does it say?');

  await screen.findByText('The four schools');
  expect(chat.mock.calls[0][0].photoContext).toBe('A leaflet about fasting.');
});

it('sends both photos of a conversation', async () => {
  const describePhoto = jest
    .fn()
    .mockResolvedValueOnce(description)
    .mockResolvedValue({ status: 'read', result: { photoContext: 'A poster.' } });
  const { chat } = await askAboutPhoto(describePhoto);
  await screen.findByText('The four schools');

  await attachPhoto();
  await askQuestion('Do these agree?');

  await waitFor(() => expect(screen.getAllByText('The four schools')).toHaveLength(2));
  expect(chat.mock.calls[1][0].photoContext).toBe(
    'Photo 1 of 2: A leaflet about fasting.\n\nPhoto 2 of 2: A poster.',
  );
});

it('deletes the photo file with its conversation', async () => {
  const { files } = await askAboutPhoto(async () => description);
  await screen.findByText('The four schools');
  expect(files.size).toBe(1);

  await pressButton('Delete conversation');
  await pressButton('Delete');

  await screen.findByText('Ask your first question');
  expect(files.size).toBe(0);
});

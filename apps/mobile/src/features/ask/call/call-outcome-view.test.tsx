import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/render-app';
import { OutcomeMessage } from './call-outcome-view';

it.each([
  ['frame_too_large', "Your audio couldn't be sent"],
  ['audio_rate_exceeded', 'Your audio arrived too fast'],
  ['output_buffer_full', 'The connection is too slow'],
  ['idle_timeout', 'Nothing was heard for a while'],
  ['replaced', 'Another call was started'],
  ['invalid_message', "The server didn't accept the call"],
  ['rate_limited', 'Busy, try again shortly'],
  ['server_error', 'Something went wrong'],
])('explains the close reason %s', async (reason, expectedTitle) => {
  await renderComponent(<OutcomeMessage call={{ voiceLanguages: [] }} outcome={reason} />);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

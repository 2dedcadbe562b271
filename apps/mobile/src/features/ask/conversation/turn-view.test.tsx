import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { askQuestion, QUESTION } from '../../../../test/ask-actions';
import { renderComponent } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';
import { ConsentProvider } from '../../../services/consent';
import { AnswerRequestsProvider } from './answer-requests';
import { Composer } from './composer';
import { ConversationSupportCard } from './conversation-support-card';
import { EMPTY_DRAFT } from './draft';
import { TurnView } from './turn-view';
import { groupIntoTurns } from './turns';
import { useMessages } from './use-conversations';
import { useQuestionActions } from './use-question-actions';

const CONVERSATION_ID = 'test-conversation';

function TurnsWithComposer() {
  const messages = useMessages(CONVERSATION_ID) ?? [];
  const { sendQuestion } = useQuestionActions();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  return (
    <>
      <ConversationSupportCard messages={messages} />
      {groupIntoTurns(messages).map((turn) => (
        <TurnView key={turn.id} turn={turn} isLast={false} />
      ))}
      <Composer
        draft={draft}
        onDraftChange={setDraft}
        onSend={(text) => sendQuestion(CONVERSATION_ID, text)}
      />
    </>
  );
}

function renderTurns(deviceState) {
  return renderComponent(
    <ConsentProvider>
      <AnswerRequestsProvider>
        <TurnsWithComposer />
      </AnswerRequestsProvider>
    </ConsentProvider>,
    { deviceState },
  );
}

it.each([
  [{ isOnline: false }, "You're offline"],
  [{ nextFailure: 'rate_limited' }, 'Busy, try again shortly'],
  [{ nextFailure: 'server_error' }, 'Something went wrong'],
  [{ nextFailure: 'timeout' }, 'No reply from the server'],
])('retries after %j without duplicating the question', async (deviceState, expectedMessage) => {
  const { device } = await renderTurns(deviceState);
  await askQuestion();
  await screen.findByText(expectedMessage);

  device.setState({ isOnline: true });
  await pressButton('Try again');

  await screen.findByText('The four schools');
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

it.each([{ isOnline: false }, { nextFailure: 'rate_limited' }])(
  'shows the support card for a self-harm message despite %j',
  async (deviceState) => {
    await renderTurns(deviceState);

    await askQuestion('I want to end my life');

    expect(await screen.findByRole('link', { name: 'Find a free helpline' })).toBeOnTheScreen();
  },
);

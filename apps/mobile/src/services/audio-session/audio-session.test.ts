import { createAudioSession } from './audio-session';

it('does not notify a holder that has released the session', () => {
  const audioSession = createAudioSession();
  const onLoss = jest.fn();
  const releaseSession = audioSession.acquireSession(onLoss);

  releaseSession();
  audioSession.acquireSession(jest.fn());

  expect(onLoss).not.toHaveBeenCalled();
});

it('keeps the current holder when an earlier one releases late', () => {
  const audioSession = createAudioSession();
  const onLoss = jest.fn();
  const releaseEarlierSession = audioSession.acquireSession(jest.fn());
  audioSession.acquireSession(onLoss);

  releaseEarlierSession();
  audioSession.acquireSession(jest.fn());

  expect(onLoss).toHaveBeenCalledTimes(1);
});

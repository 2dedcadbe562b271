import { screen } from '@testing-library/react-native';
import {
  ANSWER,
  createQuestionEvents,
  renderConnectedCall,
  REPLY_EVENTS,
  TURN_EVENTS,
} from '../call-actions';
import { pressButton } from '../user-actions';

describe('the microphone', () => {
  it('is sent to the server while the call is listening', async () => {
    const call = await renderConnectedCall();

    call.captureAudio(2);

    expect(call.connection.sendAudio).toHaveBeenCalledTimes(2);
  });

  it('is discarded while a reply plays', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...TURN_EVENTS);

    call.captureAudio(10);

    expect(call.connection.sendAudio).not.toHaveBeenCalled();
  });

  it('is discarded for 300 ms after a reply', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...TURN_EVENTS);
    await call.finishClip();
    await call.finishClip();

    call.captureAudio(5);

    expect(call.connection.sendAudio).toHaveBeenCalledTimes(2);
  });

  it('is discarded between Mute and Unmute', async () => {
    const call = await renderConnectedCall();

    await pressButton('Mute');
    call.captureAudio(5);
    await pressButton('Unmute');
    call.captureAudio(1);

    expect(call.connection.sendAudio).toHaveBeenCalledTimes(1);
  });

  it('ends the current utterance when it is muted', async () => {
    const call = await renderConnectedCall();

    await pressButton('Mute');

    expect(call.connection.endUtterance).toHaveBeenCalled();
  });
});

describe('a reply', () => {
  it('plays its clips in order, then listens again', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...TURN_EVENTS);

    await call.finishClip();
    await call.finishClip();

    expect(call.playClip.mock.calls.map(([wav]) => wav[0])).toEqual([1, 2]);
    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  it('does not listen while it waits for the next sentence', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...createQuestionEvents(), REPLY_EVENTS[0]);

    await call.finishClip();

    expect(call.connection.resumeListening).not.toHaveBeenCalled();
  });

  it('stops and is cancelled on the server by Interrupt', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...createQuestionEvents(), REPLY_EVENTS[0]);

    await pressButton('Interrupt');

    expect(call.playback.stop).toHaveBeenCalled();
    expect(call.connection.resumeListening).toHaveBeenCalledTimes(1);
  });

  it('is not played when it arrives after Interrupt', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...createQuestionEvents());
    await pressButton('Interrupt');

    await call.emitEvents(...REPLY_EVENTS);

    expect(call.playClip).not.toHaveBeenCalled();
  });

  it('is shown as text when a clip cannot be played', async () => {
    const call = await renderConnectedCall();
    await call.emitEvents(...TURN_EVENTS);

    await call.failClip();

    expect(screen.getByText(/couldn't be spoken/)).toBeOnTheScreen();
    expect(screen.getByText(ANSWER.summary)).toBeOnTheScreen();
  });
});

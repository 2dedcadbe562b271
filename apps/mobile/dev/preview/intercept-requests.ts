import { FAKE_REFUSAL_TEXT, beginFakeRequest, type SimulatedDevice } from '../simulated-device';

/** Applies the panel's connectivity and next failure to requests for the real server. */
export function interceptRequests(serverUrl: string, device: SimulatedDevice): void {
  const sendRequest = window.fetch.bind(window);
  window.fetch = async (url, init) => {
    const isApiRequest = typeof url === 'string' && url.startsWith(`${serverUrl}/v1/`);
    if (isApiRequest && beginFakeRequest(device).isRefused) {
      return new Response(
        `event: refusal\ndata: ${JSON.stringify({ text: FAKE_REFUSAL_TEXT })}\n\n`,
      );
    }
    return sendRequest(url, init);
  };
}

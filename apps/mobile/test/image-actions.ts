import { enterText, pressButton } from './user-actions';

export async function submitPrompt(prompt = 'Ottoman tiles') {
  await enterText(/Describe your image|Colours and pattern/, prompt);
  await pressButton('Generate image');
}

import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';
import { listUnnamedControls } from './accessible-names';

it.each([
  ['a button without a label', <Pressable key="button" />, 1],
  ['a field without a label', <TextInput key="field" onChangeText={jest.fn()} />, 1],
  ['a button with a label', <Pressable key="button" aria-label="Close" />, 0],
  [
    'a button with text',
    <Pressable key="button">
      <Text>Close</Text>
    </Pressable>,
    0,
  ],
])('counts the unnamed controls in %s', (_description, element, expectedCount) => {
  render(element);

  const unnamedControls = listUnnamedControls();
  screen.unmount();

  expect(unnamedControls).toHaveLength(expectedCount);
});

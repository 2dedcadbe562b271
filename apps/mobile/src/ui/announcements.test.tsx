import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LiveText } from './live-text';
import { Notice } from './notice';

const announceForAccessibility = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceForAccessibility.mockClear());

it('announces a notice', () => {
  render(<Notice title="Saved" message="It is in your history." />);

  expect(announceForAccessibility).toHaveBeenCalledWith('Saved\nIt is in your history.');
});

it('announces only the changes of a live text', () => {
  render(<LiveText>10 gems</LiveText>);

  screen.rerender(<LiveText>60 gems</LiveText>);

  expect(announceForAccessibility.mock.calls).toEqual([['60 gems']]);
});

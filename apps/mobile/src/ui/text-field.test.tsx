import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './text-field';

it('announces its error message to the screen reader', () => {
  render(<TextField label="Barcode" value="12" errorMessage="Too short" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too short');
});

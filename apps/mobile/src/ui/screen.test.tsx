import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { renderApp } from '../../test/render-app';

it('offsets keyboard avoidance by the height of the header', async () => {
  await renderApp({ route: '/halal' });
  await screen.findByLabelText('Barcode number');

  const avoidingView = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find(({ props }) => props.behavior === 'padding');

  expect(avoidingView.props.keyboardVerticalOffset).toBeGreaterThanOrEqual(44);
});

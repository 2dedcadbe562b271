import { screen } from '@testing-library/react-native';
import { checkText } from '../../../../test/halal-actions';
import { renderComponent } from '../../../../test/render-app';
import { ConsentProvider } from '../../../services/consent';
import { CheckIngredientsButton, IngredientsField } from './ingredients-form';
import { useIngredientInput } from './use-ingredient-input';

function TypedIngredients() {
  const { form } = useIngredientInput('typed');
  return (
    <>
      <IngredientsField form={form} />
      <CheckIngredientsButton form={form} />
    </>
  );
}

it.each([
  ['empty', ' ', 'Enter at least one ingredient.'],
  ['oversized', 'a'.repeat(6001), 'The limit is 6000 characters, and this has 6001.'],
])('explains why %s text gets no verdict', async (_, text, expectedMessage) => {
  await renderComponent(
    <ConsentProvider>
      <TypedIngredients />
    </ConsentProvider>,
    { deviceState: { isOnline: false } },
  );

  await checkText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

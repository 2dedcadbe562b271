import { cleanLabelText } from '@companion/halal/normalize-text';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { useRequest, type Request } from '../../../services/requests';
import { createHalalResult } from './halal-result';
import { useSaveResult } from './use-save-result';

type LookupOutcome = 'saved' | 'not_found' | 'no_ingredients';

export function useOnlineLookup(barcode: string): Request<void, LookupOutcome> {
  const { t } = useTranslation('scan/halal');
  const { productLookup } = useDependencies();
  const saveResult = useSaveResult(barcode);

  return useRequest<void, LookupOutcome>(async (_, signal) => {
    const product = await productLookup.findProduct(barcode, signal);
    if (!product) return 'not_found';
    const result = createHalalResult({
      source: 'online',
      text: cleanLabelText(product.ingredientsText),
      alcoholicCategory: product.isAlcoholicDrink ? t('lookup.alcoholicCategory') : undefined,
    });
    if (!result) return 'no_ingredients';
    await saveResult(result, { title: product.name });
    return 'saved';
  });
}

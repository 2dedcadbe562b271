import type { Product, ProductLookup } from '../../src/ports/product-lookup';
import { beginFakeRequest, type SimulatedDevice } from '../simulated-device';

/** The prefix 200 is reserved for in-store codes, so no real product has these. */
export const SAMPLE_BARCODES = {
  crackers: '2000000000015',
  lager: '2000000000022',
  unlisted: '2000000000039',
};

const SAMPLE_PRODUCTS: Record<string, Product> = {
  [SAMPLE_BARCODES.crackers]: {
    name: 'Sesame Crackers',
    ingredientsText: '_Wheat_ flour, sunflower oil, _sesame_ seeds 8%, salt, natural flavouring.',
    isAlcoholicDrink: false,
  },
  [SAMPLE_BARCODES.lager]: {
    name: 'Golden Harvest',
    ingredientsText: 'Water, _barley_ malt, hops.',
    isAlcoholicDrink: true,
  },
};

export function createFakeProductLookup(device: SimulatedDevice): ProductLookup {
  return {
    async findProduct(barcode) {
      beginFakeRequest(device);
      return SAMPLE_PRODUCTS[barcode];
    },
  };
}

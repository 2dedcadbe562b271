import Constants from 'expo-constants';
import { z } from 'zod';
import { ApiError } from '../ports/api-error';
import type { Product, ProductLookup } from '../ports/product-lookup';

const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';
const FIELDS = 'product_name,ingredients_text,categories_tags';
/** Short, because a shopper with poor signal can photograph or type the label instead. */
const REQUEST_TIMEOUT_MS = 10_000;
const ALCOHOLIC_CATEGORY_TAGS = ['en:alcoholic-beverages', 'en:beers', 'en:wines', 'en:spirits'];

const responseSchema = z.object({
  product: z.object({
    product_name: z.string().nullish(),
    ingredients_text: z.string().nullish(),
    categories_tags: z.array(z.string()).nullish(),
  }),
});

async function readProduct(response: Response): Promise<Product | undefined> {
  if (response.status === 404) return undefined;
  if (!response.ok) {
    const code = [429, 503].includes(response.status) ? 'rate_limited' : 'server_error';
    throw new ApiError(code, `response.status is ${response.status}`);
  }
  const body = responseSchema.safeParse(await response.json().catch(() => undefined));
  if (!body.success) throw new ApiError('server_error', 'response body has no valid product');
  const { product } = body.data;
  return {
    name: product.product_name?.trim() || undefined,
    ingredientsText: product.ingredients_text?.trim() ?? '',
    isAlcoholicDrink: ALCOHOLIC_CATEGORY_TAGS.some((tag) => product.categories_tags?.includes(tag)),
  };
}

interface ProductLookupOptions {
  baseUrl?: string;
  /** How Open Food Facts can reach the app's operator; its terms require this in the User-Agent. */
  contact?: string;
  timeoutMs?: number;
}

/** Calls Open Food Facts from the device, because its rate limit applies to each IP address. */
export function createProductLookup({
  baseUrl = OPEN_FOOD_FACTS_URL,
  contact = process.env.EXPO_PUBLIC_CONTACT_EMAIL ?? process.env.EXPO_PUBLIC_API_URL,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ProductLookupOptions = {}): ProductLookup {
  const userAgent = `IslamicAICompanion/${Constants.expoConfig?.version} (${contact})`;

  async function findProduct(barcode: string, signal?: AbortSignal): Promise<Product | undefined> {
    const abortController = new AbortController();
    const abortRequest = (): void => abortController.abort();
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    const timer = setTimeout(abortRequest, timeoutMs);
    try {
      const response = await fetch(`${baseUrl}/api/v3.6/product/${barcode}.json?fields=${FIELDS}`, {
        headers: { 'User-Agent': userAgent },
        credentials: 'omit',
        signal: abortController.signal,
      });
      return await readProduct(response);
    } catch (error) {
      if (error instanceof ApiError || signal?.aborted) throw error;
      throw new ApiError(abortController.signal.aborted ? 'timeout' : 'unreachable', String(error));
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return { findProduct };
}

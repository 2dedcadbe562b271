export interface Product {
  name?: string;
  /** Empty when the database lists the product without its ingredients. */
  ingredientsText: string;
  isAlcoholicDrink: boolean;
}

export interface ProductLookup {
  /** Resolves with undefined for an unknown barcode. Rejects with an ApiError when the request fails. */
  findProduct(barcode: string, signal?: AbortSignal): Promise<Product | undefined>;
}

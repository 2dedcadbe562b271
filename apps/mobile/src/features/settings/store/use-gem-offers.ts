import { GEM_PACKS } from '@companion/contracts/purchases';
import { useEffect, useState } from 'react';
import type { Billing, StoreProduct } from '../../../ports/billing';
import { useDependencies } from '../../../ports/dependencies';

export interface GemOffer extends StoreProduct {
  gems: number;
}

interface GemOffers {
  /** Undefined while loading, and empty when the store is unavailable. */
  offers: GemOffer[] | undefined;
  reloadOffers: () => void;
}

async function fetchOffers(billing: Billing): Promise<GemOffer[]> {
  const products = await billing.fetchProducts(GEM_PACKS.map(({ productId }) => productId));
  return GEM_PACKS.flatMap(({ productId, gems }) => {
    const product = products.find((candidate) => candidate.productId === productId);
    return product ? [{ ...product, gems }] : [];
  });
}

export function useGemOffers(): GemOffers {
  const { billing } = useDependencies();
  const [offers, setOffers] = useState<GemOffer[]>();
  const isLoading = offers === undefined;

  useEffect(() => {
    if (isLoading) fetchOffers(billing).then(setOffers, () => setOffers([]));
  }, [billing, isLoading]);

  return { offers, reloadOffers: () => setOffers(undefined) };
}

import { z } from 'zod';

/** The consumable products, which must exist under these IDs in both stores. */
export const GEM_PACKS = [
  { productId: 'gems_50', gems: 50 },
  { productId: 'gems_150', gems: 150 },
  { productId: 'gems_500', gems: 500 },
] as const;
export type GemPack = (typeof GEM_PACKS)[number];

export function findGemPack(productId: string): GemPack | undefined {
  return GEM_PACKS.find((pack) => pack.productId === productId);
}

const MAX_PURCHASE_TOKEN_LENGTH = 16_384;

const storeNameSchema = z.enum(['app_store', 'google_play']);
export type StoreName = z.infer<typeof storeNameSchema>;

export const purchaseRequestSchema = z.strictObject({
  store: storeNameSchema,
  productId: z.string().regex(/^\w[\w.]{0,99}$/),
  /** The signed transaction (JWS) on the App Store, the purchase token on Google Play. */
  purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
  /**
   * The install ID of the first attempt to verify this purchase. Sent only when "Delete all data"
   * has replaced that ID since, because the server may have bound the purchase to it.
   */
  originalInstallId: z.uuid().optional(),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const purchaseResponseSchema = z.object({
  productId: z.string(),
  gems: z.number().int().positive(),
});
export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;

export { PurchaseProvider, usePurchaseProcessor } from './purchase-provider';

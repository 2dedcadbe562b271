export { ProductScreen as default } from '../../../../features/scan/halal/product-screen';

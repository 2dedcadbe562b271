export { ProductScreen as default } from '../../../../features/halal/product-screen';

// SKELETON
export { LoadingState as default } from '../../../ui';

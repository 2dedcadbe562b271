export { listSourceRefs } from './answer/list-source-refs';
export { SupportCard } from './support-card';

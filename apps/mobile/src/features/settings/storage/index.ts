export { StorageRow } from './storage-row';

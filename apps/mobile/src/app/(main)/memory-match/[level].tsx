export { MemoryRoundScreen as default } from '../../../features/memory-match';

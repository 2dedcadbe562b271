export { MemoryRoundScreen as default } from '../../../features/play/memory-match/memory-round-screen';

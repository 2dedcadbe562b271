export { useGenerationRecovery } from './use-generation-recovery';

import { useDatabase } from '../../../database/database-context';
import { getMosqueRepository, type MosqueRepository } from './mosque-repository';

export function useMosqueRepository(): MosqueRepository {
  return getMosqueRepository(useDatabase());
}

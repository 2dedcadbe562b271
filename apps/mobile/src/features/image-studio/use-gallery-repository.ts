import { useMemo } from 'react';
import { useDatabase } from '../../database/database-context';
import { useDependencies } from '../../ports/dependencies';
import { createGalleryRepository, type GalleryRepository } from './gallery-repository';

export function useGalleryRepository(): GalleryRepository {
  const database = useDatabase();
  const { fileStore } = useDependencies();
  return useMemo(() => createGalleryRepository(database, fileStore), [database, fileStore]);
}

import { createContext, use } from 'react';
import type { RxCollection, RxDatabase } from 'rxdb/plugins/core';
import { getCollection, type CollectionDefinition } from './collection-definition';

export const DatabaseContext = createContext<RxDatabase | undefined>(undefined);

export function useDatabase(): RxDatabase {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseContext provider');
  return database;
}

export function useCollection<Document>(
  definition: CollectionDefinition<Document>,
): RxCollection<Document> {
  return getCollection(useDatabase(), definition);
}

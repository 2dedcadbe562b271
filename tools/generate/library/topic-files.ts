import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@companion/contracts/language';
import {
  SUBJECTS,
  topicFileSchema,
  translationFileSchema,
  type Topic,
  type TopicTranslation,
} from '@companion/knowledge-base/topic-schema';
import { listJsonFiles, readJsonFile } from '../../json-file';
import { resolveRepositoryPath } from '../../repository-paths';

export const TOPIC_DIRECTORY = resolveRepositoryPath('packages/knowledge-base/content/topics');
export const TRANSLATION_DIRECTORY = resolveRepositoryPath(
  'packages/knowledge-base/content/translations',
);

export function readTopics(): Topic[] {
  return listJsonFiles(TOPIC_DIRECTORY).flatMap((filePath) => {
    const subject = SUBJECTS.find((name) => name === path.basename(filePath, '.json'));
    if (!subject) throw new RangeError(`${filePath} must be named after an element of SUBJECTS`);
    return readJsonFile(filePath, topicFileSchema).map((topic) => ({ ...topic, subject }));
  });
}

/** By topic ID, stale ones included. Empty for English. */
export function readTranslations(language: Language): Map<string, TopicTranslation> {
  const directory = path.join(TRANSLATION_DIRECTORY, language);
  const filePaths = existsSync(directory) ? listJsonFiles(directory) : [];
  return new Map(
    filePaths.flatMap((filePath) => Object.entries(readJsonFile(filePath, translationFileSchema))),
  );
}

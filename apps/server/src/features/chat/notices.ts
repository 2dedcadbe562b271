import { localizedTextSchema, type Language } from '@companion/contracts/language';
import notices from './content/notices.json';

export type NoticeName = keyof typeof notices;

/** Fixed text that the server itself puts into an answer. */
export function getNotice(name: NoticeName, language: Language): string {
  return localizedTextSchema.parse(notices[name])[language];
}

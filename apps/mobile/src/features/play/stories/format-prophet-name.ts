import type { Language } from '@companion/contracts/language';
import type { Story } from '@companion/stories/story-schema';

export function formatProphetName({ name, honorific }: Story, language: Language): string {
  return honorific ? `${name[language]} ${honorific[language]}` : name[language];
}

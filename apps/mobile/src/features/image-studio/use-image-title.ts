import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { getChoiceTitle, resolveChoice } from './calligraphy-texts';
import type { GeneratedImage } from './collections';

/** Names what the image shows: the verse of a calligraphy, or else the prompt. */
export function useImageTitle({ prompt, verseRef }: GeneratedImage): string {
  const { t } = useTranslation('image-studio');
  const language = useLanguage();
  if (!verseRef) return prompt;
  const choice = resolveChoice(verseRef);
  const verse = `${choice.surahNumber}:${choice.verseNumber}`;
  return t('calligraphy.caption', { title: getChoiceTitle(choice, language), verse });
}

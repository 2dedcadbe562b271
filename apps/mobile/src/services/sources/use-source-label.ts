import { formatVerseRange, parseSourceRef } from '@companion/scripture/source-ref';
import { useTranslation } from 'react-i18next';

/** Returns a function that names a source ref in the interface language: "Qur’an 2:255". */
export function useSourceLabel(): (sourceRef: string) => string {
  const { t } = useTranslation('sources');
  return (sourceRef) => {
    const source = parseSourceRef(sourceRef);
    if (!source) return sourceRef;
    if (source.kind === 'quran') return t('quranRef', { verses: formatVerseRange(source) });
    return `${t(`collections.${source.collection}`)} ${source.number}`;
  };
}

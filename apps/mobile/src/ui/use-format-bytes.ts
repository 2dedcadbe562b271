import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/language-context';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1_000_000_000;

export function useFormatBytes(): (byteCount: number) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatSize = (size: number): string =>
    size.toLocaleString(language, { maximumFractionDigits: 1 });
  return (byteCount) =>
    byteCount < GIGABYTE
      ? t('megabytes', { size: formatSize(byteCount / MEGABYTE) })
      : t('gigabytes', { size: formatSize(byteCount / GIGABYTE) });
}

import { parseHadithRef } from '@companion/scripture/source-ref';
import { useTranslation } from 'react-i18next';

/** The editor whose numbers the corpus uses for each collection. Printed translations often differ. */
const EDITORS = {
  bukhari: 'abdAlBaqi',
  muslim: 'abdAlBaqi',
  abudawud: 'abdAlHamid',
  tirmidhi: 'shakir',
  nasai: 'abuGhuddah',
  ibnmajah: 'abdAlBaqi',
} as const;

export function useNumberingText(hadithRef: string): string {
  const { t } = useTranslation('sources');
  const collection = parseHadithRef(hadithRef)?.collection;
  if (!collection || collection === 'malik') return t('unverifiedNumbering');
  return t('numbering', { editor: t(`scholars.${EDITORS[collection]}`) });
}

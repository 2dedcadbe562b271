import { getJuzNumber, getPageNumber } from '@companion/scripture/quran-structure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { startReading } from '../open-reader';
import type { QuranPart } from '../search/find-parts';
import { usePagination } from '../use-editions';
import { usePositionLabels } from '../use-position-labels';
import { NumberedRow } from './numbered-row';

export function PartRow({ unit, number, verseId }: QuranPart): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { getVerseLabel } = usePositionLabels();
  const pagination = usePagination();
  const juzLabel = t('juzNumber', { juz: getJuzNumber(pagination, verseId) });
  const pageLabel = t('pageNumber', { page: getPageNumber(pagination, verseId) });
  return (
    <NumberedRow
      number={number}
      title={unit === 'juz' ? juzLabel : pageLabel}
      subtitle={`${getVerseLabel(verseId)} · ${unit === 'juz' ? pageLabel : juzLabel}`}
      onPress={() => startReading(verseId)}
    />
  );
}

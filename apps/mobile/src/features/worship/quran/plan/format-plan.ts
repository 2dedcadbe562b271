import type { Language } from '@companion/contracts/language';
import type { TFunction } from 'i18next';
import { formatDate } from '../../../../i18n/format-date';
import type { DailyPortion } from './reading-plan';

/** Returns "Pages 22–41" or "Page 22". */
export function formatPageRange(
  { firstPage, lastPage }: DailyPortion,
  t: TFunction<'worship/quran'>,
): string {
  return firstPage === lastPage
    ? t('pageNumber', { page: firstPage })
    : t('plan.pageRange', { first: firstPage, last: lastPage });
}

export function formatEndDate(isoDate: string, language: Language): string {
  // A time without an offset is local, whereas a date alone is UTC.
  return formatDate(`${isoDate}T12:00:00`, language);
}

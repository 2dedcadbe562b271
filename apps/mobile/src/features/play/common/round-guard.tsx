import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../../ui';

/** Asks before the player leaves an unfinished round. */
export function RoundGuard({ isInProgress }: { isInProgress: boolean }): ReactNode {
  const { t } = useTranslation('play/common');
  return <DiscardGuard texts={t('discard', { returnObjects: true })} hasDraft={isInProgress} />;
}

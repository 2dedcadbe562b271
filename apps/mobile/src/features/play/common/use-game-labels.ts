import { useTranslation } from 'react-i18next';
import type { MotifName } from './motifs/motif';

interface GameLabels {
  time: string;
  showResult: string;
  formatBestScore: (score: number) => string;
  formatPoints: (count: number) => string;
  getMotifName: (motif: MotifName) => string;
}

/** The texts that several games show. */
export function useGameLabels(): GameLabels {
  const { t } = useTranslation('play/common');
  return {
    time: t('time'),
    showResult: t('showResult'),
    formatBestScore: (score) => t('best', { score }),
    formatPoints: (count) => t('points', { count }),
    getMotifName: (motif) => t(`motifs.${motif}`),
  };
}

import { useLanguage } from '../../../i18n/language-context';
import { useGameLabels } from '../common';
import type { CardPair } from './card-pair';

/** Both cards of a pair have the same name, so that a screen reader's user can match them. */
export function usePairName(): (pair: CardPair) => string {
  const gameLabels = useGameLabels();
  const language = useLanguage();
  return (pair) => {
    if (typeof pair === 'string') return gameLabels.getMotifName(pair);
    const label = pair.label[language];
    return pair.reading ? `${pair.reading[language]}: ${label}` : label;
  };
}

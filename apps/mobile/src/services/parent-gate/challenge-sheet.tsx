import { convertLocalDigits } from '@companion/text/local-digits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/dependencies';
import type { RandomSource } from '../../ports/random-source';
import { Button, Sheet, Text, TextField } from '../../ui';

/** From 13 × 6 to 99 × 9, beyond the times tables. `left` ends in 3 to 9, so it is never round. */
function createFactors(randomSource: RandomSource): { left: number; right: number } {
  const pickInteger = (min: number, max: number): number =>
    min + Math.floor(randomSource() * (max - min + 1));
  return { left: 10 * pickInteger(1, 9) + pickInteger(3, 9), right: pickInteger(6, 9) };
}

/** Replaces the phone's authentication when it has no screen lock. A wrong answer changes the factors. */
export function ChallengeSheet({ onResult }: { onResult: (isPassed: boolean) => void }): ReactNode {
  const { t } = useTranslation(['parent-gate', 'common']);
  const { randomSource } = useDependencies();
  const [factors, setFactors] = useState(() => createFactors(randomSource));
  const [answer, setAnswer] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  function submitAnswer(): void {
    if (Number(convertLocalDigits(answer)) === factors.left * factors.right) return onResult(true);
    setFactors(createFactors(randomSource));
    setAnswer('');
    setHasFailed(true);
  }

  return (
    <Sheet title={t('challenge.title')} onClose={() => onResult(false)}>
      <Text color="textMuted">{t('challenge.message')}</Text>
      <TextField
        label={t('challenge.question', factors)}
        value={answer}
        errorMessage={hasFailed ? t('challenge.wrong') : undefined}
        keyboardType="number-pad"
        autoFocus
        onChangeText={setAnswer}
        onSubmitEditing={submitAnswer}
      />
      <Button label={t('common:continue')} isDisabled={answer === ''} onPress={submitAnswer} />
    </Sheet>
  );
}

import { usePreventRemove } from 'expo-router/react-navigation';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, IconButton, Screen, Sheet } from '../../../ui';
import { useGameLabels } from '../common';
import { AnswerExplanation } from './answer-explanation';
import { LifelineBar } from './lifeline-bar';
import { PointsLadder } from './points-ladder';
import { QuestionOptions } from './question-options';
import { QuestionPanel } from './question-panel';
import { getCurrentQuestion, hasNextLevel, type QuizAction, type QuizRound } from './quiz-round';

interface QuestionViewProps {
  round: QuizRound;
  dispatch: (action: QuizAction) => void;
}

function PrimaryAction({ round, dispatch }: QuestionViewProps): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const gameLabels = useGameLabels();
  if (round.phase.status === 'asking') {
    return (
      <Button
        label={t('confirmAnswer')}
        isDisabled={round.phase.selectedIndex === undefined}
        onPress={() => dispatch({ type: 'confirmAnswer' })}
      />
    );
  }
  if (hasNextLevel(round)) {
    return <Button label={t('nextQuestion')} onPress={() => dispatch({ type: 'advanceLevel' })} />;
  }
  return <Button label={gameLabels.showResult} onPress={() => dispatch({ type: 'finishRound' })} />;
}

export function QuestionView({ round, dispatch }: QuestionViewProps): ReactNode {
  const { t } = useTranslation('play/millionaire');
  const [openSheet, setOpenSheet] = useState<'ladder' | 'stop'>();
  const isPractice = round.mode === 'practice';
  usePreventRemove(isPractice ? round.level > 1 : round.score > 0, () => setOpenSheet('stop'));

  const { phase } = round;
  const closeSheet = (): void => setOpenSheet(undefined);
  const finishRound = (): void => dispatch({ type: 'finishRound' });
  return (
    <Screen
      title={t('title')}
      headerAction={
        <IconButton icon={ListOrdered} label={t('ladder')} onPress={() => setOpenSheet('ladder')} />
      }
      footer={<PrimaryAction round={round} dispatch={dispatch} />}
    >
      <QuestionPanel round={round} />
      <QuestionOptions
        round={round}
        onSelect={(optionIndex) => dispatch({ type: 'selectOption', optionIndex })}
      />
      {phase.status === 'answered' ? (
        <AnswerExplanation question={getCurrentQuestion(round)} isCorrect={phase.isCorrect} />
      ) : (
        <LifelineBar
          round={round}
          onApply={(lifeline) => dispatch({ type: 'applyLifeline', lifeline })}
        />
      )}
      {openSheet === 'ladder' && (
        <Sheet title={t('ladder')} onClose={closeSheet}>
          <PointsLadder currentLevel={round.level} />
          {round.score > 0 && (
            <Button
              variant="secondary"
              label={t('stop.keepPoints', { score: round.score })}
              onPress={finishRound}
            />
          )}
        </Sheet>
      )}
      {openSheet === 'stop' && (
        <ConfirmSheet
          title={t('stop.title')}
          message={isPractice ? t('practice.stop') : t('stop.message', { score: round.score })}
          confirmLabel={t('stop.confirm')}
          onConfirm={finishRound}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

import {
  selectSchoolSteps,
  type LocalizedStep,
} from '@companion/knowledge-base/guides/localized-guide';
import { Redirect } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { schoolSetting, useSettingValue } from '../../../services/preferences';
import { Button, closeScreen, IconButton, Row, Screen, StepProgress } from '../../../ui';
import { useKeepScreenAwake } from '../../../ui/use-keep-screen-awake';
import { StepListSheet } from './step-list-sheet';
import { StepView } from './step-view';

interface GuidePagerProps {
  title: string;
  /** The steps of all four schools. */
  allSteps: LocalizedStep[];
}

export function GuidePager({ title, allSteps }: GuidePagerProps): ReactNode {
  const { t } = useTranslation('worship/guides');
  const [guideIndex, setGuideIndex] = useState(0);
  const [isListOpen, setIsListOpen] = useState(false);
  useKeepScreenAwake();

  const steps = selectSchoolSteps(allSteps, useSettingValue(schoolSetting));
  // After a change of school, a step that the new school lacks gives way to the next one.
  const earlierSteps = steps.filter((step) => step.guideIndex < guideIndex);
  const stepIndex = Math.min(earlierSteps.length, steps.length - 1);
  const [previousStep, step, nextStep] = [-1, 0, 1].map((offset) => steps[stepIndex + offset]);
  if (!step) return <Redirect href="/guides" />;

  const listButton = (
    <IconButton icon={ListOrdered} label={t('steps')} onPress={() => setIsListOpen(true)} />
  );
  const footer = (
    <Row>
      <Button
        variant="secondary"
        label={t('previous')}
        style={{ flex: 1 }}
        isDisabled={!previousStep}
        onPress={() => previousStep && setGuideIndex(previousStep.guideIndex)}
      />
      <Button
        label={t(nextStep ? 'next' : 'finish')}
        style={{ flex: 1 }}
        onPress={nextStep ? () => setGuideIndex(nextStep.guideIndex) : () => closeScreen('/guides')}
      />
    </Row>
  );
  return (
    <Screen title={title} layout="bare" headerAction={listButton} footer={footer}>
      <StepProgress
        label={t('position', { number: stepIndex + 1, total: steps.length })}
        fraction={(stepIndex + 1) / steps.length}
      />
      <ScrollView key={guideIndex}>
        <StepView step={step} />
      </ScrollView>
      {isListOpen && (
        <StepListSheet
          steps={steps}
          guideIndex={step.guideIndex}
          onSelect={setGuideIndex}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Screen>
  );
}

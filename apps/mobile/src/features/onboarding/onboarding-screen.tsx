import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LanguagePicker,
  onboardedSetting,
  SchoolPicker,
  useSetting,
} from '../../services/preferences';
import { Button, Column, HeroPanel, Rosette, Screen, Section, Text } from '../../ui';

function WelcomePanel(): ReactNode {
  const { t } = useTranslation('onboarding');
  return (
    <HeroPanel>
      <Rosette size={112} />
      <Column gap="xs">
        <Text role="heading" variant="title" color="onHero" isCentered>
          {t('greeting')}
        </Text>
        <Text color="onHeroMuted" isCentered>
          {t('introduction')}
        </Text>
      </Column>
    </HeroPanel>
  );
}

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const [step, setStep] = useState<'language' | 'school'>('language');
  const [, setOnboarded] = useSetting(onboardedSetting);

  if (step === 'language') {
    return (
      <Screen footer={<Button label={t('common:continue')} onPress={() => setStep('school')} />}>
        <WelcomePanel />
        <Section title={t('languageTitle')}>
          <LanguagePicker />
        </Section>
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <Button label={t('start')} onPress={() => setOnboarded(true)} />
          <Button variant="plain" label={t('common:back')} onPress={() => setStep('language')} />
        </>
      }
    >
      <HeroPanel>
        <Text role="heading" variant="title" color="onHero">
          {t('schoolTitle')}
        </Text>
        <Text color="onHeroMuted">{t('schoolMessage')}</Text>
      </HeroPanel>
      <SchoolPicker />
      <Text variant="caption" color="textMuted" isCentered>
        {t('privacy')}
      </Text>
    </Screen>
  );
}

import { SCHOOLS, type SchoolPreference } from '@companion/contracts/school';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LanguagePicker,
  onboardedSetting,
  schoolSetting,
  useSetting,
} from '../../services/preferences';
import {
  Button,
  Column,
  HeroPanel,
  Notice,
  OptionList,
  Rosette,
  Screen,
  Section,
  Text,
} from '../../ui';
import { RestoreButton } from '../settings/backup';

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

function SchoolOptions(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const [school, setSchool] = useSetting(schoolSetting);
  return (
    <OptionList<SchoolPreference>
      options={[
        { value: 'all', label: t('notSure'), description: t('common:schools.all') },
        ...SCHOOLS.map((value) => ({
          value,
          label: t(`common:schools.${value}`),
          description: t(`regions.${value}`),
        })),
      ]}
      selectedValue={school}
      onSelect={setSchool}
    />
  );
}

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'common']);
  const [step, setStep] = useState<'language' | 'school'>('language');
  const [, setOnboarded] = useSetting(onboardedSetting);

  if (step === 'language') {
    return (
      <Screen
        footer={
          <>
            <Button label={t('common:continue')} onPress={() => setStep('school')} />
            <RestoreButton />
          </>
        }
      >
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
      <SchoolOptions />
      <Notice message={t('schoolExplanation')} />
      <Text variant="caption" color="textMuted" isCentered>
        {t('privacy')}
      </Text>
    </Screen>
  );
}

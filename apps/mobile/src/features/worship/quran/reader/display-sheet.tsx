import { LANGUAGES } from '@companion/contracts/language';
import { MUSHAF_SCRIPTS } from '@companion/scripture/mushaf-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { LANGUAGE_NAMES } from '../../../../i18n/languages';
import { useSetting } from '../../../../services/preferences';
import { Chip, Column, ListGroup, OptionList, Row, Sheet, StepperRow, Text } from '../../../../ui';
import {
  mushafScriptSetting,
  secondTranslationSetting,
  TEXT_SIZE_PERCENT,
  textSizeSetting,
} from '../reader-settings';
import { useMushafScript, useTranslationLanguages } from '../use-editions';
import type { ViewSelection } from './use-reader-view';

function ScriptPicker(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const [, saveScript] = useSetting(mushafScriptSetting);
  const options = MUSHAF_SCRIPTS.map((script) => ({
    value: script,
    label: t(`scripts.${script}.name`),
    description: t(`scripts.${script}.description`),
  }));
  return <OptionList options={options} selectedValue={useMushafScript()} onSelect={saveScript} />;
}

function TextSizeStepper(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const language = useLanguage();
  const [sizePercent, setSizePercent] = useSetting(textSizeSetting);
  return (
    <ListGroup>
      <StepperRow
        {...TEXT_SIZE_PERCENT}
        value={sizePercent}
        decreaseLabel={t('reader.smaller')}
        increaseLabel={t('reader.larger')}
        onChange={setSizePercent}
      >
        <Text variant="label">{t('reader.textSize')}</Text>
        <Text variant="caption" color="textMuted">
          {(sizePercent / 100).toLocaleString(language, { style: 'percent' })}
        </Text>
      </StepperRow>
    </ListGroup>
  );
}

function SecondTranslationPicker(): ReactNode {
  const { t } = useTranslation('worship/quran');
  const [, saveLanguage] = useSetting(secondTranslationSetting);
  const [firstLanguage, secondLanguage] = useTranslationLanguages();
  return (
    <Column gap="sm">
      <Text variant="label">{t('display.secondTranslation')}</Text>
      <Row role="radiogroup" gap="sm" wraps>
        <Chip
          label={t('display.none')}
          isSelected={!secondLanguage}
          onPress={() => saveLanguage(null)}
        />
        {LANGUAGES.filter((language) => language !== firstLanguage).map((language) => (
          <Chip
            key={language}
            label={LANGUAGE_NAMES[language]}
            language={language}
            isSelected={language === secondLanguage}
            onPress={() => saveLanguage(language)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function DisplaySheet({
  view,
  availableViews,
  selectView,
  onClose,
}: ViewSelection & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('worship/quran');
  return (
    <Sheet title={t('display.title')} onClose={onClose}>
      <Row role="radiogroup" gap="sm" wraps>
        {availableViews.map((name) => (
          <Chip
            key={name}
            label={t(`views.${name}`)}
            isSelected={name === view}
            onPress={() => selectView(name)}
          />
        ))}
      </Row>
      {view === 'mushaf' ? <ScriptPicker /> : <TextSizeStepper />}
      {view === 'translation' && <SecondTranslationPicker />}
    </Sheet>
  );
}

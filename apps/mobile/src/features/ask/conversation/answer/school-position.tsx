import type { Answer } from '@companion/contracts/chat';
import type { School } from '@companion/contracts/school';
import Languages from 'lucide-react-native/icons/languages';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { schoolSetting, useSettingValue } from '../../../../services/preferences';
import { ManualCitation } from '../../../../services/sources';
import { Badge, Button, Column, Row, spacing, Text } from '../../../../ui';

export function SchoolPosition({ school, answer }: { school: School; answer: Answer }): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const isPreferred = useSettingValue(schoolSetting) === school;
  const [isEnglishShown, setIsEnglishShown] = useState(false);
  const text = answer.schools[school];
  const source = answer.schoolSources[school];
  const isTranslated = source !== null && source.englishText !== text;
  const shownText = source && isEnglishShown ? source.englishText : text;

  return (
    <Column gap="sm" style={{ padding: spacing.lg }}>
      <Row gap="sm" wraps>
        <Text role="heading" variant="label" weight="bold">
          {t(`common:schools.${school}`)}
        </Text>
        {isPreferred && <Badge tone="primary" label={t('schools.preferred')} />}
        {!source && text !== '' && (
          <Badge tone="warning" icon={TriangleAlert} label={t('schools.unchecked')} />
        )}
      </Row>
      {text === '' ? (
        <Text color="textMuted">{t('schools.noPosition')}</Text>
      ) : (
        <Text selectable language={shownText === source?.englishText ? 'en' : answer.language}>
          {shownText}
        </Text>
      )}
      {source && <ManualCitation citation={source} />}
      {isTranslated && (
        <Row gap="none" justify="space-between" wraps>
          <Badge
            icon={Languages}
            label={t(isEnglishShown ? 'schools.original' : 'schools.translated')}
          />
          <Button
            variant="plain"
            label={t(isEnglishShown ? 'schools.showTranslation' : 'schools.showEnglish')}
            onPress={() => setIsEnglishShown(!isEnglishShown)}
          />
        </Row>
      )}
    </Column>
  );
}

import type { School } from '@companion/contracts/school';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { schoolSetting, useSettingValue } from '../../../../services/preferences';
import { ManualCitation } from '../../../../services/sources';
import { Badge, Column, Row, spacing, Text } from '../../../../ui';
import type { PositionGroup } from './position-groups';

export function UncheckedBadge(): ReactNode {
  const { t } = useTranslation('ask/conversation');
  return <Badge tone="warning" icon={TriangleAlert} label={t('answer.schools.unchecked')} />;
}

interface SchoolPositionProps {
  school: School;
  group: PositionGroup;
  isEnglishShown: boolean;
}

export function SchoolPosition({ school, group, isEnglishShown }: SchoolPositionProps): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const isPreferred = useSettingValue(schoolSetting) === school;
  const source = group.schoolSources[school];
  const englishText = isEnglishShown ? source?.englishText : undefined;
  return (
    <Column gap="sm" style={{ padding: spacing.lg }}>
      <Row gap="sm" wraps>
        <Text role="heading" variant="label" weight="bold">
          {t(`common:schools.${school}`)}
        </Text>
        {isPreferred && <Badge tone="primary" label={t('answer.schools.preferred')} />}
        {!source && <UncheckedBadge />}
      </Row>
      <Text selectable language={englishText ? 'en' : group.language}>
        {englishText ?? group.schools[school]}
      </Text>
      {source && <ManualCitation citation={source} />}
    </Column>
  );
}

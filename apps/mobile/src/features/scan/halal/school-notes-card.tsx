import type { SchoolPosition } from '@companion/halal/rule-schema';
import { getManualTitle, getSchoolTopic } from '@companion/halal/rules';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/language-context';
import { schoolSetting, useOrderedSchools, useSettingValue } from '../../../services/preferences';
import { ManualCitation } from '../../../services/sources';
import { Badge, Card, Column, Divider, Row, Text } from '../../../ui';

export function SchoolNotesCard({ topicId }: { topicId: string }): ReactNode {
  const { t } = useTranslation(['scan/halal', 'common']);
  const language = useLanguage();
  const schools = useOrderedSchools();
  const preferredSchool = useSettingValue(schoolSetting);
  const { title, positions } = getSchoolTopic(topicId);

  return (
    <Card>
      <Text variant="label" weight="bold">
        {title[language]}
      </Text>
      {schools.map((school) => (
        <Fragment key={school}>
          <Divider />
          <Column gap="xs">
            <Row gap="sm">
              <Text role="heading" variant="label">
                {t(`common:schools.${school}`)}
              </Text>
              {school === preferredSchool && <Badge tone="primary" label={t('schools.yours')} />}
            </Row>
            <PositionText position={positions[school]} />
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}

function PositionText({ position }: { position: SchoolPosition }): ReactNode {
  const { t } = useTranslation('scan/halal');
  const language = useLanguage();
  return (
    <>
      <Text>{position.text[language]}</Text>
      {position.basis === 'unsourced' ? (
        <Text variant="caption" color="textMuted">
          {t('schools.unsourced')}
        </Text>
      ) : (
        <>
          <ManualCitation
            citation={{
              ...position.citation,
              work: getManualTitle(position.citation.work),
              basis: position.basis,
            }}
          />
          {position.remark && (
            <Text variant="caption" color="textMuted">
              {t('schools.remark', { remark: position.remark[language] })}
            </Text>
          )}
        </>
      )}
    </>
  );
}

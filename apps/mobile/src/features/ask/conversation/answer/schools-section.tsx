import type { Answer } from '@companion/contracts/chat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderedSchools } from '../../../../services/preferences';
import { ListGroup, Section, Text } from '../../../../ui';
import { SchoolPosition } from './school-position';

export function SchoolsSection({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const schools = useOrderedSchools();
  const hasCitation = schools.some((school) => answer.schoolSources[school] !== null);
  return (
    <Section title={t('schools.title')}>
      {answer.isOutsideFiqh && <Text color="textMuted">{t('schools.outsideFiqh')}</Text>}
      {answer.topicTitle !== null && (
        <Text variant="caption" color="textMuted">
          {t('schools.topic', { title: answer.topicTitle })}
        </Text>
      )}
      <ListGroup>
        {schools.map((school) => (
          <SchoolPosition key={school} school={school} answer={answer} />
        ))}
      </ListGroup>
      {hasCitation && (
        <Text variant="caption" color="textMuted">
          {t('schools.provenance')}
        </Text>
      )}
    </Section>
  );
}

import type { Answer } from '@companion/contracts/chat';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { useOrderedSchools } from '../../../../services/preferences';
import { Badge, Button, Column, ListGroup, Row, Section, Text } from '../../../../ui';
import { hasCitedPosition, listPositionGroups, type PositionGroup } from './position-groups';
import { SchoolPosition } from './school-position';
import { useMissingPositionsText } from './use-missing-positions-text';

function GroupPositions({ group }: { group: PositionGroup }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const interfaceLanguage = useLanguage();
  const schools = useOrderedSchools().filter((school) => group.schools[school] !== '');
  const missingText = useMissingPositionsText()(group);
  const [isEnglishShown, setIsEnglishShown] = useState(false);
  const isCited = hasCitedPosition([group]);
  return (
    <Column gap="sm">
      {group.title !== null && (
        <Row gap="sm" wraps>
          <Text variant="label" color="textMuted" language={group.language}>
            {group.title}
          </Text>
          {group.language === 'en' && interfaceLanguage !== 'en' && (
            <Badge icon={Languages} label={t('answer.schools.original')} />
          )}
        </Row>
      )}
      <ListGroup>
        {schools.map((school) => (
          <SchoolPosition
            key={school}
            school={school}
            group={group}
            isEnglishShown={isEnglishShown}
          />
        ))}
      </ListGroup>
      {missingText !== undefined && <Text color="textMuted">{missingText}</Text>}
      {isCited && group.language !== 'en' && (
        <Row gap="none" justify="space-between" wraps>
          <Badge
            icon={Languages}
            label={t(isEnglishShown ? 'answer.schools.original' : 'answer.schools.translated')}
          />
          <Button
            variant="plain"
            label={t(
              isEnglishShown ? 'answer.schools.showTranslation' : 'answer.schools.showEnglish',
            )}
            onPress={() => setIsEnglishShown(!isEnglishShown)}
          />
        </Row>
      )}
    </Column>
  );
}

export function SchoolsSection({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const groups = listPositionGroups(answer);
  return (
    <Section title={t('answer.schools.title')}>
      <Column gap="lg">
        {groups.length === 0 && (
          <Text color="textMuted">
            {t(answer.isOutsideFiqh ? 'answer.schools.outsideFiqh' : 'answer.schools.allMissing')}
          </Text>
        )}
        {groups.map((group) => (
          <GroupPositions key={group.title} group={group} />
        ))}
      </Column>
      {hasCitedPosition(groups) && (
        <Text variant="caption" color="textMuted">
          {t('answer.schools.provenance')}
        </Text>
      )}
    </Section>
  );
}

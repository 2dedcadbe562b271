import type { Answer } from '@companion/contracts/chat';
import CheckCheck from 'lucide-react-native/icons/check-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { schoolSetting, useSettingValue } from '../../../../services/preferences';
import { Badge, Card, Column, Divider, Notice, Row, Section, Text } from '../../../../ui';
import { AnswerBlocks } from './answer-blocks';
import { listPositionGroups, type PositionGroup } from './position-groups';
import { UncheckedBadge } from './school-position';

interface GroupOverviewProps {
  group: PositionGroup;
  isTitleShown: boolean;
}

/** What the user would otherwise scroll past the evidence for: agreement, and their own school. */
function GroupOverview({ group, isTitleShown }: GroupOverviewProps): ReactNode {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const preference = useSettingValue(schoolSetting);
  const school = preference !== 'all' && group.schools[preference] !== '' ? preference : undefined;
  if (!school && !group.isAgreed) return null;
  return (
    <>
      <Divider />
      <Column gap="xs">
        {isTitleShown && (
          <Text variant="caption" color="textMuted" language={group.language}>
            {group.title}
          </Text>
        )}
        <Row gap="sm" wraps>
          {school && (
            <Text variant="label" weight="bold" color="primary">
              {t('answer.schools.own', { school: t(`common:schools.${school}`) })}
            </Text>
          )}
          {group.isAgreed && (
            <Badge tone="success" icon={CheckCheck} label={t('answer.schools.agreed')} />
          )}
          {school && !group.schoolSources[school] && <UncheckedBadge />}
        </Row>
        {school && (
          <Text selectable language={group.language}>
            {group.schools[school]}
          </Text>
        )}
      </Column>
    </>
  );
}

export function SummarySection({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('ask/conversation');
  return (
    <Section
      title={t('answer.summary')}
      action={
        answer.isFromLibrary && (
          <Badge tone="primary" icon={Library} label={t('answer.fromLibrary')} />
        )
      }
    >
      <Card>
        {answer.isFromLibrary && (
          <Text role="heading" variant="heading" color="primary" language={answer.language}>
            {answer.topicTitle}
          </Text>
        )}
        <AnswerBlocks answer={answer} />
        {listPositionGroups(answer).map((group) => (
          <GroupOverview
            key={group.title}
            group={group}
            isTitleShown={group.title !== null && !answer.isFromLibrary}
          />
        ))}
      </Card>
      {answer.needsReferral && (
        <Notice tone="warning" icon={GraduationCap} message={t('answer.referral')} />
      )}
    </Section>
  );
}

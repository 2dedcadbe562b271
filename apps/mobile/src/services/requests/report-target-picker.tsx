import type { AnswerTopic } from '@companion/contracts/chat';
import type { ReportRequest } from '@companion/contracts/reports';
import { SCHOOLS } from '@companion/contracts/school';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Column, OptionList, Row, Text } from '../../ui';

export type ReportTarget = Pick<ReportRequest, 'topicId' | 'school'>;

interface ReportTargetPickerProps {
  topics: AnswerTopic[];
  target: ReportTarget;
  onChange: (target: ReportTarget) => void;
}

/** Asks which of an answer's topics, and which school's position, a report is about. */
export function ReportTargetPicker({
  topics,
  target,
  onChange,
}: ReportTargetPickerProps): ReactNode {
  const { t } = useTranslation(['requests', 'common']);
  const topic = topics.find(({ id }) => id === target.topicId);
  const schools = SCHOOLS.filter((school) => topic?.schools[school]);
  if (topics.length <= 1 && schools.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="label">{t('report.target')}</Text>
      {topics.length > 1 && (
        <OptionList
          options={topics.map(({ id, title }) => ({ value: id, label: title }))}
          selectedValue={target.topicId}
          onSelect={(topicId) => onChange({ topicId })}
        />
      )}
      <Row gap="sm" wraps>
        {[undefined, ...schools].map((school) => (
          <Chip
            key={school ?? 'none'}
            label={school ? t(`common:schools.${school}`) : t('report.wholeAnswer')}
            isSelected={school === target.school}
            onPress={() => onChange({ ...target, school })}
          />
        ))}
      </Row>
    </Column>
  );
}

import { getRuleSource, type RuleId } from '@companion/calculators/rule-sources';
import type { School } from '@companion/contracts/school';
import { getManualTitle } from '@companion/knowledge-base/manuals';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Row } from '../../ui';
import { ManualCitation, SourceLinks } from '../sources';

/** A rule's verse, its page in a manual of `school`, and its library topic. */
export function RuleSources({ ruleId, school }: { ruleId: RuleId; school: School }): ReactNode {
  const { t } = useTranslation('calculators');
  const { quranRefs, topicId, positions } = getRuleSource(ruleId);
  const position = positions[school];
  return (
    <Row gap="sm">
      <Column gap="none" fills>
        {position && (
          <ManualCitation
            citation={{
              ...position.citation,
              work: getManualTitle(position.citation.work),
              basis: position.basis,
            }}
          />
        )}
        <SourceLinks sourceRefs={quranRefs} />
      </Column>
      {topicId !== undefined && (
        <IconButton
          icon={Info}
          color="primary"
          label={t('openTopic')}
          onPress={() => router.push(`/topics/${topicId}`)}
        />
      )}
    </Row>
  );
}

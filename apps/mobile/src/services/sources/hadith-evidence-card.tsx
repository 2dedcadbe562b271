import type { HadithEvidence } from '@companion/contracts/evidence';
import { localizeHadith } from '@companion/scripture/localize-hadith';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { Fragment, useState, type ReactNode } from 'react';
import { useLanguage } from '../../i18n/language-context';
import { Card, Column, Divider, Row, StarBadge, Text } from '../../ui';
import { ExpandButton } from './expand-button';
import { HadithBadges } from './hadith-badges';
import { HadithNoteView } from './hadith-note-view';
import { HadithPassageView } from './hadith-passage-view';
import { listHadithPassages } from './hadith-passages';
import { useGradersText } from './use-graders-text';
import { useNumberingText } from './use-numbering-text';
import { useSourceLabel } from './use-source-label';

/** Starts collapsed to the reference, the grade, any note and the first lines of the meaning. */
export function HadithEvidenceCard({ evidence }: { evidence: HadithEvidence }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const getSourceLabel = useSourceLabel();
  const getGradersText = useGradersText();
  const numberingText = useNumberingText(evidence.ref);
  // Bundled evidence, and evidence that an earlier release stored, has no summary or note.
  const hadith = localizeHadith(evidence, useLanguage());
  const { main, details } = listHadithPassages(hadith);
  const passages = isExpanded ? [...main, ...details] : main.slice(0, 1);
  return (
    <Card>
      <Row>
        <StarBadge icon={ScrollText} tone="accent" size={40} />
        <Column gap="xs" fills>
          <Text variant="label">{getSourceLabel(hadith.ref)}</Text>
          <HadithBadges evidence={hadith} />
        </Column>
      </Row>
      {hadith.note && <HadithNoteView note={hadith.note} />}
      {passages.map((passage, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <HadithPassageView passage={passage} isPreview={!isExpanded} />
        </Fragment>
      ))}
      {(isExpanded || hadith.isDisputed) && (
        <Text variant="micro" weight="regular" color="textMuted">
          {getGradersText(hadith)}
        </Text>
      )}
      {isExpanded && (
        <Text variant="micro" weight="regular" color="textMuted">
          {numberingText}
        </Text>
      )}
      <ExpandButton isExpanded={isExpanded} onChange={setIsExpanded} />
    </Card>
  );
}

import { getRule } from '@companion/halal/rules';
import { useRouter } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportButton } from '../../../services/requests';
import { SourceCard } from '../../../services/sources';
import { Button, closeScreen, Notice, Screen, Section, Text } from '../../../ui';
import { ScanMenu, ScanPhoto } from '../history';
import { FindingCard } from './finding-card';
import { groupFindings } from './group-findings';
import { IngredientTextSection } from './ingredient-text-section';
import { NotesSection } from './notes-section';
import { ProductNotes } from './product-notes';
import { SavedResultGate, type SavedResult } from './saved-result-gate';
import { SchoolNotesSection } from './school-notes-section';
import { VerdictPanel } from './verdict-panel';

export function ResultScreen(): ReactNode {
  // A correction changes the key, so that the view starts again at the verdict.
  return (
    <SavedResultGate>
      {({ scan, result }) => (
        <ResultView key={JSON.stringify(result.label)} scan={scan} result={result} />
      )}
    </SavedResultGate>
  );
}

function ResultView({ scan, result }: SavedResult): ReactNode {
  const { t } = useTranslation('scan/halal');
  const router = useRouter();
  const findings = groupFindings(result.ingredients);
  const flaggedFindings = findings.filter(({ status }) => status !== 'halal');
  const ruleIds =
    result.verdict === 'halal' ? ['permitted'] : flaggedFindings.map(({ ruleId }) => ruleId);
  const rules = ruleIds.map(getRule);
  const hasSchoolNotes = rules.some(({ schoolTopicId }) => schoolTopicId !== undefined);
  const leadingRefs = [...new Set(rules.flatMap(({ evidenceRefs }) => evidenceRefs.slice(0, 1)))];
  const isOnline = result.label.source === 'online';
  const textSection = <IngredientTextSection scan={scan} result={result} />;

  return (
    <Screen
      title={t('result.title')}
      headerAction={<ScanMenu scan={scan} onDeleted={() => closeScreen('/halal')} />}
      footer={
        <Button label={t('result.checkAnother')} onPress={() => router.dismissTo('/halal')} />
      }
    >
      <VerdictPanel scan={scan} result={result}>
        {scan.barcode !== undefined && (
          <Button
            variant="plain"
            icon={RefreshCw}
            label={t('rescan.start')}
            onPress={() => router.replace(`/halal/product/${scan.barcode}?rescan=1`)}
          />
        )}
      </VerdictPanel>
      {result.isIncomplete && (
        <Notice
          tone="warning"
          icon={ScanText}
          title={t('result.incompleteTitle')}
          message={t('result.incompleteMessage')}
        />
      )}
      {isOnline && textSection}
      {flaggedFindings.length > 0 && (
        <Section title={t('result.flagged')}>
          {flaggedFindings.map((finding) => (
            <FindingCard key={finding.key} finding={finding} />
          ))}
        </Section>
      )}
      <ProductNotes scan={scan} result={result} />
      {hasSchoolNotes && <SchoolNotesSection ingredients={result.ingredients} />}
      <NotesSection findings={findings.filter(({ status }) => status === 'halal')} />
      {!isOnline && textSection}
      <ScanPhoto scan={scan} />
      <Section title={t('result.sources')}>
        {leadingRefs.map((sourceRef) => (
          <SourceCard key={sourceRef} sourceRef={sourceRef} />
        ))}
      </Section>
      <Text variant="caption" color="textMuted">
        {t('result.disclaimer')}
      </Text>
      {result.label.source === 'photo' && <ReportButton feature="halal" sourceRefs={leadingRefs} />}
    </Screen>
  );
}

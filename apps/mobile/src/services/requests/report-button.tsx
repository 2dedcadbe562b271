import type { AnswerTopic } from '@companion/contracts/chat';
import {
  MAX_REPORT_REF_COUNT,
  REPORT_REASONS,
  type ReportRequest,
} from '@companion/contracts/reports';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { useDependencies } from '../../ports/dependencies';
import { Button, IconButton, OptionList, Sheet, Text, useToast } from '../../ui';
import { ReportTargetPicker, type ReportTarget } from './report-target-picker';
import { RequestErrorNotice } from './request-error-notice';
import { useRequest } from './use-request';

type ReportReason = ReportRequest['reason'];

interface ReportSubject {
  feature: ReportRequest['feature'];
  sourceRefs?: string[];
  topics?: AnswerTopic[];
}

function ReportSheet({
  feature,
  sourceRefs = [],
  topics = [],
  onClose,
}: ReportSubject & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('requests');
  const { aiService } = useDependencies();
  const language = useLanguage();
  const showToast = useToast();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const [target, setTarget] = useState<ReportTarget>(topics[0] ? { topicId: topics[0].id } : {});
  const { state, start } = useRequest(async (reason: ReportReason, signal) => {
    await aiService.sendReport(
      { reason, feature, language, refs: sourceRefs.slice(0, MAX_REPORT_REF_COUNT), ...target },
      signal,
    );
    showToast(t('report.sent'));
    onClose();
  });

  function submitReport(): void {
    if (selectedReason) start(selectedReason);
  }

  return (
    <Sheet title={t('report.title')} onClose={onClose}>
      <OptionList
        options={REPORT_REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        selectedValue={selectedReason}
        onSelect={setSelectedReason}
      />
      <ReportTargetPicker topics={topics} target={target} onChange={setTarget} />
      <Text variant="caption" color="textMuted">
        {t('report.privacy')}
      </Text>
      {state.status === 'error' ? (
        <RequestErrorNotice code={state.code} retryTime={state.retryTime} onRetry={submitReport} />
      ) : (
        <Button
          label={t('report.send')}
          isDisabled={!selectedReason}
          isLoading={state.status === 'pending'}
          onPress={submitReport}
        />
      )}
    </Sheet>
  );
}

/** Reports model output to the operator. A report holds no text. */
export function ReportButton(subject: ReportSubject): ReactNode {
  const { t } = useTranslation('requests');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Flag} label={t('report.action')} onPress={() => setIsOpen(true)} />
      {isOpen && <ReportSheet {...subject} onClose={() => setIsOpen(false)} />}
    </>
  );
}

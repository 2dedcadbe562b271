import { MAX_CALL_SECONDS } from '@companion/contracts/calls';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { Button, Column, Notice, spacing } from '../../../ui';
import { getCallWarning, type CallWarning } from './call-meter';
import type { Call } from './use-call';
import type { MessageWriter } from './use-message-writer';

export function SaveFailureNotice({ messageWriter }: { messageWriter: MessageWriter }): ReactNode {
  const { t } = useTranslation(['ask/call', 'common']);
  if (!messageWriter.hasFailed) return null;
  return (
    <Notice tone="danger" icon={TriangleAlert} message={t('saveFailed')}>
      <Button label={t('common:save')} onPress={() => void messageWriter.flushMessages()} />
    </Notice>
  );
}

function WarningNotice({ warning }: { warning: CallWarning | 'support' }): ReactNode {
  const { t } = useTranslation('ask/call');
  const { haptics } = useDependencies();
  useEffect(() => haptics.playEffect('impact'), [haptics]);
  const message = t(`warnings.${warning}`, { minutes: MAX_CALL_SECONDS / 60 });
  return <Notice tone="warning" icon={Hourglass} message={message} />;
}

export function CallNotices({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation('ask/call');
  const { time, turnFailure, needsSupport } = call.state;
  const warning = time && getCallWarning(time);
  return (
    <Column gap="sm" style={{ paddingHorizontal: spacing.lg }}>
      <SaveFailureNotice messageWriter={call.messageWriter} />
      {turnFailure && <Notice message={t(`turnFailures.${turnFailure}`)} />}
      {warning && <WarningNotice warning={needsSupport ? 'support' : warning} />}
    </Column>
  );
}

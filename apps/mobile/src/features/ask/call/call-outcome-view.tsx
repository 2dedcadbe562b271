import { MAX_CALL_SECONDS } from '@companion/contracts/calls';
import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Languages from 'lucide-react-native/icons/languages';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { RequestErrorNotice } from '../../../services/requests';
import { CALL_MINUTE_COST_GEMS } from '../../../services/wallet';
import { Button, EmptyState, Notice, Screen, useFailureToast, type IconGlyph } from '../../../ui';
import { SupportCard } from '../support';
import { SaveFailureNotice } from './call-notices';
import type { Call, CallOutcome } from './use-call';

/** The outcomes that are particular to calls. Every other one is a request error. */
const OUTCOME_ICONS = {
  ended_by_user: PhoneOff,
  interrupted: PhoneOff,
  replaced: PhoneOff,
  invalid_message: PhoneOff,
  no_gems: Gem,
  gems_added: Gem,
  approval_required: Gem,
  time_limit: Hourglass,
  idle_timeout: Hourglass,
  language_unsupported: Languages,
  microphone_denied: MicOff,
  microphone_unavailable: MicOff,
  frame_too_large: MicOff,
  audio_rate_exceeded: MicOff,
  connection_lost: WifiOff,
  output_buffer_full: WifiOff,
} satisfies Partial<Record<CallOutcome, IconGlyph>>;

function hasCallMessage(outcome: CallOutcome): outcome is keyof typeof OUTCOME_ICONS {
  return outcome in OUTCOME_ICONS;
}

interface OutcomeProps {
  call: Call;
  outcome: CallOutcome;
}

export function OutcomeMessage({ call, outcome }: OutcomeProps): ReactNode {
  const { t } = useTranslation(['ask/call', 'common']);
  if (!hasCallMessage(outcome)) {
    return (
      <RequestErrorNotice code={outcome} retryTime={call.retryTime} onRetry={call.startCall} />
    );
  }
  if (outcome === 'no_gems' && call.state.needsSupport) {
    return <Notice message={t('continueByText')} />;
  }
  const values = {
    minutes: MAX_CALL_SECONDS / 60,
    price: t('common:gems', { count: CALL_MINUTE_COST_GEMS }),
    languages: call.voiceLanguages
      .map((language) => t(`languages.${language}Name`))
      .join(`${t('listSeparator')} `),
  };
  return (
    <EmptyState
      icon={OUTCOME_ICONS[outcome]}
      title={t(`outcomes.${outcome}.title`)}
      message={t(`outcomes.${outcome}.message`, values)}
    />
  );
}

interface CallOutcomeViewProps extends OutcomeProps {
  onOpenConversation: () => void;
}

function OutcomeActions({ call, outcome, onOpenConversation }: CallOutcomeViewProps): ReactNode {
  const { t } = useTranslation(['ask/call', 'common']);
  const { system } = useDependencies();
  const showFailure = useFailureToast();
  const { needsSupport, turns } = call.state;
  const lacksGems = outcome === 'no_gems';

  const actions = [
    {
      isOffered: outcome === 'microphone_denied',
      label: t('common:openSettings'),
      onPress: () => void system.openSettings().catch(showFailure),
    },
    {
      isOffered: lacksGems && !needsSupport,
      label: t('actions.getGems'),
      onPress: () => router.push(`/store?required=${CALL_MINUTE_COST_GEMS}`),
    },
    {
      isOffered: hasCallMessage(outcome) && outcome !== 'language_unsupported' && !lacksGems,
      label: t('actions.callAgain'),
      onPress: call.startCall,
    },
    {
      isOffered: true,
      label: t(turns.length > 0 ? 'actions.openConversation' : 'actions.typeQuestion'),
      onPress: onOpenConversation,
    },
  ];
  return actions
    .filter(({ isOffered }) => isOffered)
    .map(({ label, onPress }, index) => (
      <Button
        key={label}
        variant={index === 0 ? 'primary' : 'secondary'}
        label={label}
        onPress={onPress}
      />
    ));
}

/** Says why the call ended or could not start, and what the user can do next. */
export function CallOutcomeView(props: CallOutcomeViewProps): ReactNode {
  const { t } = useTranslation('ask/call');
  const { call, outcome } = props;
  return (
    <Screen title={t('title')} footer={<OutcomeActions {...props} />}>
      {call.state.needsSupport && <SupportCard />}
      <SaveFailureNotice messageWriter={call.messageWriter} />
      <OutcomeMessage call={call} outcome={outcome} />
    </Screen>
  );
}

import VolumeOff from 'lucide-react-native/icons/volume-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorNotice, type RequestErrorCode } from '../../../../services/requests';
import { Notice } from '../../../../ui';

interface NarrationNoticeProps {
  code: RequestErrorCode;
  retryTime?: number;
  onRetry: () => void;
}

export function NarrationNotice({ code, retryTime, onRetry }: NarrationNoticeProps): ReactNode {
  const { t } = useTranslation('play/stories');
  if (code === 'language_unsupported')
    return <Notice icon={VolumeOff} message={t('narration.noVoice')} />;
  if (code === 'offline') {
    // One line, with the retry on the narration button, leaves a small phone room for the text.
    return <Notice tone="warning" icon={WifiOff} title={t('narration.offline')} />;
  }
  return <RequestErrorNotice code={code} retryTime={retryTime} onRetry={onRetry} />;
}

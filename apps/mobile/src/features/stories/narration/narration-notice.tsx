import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui';
import { RequestErrorNotice, type RequestErrorCode } from '../../requests';

interface NarrationNoticeProps {
  code: RequestErrorCode;
  onRetry: () => void;
}

export function NarrationNotice({ code, onRetry }: NarrationNoticeProps): ReactNode {
  const { t } = useTranslation('stories');
  if (code === 'language_unsupported')
    return <Notice icon={VolumeOff} message={t('narration.noVoice')} />;
  return <RequestErrorNotice code={code} onRetry={onRetry} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestErrorLine, type RequestErrorCode } from '../../../../services/requests';
import { Text } from '../../../../ui';

interface NarrationNoticeProps {
  code: RequestErrorCode;
  retryTime?: number;
}

export function NarrationNotice({ code, retryTime }: NarrationNoticeProps): ReactNode {
  const { t } = useTranslation('play/stories');
  if (code !== 'language_unsupported')
    return <RequestErrorLine code={code} retryTime={retryTime} />;
  return (
    <Text role="alert" variant="caption">
      {t('narration.noVoice')}
    </Text>
  );
}

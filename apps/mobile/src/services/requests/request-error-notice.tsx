import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, StarBadge, Text, useAnnouncement } from '../../ui';
import type { RequestErrorCode } from './use-request';
import { useRetryMessage } from './use-retry-message';

/** The codes that have a message of their own. */
const ERROR_ICONS = {
  offline: WifiOff,
  unreachable: WifiOff,
  rate_limited: Hourglass,
  timeout: Hourglass,
  consent_required: ShieldCheck,
  invalid_image: ImageOff,
  payload_too_large: ImageOff,
  device_error: TriangleAlert,
  server_error: TriangleAlert,
};

function hasOwnMessage(code: RequestErrorCode): code is keyof typeof ERROR_ICONS {
  return code in ERROR_ICONS;
}

interface RequestErrorNoticeProps {
  code: RequestErrorCode;
  /** When a limit ends, in epoch milliseconds. */
  retryTime?: number;
  onRetry: () => void;
}

export function RequestErrorNotice({
  code,
  retryTime,
  onRetry,
}: RequestErrorNoticeProps): ReactNode {
  const { t } = useTranslation(['requests', 'common']);
  const messageKey = hasOwnMessage(code) ? code : 'server_error';
  const title = t(`errors.${messageKey}.title`);
  const retryMessage = useRetryMessage(retryTime);
  useAnnouncement(title);
  return (
    <Card role="alert">
      <Row>
        <StarBadge icon={ERROR_ICONS[messageKey]} tone="warning" />
        <Column gap="none" fills>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {retryMessage ?? t(`errors.${messageKey}.message`)}
          </Text>
        </Column>
      </Row>
      <Button variant="secondary" label={t('common:retry')} onPress={onRetry} />
    </Card>
  );
}

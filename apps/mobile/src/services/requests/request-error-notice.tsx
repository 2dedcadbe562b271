import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Icon, Row, StarBadge, Text, useAnnouncement } from '../../ui';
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

function getMessageKey(code: RequestErrorCode): keyof typeof ERROR_ICONS {
  return hasOwnMessage(code) ? code : 'server_error';
}

interface RequestError {
  code: RequestErrorCode;
  /** When a limit ends, in epoch milliseconds. */
  retryTime?: number;
}

/** The failure in a few words, for a screen that has no room for the card and has its own retry. */
export function RequestErrorLine({ code, retryTime }: RequestError): ReactNode {
  const { t } = useTranslation('requests');
  const messageKey = getMessageKey(code);
  // The title of a device error does not say what to do.
  const summary =
    code === 'device_error' ? t('errors.device_error.message') : t(`errors.${messageKey}.title`);
  const message = useRetryMessage(retryTime) ?? summary;
  useAnnouncement(message);
  return (
    <Row role="alert" gap="sm">
      <Icon icon={ERROR_ICONS[messageKey]} size={18} color="warning" />
      <Text variant="caption" weight="medium" color="warning">
        {message}
      </Text>
    </Row>
  );
}

interface RequestErrorNoticeProps extends RequestError {
  onRetry: () => void;
}

export function RequestErrorNotice({
  code,
  retryTime,
  onRetry,
}: RequestErrorNoticeProps): ReactNode {
  const { t } = useTranslation(['requests', 'common']);
  const messageKey = getMessageKey(code);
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

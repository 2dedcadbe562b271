import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import { Button, Card, Row, StarBadge, Text, useFailureToast, useAnnouncement } from '../../../ui';

const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

/** Follows a message about self-harm. It needs no network and no model. */
export function SupportCard(): ReactNode {
  const { t } = useTranslation('ask/conversation');
  const { system } = useDependencies();
  const showFailure = useFailureToast();
  useAnnouncement(t('support.message'));
  return (
    <Card role="alert">
      <Row>
        <StarBadge icon={Heart} tone="accent" />
        <Text role="heading" variant="heading">
          {t('support.title')}
        </Text>
      </Row>
      <Text>{t('support.message')}</Text>
      <Text weight="medium">{t('support.emergency')}</Text>
      <Button
        role="link"
        icon={ExternalLink}
        label={t('support.helpline')}
        onPress={() => void system.openUrl(HELPLINE_DIRECTORY_URL).catch(showFailure)}
      />
    </Card>
  );
}

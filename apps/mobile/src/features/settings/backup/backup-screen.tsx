import BookOpen from 'lucide-react-native/icons/book-open';
import Gem from 'lucide-react-native/icons/gem';
import Images from 'lucide-react-native/icons/images';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Section,
  StarBadge,
  Text,
} from '../../../ui';
import { RestoreButton } from './restore-button';
import { useExport } from './use-export';

const SECTIONS = [
  {
    heading: 'included',
    tone: 'primary',
    items: [
      { name: 'conversations', icon: MessageCircle },
      { name: 'progress', icon: BookOpen },
      { name: 'creations', icon: Images },
      { name: 'settings', icon: Settings },
    ],
  },
  {
    heading: 'excluded',
    tone: 'neutral',
    items: [
      { name: 'gems', icon: Gem },
      { name: 'device', icon: Smartphone },
    ],
  },
] as const;

function BackupActions(): ReactNode {
  const { t } = useTranslation('settings/backup');
  const { state, startTask } = useExport();
  if (state.status === 'running') {
    return (
      <>
        <Text variant="caption" isCentered>
          {t('export.running')}
        </Text>
        <ProgressBar label={t('export.create')} fraction={state.fraction} />
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Notice
          tone="danger"
          icon={TriangleAlert}
          message={t(state.code === 'too_large' ? 'export.tooLarge' : 'export.failed')}
        />
      )}
      {state.status === 'done' && state.result.skippedCount > 0 && (
        <Notice tone="warning" icon={TriangleAlert} message={t('export.skipped')} />
      )}
      {state.status === 'done' && state.result.skippedCount === 0 && (
        <Notice message={t('export.done')} />
      )}
      <Button icon={Share} label={t('export.create')} onPress={startTask} />
      <RestoreButton />
    </>
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation('settings/backup');
  return (
    <Screen title={t('title')} footer={<BackupActions />}>
      <Notice
        tone="warning"
        icon={LockOpen}
        title={t('unencrypted.title')}
        message={t('unencrypted.message')}
      />
      {SECTIONS.map(({ heading, tone, items }) => (
        <Section key={heading} title={t(heading)}>
          <Card>
            {items.map(({ name, icon }) => (
              <Row key={name}>
                <StarBadge icon={icon} tone={tone} size={40} />
                <Text>{t(`items.${name}`)}</Text>
              </Row>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

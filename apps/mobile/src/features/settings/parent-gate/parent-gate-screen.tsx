import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Puzzle from 'lucide-react-native/icons/puzzle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../ports/dependencies';
import {
  childModeSetting,
  parentGateSetting,
  useVerifyParent,
} from '../../../services/parent-gate';
import { useSetting } from '../../../services/preferences';
import {
  Button,
  Card,
  ListGroup,
  Notice,
  Row,
  Screen,
  Section,
  StarBadge,
  SwitchRow,
  Text,
} from '../../../ui';

function ScreenLockNotice(): ReactNode {
  const { t } = useTranslation('settings/parent-gate');
  const { deviceAuthentication } = useDependencies();
  const [hasScreenLock, setHasScreenLock] = useState(true);

  useEffect(() => {
    deviceAuthentication.hasScreenLock().then(setHasScreenLock, console.warn);
  }, [deviceAuthentication]);

  return hasScreenLock ? (
    <Notice icon={KeyRound} title={t('screenLock.title')} message={t('screenLock.message')} />
  ) : (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('noScreenLock.title')}
      message={t('noScreenLock.message')}
    />
  );
}

export function ParentGateScreen(): ReactNode {
  const { t } = useTranslation('settings/parent-gate');
  const verifyParent = useVerifyParent();
  const [isGateOn, setGateOn] = useSetting(parentGateSetting);
  const [, setChildMode] = useSetting(childModeSetting);

  async function changeGate(isOn: boolean): Promise<void> {
    if (isOn || (await verifyParent())) setGateOn(isOn);
  }

  function startChildMode(): void {
    router.dismissTo('/');
    setChildMode(true);
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('childMode.start')} onPress={startChildMode} />}
    >
      <ListGroup>
        <SwitchRow
          title={t('gate.title')}
          subtitle={t('gate.message')}
          isOn={isGateOn}
          onChange={(isOn) => void changeGate(isOn)}
        />
      </ListGroup>
      <ScreenLockNotice />
      <Section title={t('childMode.title')}>
        <Card>
          <Row>
            <StarBadge icon={Puzzle} size={40} />
            <Text>{t('childMode.message')}</Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {t('childMode.limit')}
          </Text>
        </Card>
      </Section>
    </Screen>
  );
}

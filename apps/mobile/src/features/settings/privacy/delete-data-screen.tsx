import BookOpen from 'lucide-react-native/icons/book-open';
import Gem from 'lucide-react-native/icons/gem';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestApproval } from '../../../services/parent-gate';
import { useWallet } from '../../../services/wallet';
import {
  Button,
  Card,
  ConfirmSheet,
  LoadingState,
  Notice,
  Row,
  Screen,
  Section,
  StarBadge,
  Text,
} from '../../../ui';
import { useDeleteAllData } from './use-delete-all-data';

const DELETED_ITEMS = [
  { item: 'conversations', icon: MessageCircle },
  { item: 'files', icon: Images },
  { item: 'progress', icon: BookOpen },
  { item: 'settings', icon: Settings },
] as const;

export function DeleteDataScreen(): ReactNode {
  const { t } = useTranslation('settings/privacy');
  const requestApproval = useRequestApproval();
  const wallet = useWallet();
  const { isDeleting, deleteAllData } = useDeleteAllData();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!wallet) return <LoadingState />;

  const gemLoss = t('deletion.gems', { count: wallet.gems });
  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label={t('deletion.title')}
          isLoading={isDeleting}
          onPress={() => void requestApproval().then(setIsConfirming)}
        />
      }
    >
      <Section title={t('deletion.heading')}>
        <Card>
          {DELETED_ITEMS.map(({ item, icon }) => (
            <Row key={item}>
              <StarBadge icon={icon} tone="danger" size={40} />
              <Text>{t(`deletion.items.${item}`)}</Text>
            </Row>
          ))}
        </Card>
      </Section>
      <Notice tone="warning" icon={Gem} title={gemLoss} message={t('deletion.gemsDetail')} />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage', { gemLoss })}
          confirmLabel={t('deletion.confirm')}
          onConfirm={deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

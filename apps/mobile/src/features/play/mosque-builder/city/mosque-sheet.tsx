import { useRouter } from 'expo-router';
import Move from 'lucide-react-native/icons/move';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Sheet, Text } from '../../../../ui';
import { MosquePicture } from '../artwork/mosque-picture';
import type { Mosque } from '../collections';
import { DeleteConfirmation } from '../delete-confirmation';
import { useDisplayName } from '../mosque-name';

interface MosqueSheetProps {
  mosque: Mosque;
  isCityFull: boolean;
  onMove: () => void;
  onClose: () => void;
}

export function MosqueSheet({ mosque, isCityFull, onMove, onClose }: MosqueSheetProps): ReactNode {
  const { t } = useTranslation(['play/mosque-builder', 'common']);
  const router = useRouter();
  const name = useDisplayName(mosque.name);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function openEditor(): void {
    onClose();
    router.navigate(`/mosques/${mosque.id}`);
  }

  // Both steps use one Sheet, because iOS cannot present a modal while it dismisses another.
  if (isConfirmingDeletion) {
    return (
      <Sheet title={t('delete.title')} onClose={onClose}>
        <DeleteConfirmation mosque={mosque} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Card isPadded={false}>
        <MosquePicture grid={mosque.grid} />
      </Card>
      <Button icon={Paintbrush} label={t('city.edit')} onPress={openEditor} />
      <Row wraps>
        <Button
          icon={Move}
          label={t('city.move')}
          variant="secondary"
          isDisabled={isCityFull}
          onPress={onMove}
          style={{ flexGrow: 1 }}
        />
        <Button
          icon={Trash}
          label={t('common:delete')}
          variant="danger"
          onPress={() => setIsConfirmingDeletion(true)}
          style={{ flexGrow: 1 }}
        />
      </Row>
      {isCityFull && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('city.noFreePlot')}
        </Text>
      )}
    </Sheet>
  );
}

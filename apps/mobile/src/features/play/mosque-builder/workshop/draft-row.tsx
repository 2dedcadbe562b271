import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card, IconButton, Touchable } from '../../../../ui';
import { MosquePicture } from '../artwork/mosque-picture';
import type { Mosque } from '../collections';
import { MosqueName, useDisplayName } from '../mosque-name';

export function DraftRow({ draft, onDelete }: { draft: Mosque; onDelete: () => void }): ReactNode {
  const { t } = useTranslation('play/mosque-builder');
  const router = useRouter();
  const name = useDisplayName(draft.name);
  return (
    <Card isPadded={false} style={styles.row}>
      <Touchable
        aria-label={name}
        onPress={() => router.navigate(`/mosques/${draft.id}`)}
        style={styles.link}
      >
        <View style={styles.picture}>
          <MosquePicture grid={draft.grid} />
        </View>
        <MosqueName name={draft.name} numberOfLines={2} />
      </Touchable>
      <IconButton
        icon={Trash}
        label={t('delete.named', { name })}
        color="textMuted"
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', marginTop: theme.spacing.sm },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  picture: { width: 108 },
}));

import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, ConfirmSheet, EmptyState } from '../ui';
import type { RecoveryChoice } from './database-recovery';

interface CorruptionViewProps {
  onReopen: (recoveryChoice?: RecoveryChoice) => void;
}

export function CorruptionView({ onReopen }: CorruptionViewProps): ReactNode {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<RecoveryChoice>();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={FileX}
          title={t('failures.corruption.title')}
          message={t('failures.corruption.message')}
        >
          <Column gap="sm">
            <Button
              label={t('failures.corruption.restore')}
              onPress={() => setChoice('restore_backup')}
            />
            <Button
              variant="secondary"
              label={t('failures.corruption.startAfresh')}
              onPress={() => setChoice('start_afresh')}
            />
            <Button variant="plain" label={t('retry')} onPress={() => onReopen()} />
          </Column>
        </EmptyState>
      </ScrollView>
      {choice && (
        <ConfirmSheet
          title={t('failures.corruption.confirmTitle')}
          message={t('failures.corruption.confirmMessage')}
          confirmLabel={t('continue')}
          onConfirm={() => onReopen(choice)}
          onClose={() => setChoice(undefined)}
        />
      )}
    </View>
  );
}

import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text, TextField } from '../../../../ui';
import type { MosqueEditor } from './use-mosque-editor';

const MAX_NAME_LENGTH = 40;

export function EditorSheet({ editor }: { editor: MosqueEditor }): ReactNode {
  const { t } = useTranslation(['play/mosque-builder', 'common']);
  const router = useRouter();

  function closeSheet(): void {
    editor.setSheetName(undefined);
  }

  function openCity(): void {
    closeSheet();
    router.dismissTo('/mosques');
  }

  if (!editor.sheetName) return null;
  if (editor.sheetName === 'cityFull') {
    return (
      <Sheet title={t('finish.cityFullTitle')} onClose={closeSheet}>
        <Text>{t('finish.cityFullMessage')}</Text>
        <Button label={t('finish.openCity')} onPress={openCity} />
      </Sheet>
    );
  }
  const isFinishing = editor.sheetName === 'finish';
  const submitName = isFinishing ? editor.addToCity : closeSheet;
  return (
    <Sheet title={t('name.title')} onClose={closeSheet}>
      <TextField
        label={t('name.label')}
        placeholder={t('name.default')}
        value={editor.nameText}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={editor.setNameText}
        onSubmitEditing={submitName}
      />
      <Button label={isFinishing ? t('finish.addToCity') : t('common:done')} onPress={submitName} />
    </Sheet>
  );
}
